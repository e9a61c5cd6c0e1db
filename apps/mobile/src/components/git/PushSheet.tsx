import { type BranchState, countOf, type Params } from '@farperch/protocol'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useState } from 'react'

import type { Action } from '../../hooks/common/useAction'
import { nameHead } from '../../services/git/gitWords'
import { Button } from '../ui/Button'
import { ChoiceRows } from '../ui/ChoiceRows'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { GitFailure } from './GitFailure'

interface Props {
  projectPath: string
  /** The branch as it was when the sheet opened. The bridge pushes no other. */
  state: BranchState
  /** The caller holds it, since a push goes on after the sheet is closed. */
  push: Action<[params: Params<'git.push'>]>
  onClose: () => void
}

function describePush({ push }: BranchState, remote?: string): string {
  if (!remote) return 'Choose where to push this branch.'
  if (push?.remote !== remote) return `Only this branch goes to ${remote}.`
  if (push.commits === 0) return `Only this branch goes to ${remote}. It has no new commits.`

  const commits = countOf(push.commits, 'commit')
  return push.isNew
    ? `This creates the branch on ${remote}, with ${commits}. No other branch is sent.`
    : `This sends ${commits} to ${remote}. No other branch is sent.`
}

export function PushSheet({ projectPath, state, push, onClose }: Props) {
  const [remote, setRemote] = useState(state.push?.remote)
  const branch = nameHead(state)

  return (
    <Sheet title={`Push ${branch}`} onClose={onClose}>
      <Text tone="secondary">{describePush(state, remote)}</Text>
      {state.remotes.length > 1 && (
        <ChoiceRows
          choices={state.remotes.map((name) => ({ id: name, label: name }))}
          selectedIds={[remote]}
          disabled={push.isRunning}
          onPick={setRemote}
        />
      )}
      <Button
        kind={push.error ? 'secondary' : 'primary'}
        label={remote ? `Push to ${remote}` : 'Push'}
        icon={ArrowUp}
        disabled={!remote}
        isBusy={push.isRunning}
        onPress={() => push.run({ projectPath, branch, remote })}
      />
      <GitFailure
        projectPath={projectPath}
        attempt={`push ${branch}`}
        error={push.error}
        onClose={onClose}
      />
    </Sheet>
  )
}
