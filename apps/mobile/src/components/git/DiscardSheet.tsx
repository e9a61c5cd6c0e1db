import { type ChangedFile, countOf } from '@farperch/protocol'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { nameFiles } from '../../services/git/gitWords'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { GitFailure } from './GitFailure'

interface Props {
  projectPath: string
  /** As they were when the sheet opened. The bridge refuses any that has changed since. */
  files: ChangedFile[]
  onClose: () => void
}

function describeLoss(files: ChangedFile[]): string {
  const newCount = files.filter(({ mark }) => mark === 'added').length
  if (newCount === 0) return 'Every change since the last commit goes, staged or not.'
  if (newCount === files.length) return `This deletes ${countOf(newCount, 'new file')}.`

  return `Every change since the last commit goes, and this deletes ${countOf(newCount, 'new file')}.`
}

export function DiscardSheet({ projectPath, files, onClose }: Props) {
  const { git, commits } = useMac()
  const name = nameFiles(files.map(({ path }) => path))

  const discard = useAction(
    async () => {
      await git.discard(projectPath, files)
      commits.tick(projectPath, files)
      onClose()
    },
    { showsOwnError: true },
  )

  return (
    <Sheet title={`Discard ${name}?`} onClose={onClose}>
      <Text tone="secondary">
        {describeLoss(files)} The Mac keeps a copy for 30 days, so you can undo this.
      </Text>
      <GitFailure
        projectPath={projectPath}
        attempt={`discard ${name}`}
        error={discard.error}
        onClose={onClose}
      />
      <Button kind="destructive" label="Discard" isBusy={discard.isRunning} onPress={discard.run} />
      <Button kind="quiet" label="Cancel" onPress={onClose} />
    </Sheet>
  )
}
