import { countOf, type FoundProject, type WorktreeContents } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { projectKey } from '../../services/connection/queries'
import { listNames } from '../../services/git/describeGit'
import { QueryView } from '../connection/QueryView'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { GitFailure, GitOutput } from './GitFailure'

interface Props {
  projectPath: string
  worktree: NonNullable<FoundProject['worktree']>
  onRemoved: () => void
}

function FileNames({ noun, names, count }: { noun: string } & WorktreeContents['ignored']) {
  if (count === 0) return null

  return (
    <>
      <Text variant="label" tone="warning">
        {countOf(count, noun)}
      </Text>
      <GitOutput>{listNames(names, count)}</GitOutput>
    </>
  )
}

function RemoveWorktreeSheet({
  projectPath,
  worktree,
  onRemoved,
  onClose,
}: Props & { onClose: () => void }) {
  const { git, sessions, composer } = useMac()
  const query = useQuery({
    queryKey: projectKey(projectPath, 'worktreeContents'),
    queryFn: () => git.fetchWorktreeContents(projectPath),
    // Never cached, because a stale list would misreport which files will be lost.
    gcTime: 0,
  })

  const remove = useAction(
    async (shown: WorktreeContents) => {
      await git.removeWorktree(projectPath, shown)

      const chat = sessions.store.getState().current
      if (chat.isEmpty && chat.projectPath === projectPath) {
        await composer.drafts.switchTo({ projectPath: worktree.of })
      }
      onRemoved()
    },
    { showsOwnError: true },
  )

  function renderContents(contents: WorktreeContents) {
    const { uncommitted, ignored } = contents
    const isClean = uncommitted.count + ignored.count === 0

    return (
      <>
        <Text tone="secondary">
          Its folder is deleted, so its chats can’t go on. The branch {worktree.branch} and its
          commits stay.{' '}
          {isClean
            ? 'It has no uncommitted or ignored files.'
            : 'These are in no commit, and are lost for good:'}
        </Text>
        <FileNames noun="uncommitted file" {...uncommitted} />
        <FileNames noun="ignored item" {...ignored} />
        <GitFailure
          projectPath={projectPath}
          attempt="remove this worktree"
          error={remove.error}
          onClose={onClose}
        />
        <Button
          key={contents.version}
          kind="destructive"
          label="Remove worktree"
          isBusy={remove.isRunning}
          onPress={() => remove.run(contents)}
        />
        <Button kind="quiet" label="Cancel" onPress={onClose} />
      </>
    )
  }

  return (
    <Sheet title="Remove this worktree?" onClose={onClose}>
      <QueryView query={query} subject="its files">
        {renderContents}
      </QueryView>
    </Sheet>
  )
}

export function RemoveWorktreeButton(props: Props) {
  const [isAsking, setIsAsking] = useState(false)

  return (
    <>
      <IconButton label="Remove this worktree" icon={Trash} onPress={() => setIsAsking(true)} />
      {isAsking && <RemoveWorktreeSheet {...props} onClose={() => setIsAsking(false)} />}
    </>
  )
}
