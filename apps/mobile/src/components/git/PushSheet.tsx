import { type BranchState, type Commit, countOf, type Params } from '@farperch/protocol'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Action } from '../../hooks/common/useAction'
import { describePush, describeHead, toFailureTitle } from '../../services/git/describeGit'
import { row, space } from '../../theme'
import { Button } from '../ui/Button'
import { ChoiceRows } from '../ui/ChoiceRows'
import { Icon } from '../ui/Icon'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { GitFailure } from './GitFailure'

const MAX_SHOWN_COMMITS = 5

/** The branch as it was when the sheet opened. The bridge refuses to push anything else. */
export interface ShownBranch {
  state: BranchState
  unpushed: Commit[]
}

interface Props extends ShownBranch {
  projectPath: string
  /** Owned by the caller, because a push continues after the sheet closes. */
  push: Action<[params: Params<'git.push'>]>
  onClose: () => void
}

function CommitSubjects({ commits, count }: { commits: Commit[]; count: number }) {
  const shown = commits.slice(0, Math.min(count, MAX_SHOWN_COMMITS))
  if (shown.length === 0) return null

  return (
    <View style={styles.commits}>
      {shown.map(({ id, subject }) => (
        <View key={id} style={styles.commit}>
          <Icon glyph={GitCommitHorizontal} size={18} tone="accent" />
          <Text numberOfLines={2} style={styles.subject}>
            {subject}
          </Text>
        </View>
      ))}
      {count > shown.length && (
        <Text variant="small" tone="faint">
          And {countOf(count - shown.length, 'more commit')}
        </Text>
      )}
    </View>
  )
}

function PushForm({ projectPath, state, unpushed, push }: Props) {
  const [remote, setRemote] = useState(state.push?.remote)

  return (
    <>
      <Text tone="secondary">{describePush(state, remote)}</Text>
      {state.push && state.push.remote === remote && (
        <CommitSubjects commits={unpushed} count={state.push.commits} />
      )}
      {state.remotes.length > 1 && (
        <ChoiceRows
          choices={state.remotes.map((name) => ({ id: name, label: name }))}
          selectedIds={[remote]}
          disabled={push.isRunning}
          onPick={setRemote}
        />
      )}
      <Button
        kind="primary"
        label={remote ? `Push to ${remote}` : 'Push'}
        icon={ArrowUp}
        disabled={!remote}
        isBusy={push.isRunning}
        onPress={() => push.run({ projectPath, branch: state.name, headId: state.headId, remote })}
      />
    </>
  )
}

export function PushSheet(props: Props) {
  const { projectPath, state, push, onClose } = props
  const attempt = `push ${describeHead(state)}`

  return (
    <Sheet
      title={push.error ? toFailureTitle(attempt, push.error) : `Push ${describeHead(state)}`}
      onClose={onClose}
    >
      {!push.error && <PushForm {...props} />}
      <GitFailure
        projectPath={projectPath}
        attempt={attempt}
        error={push.error}
        onClose={onClose}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  commits: { gap: space.sm, paddingBottom: space.xs },
  commit: { ...row, gap: 10 },
  subject: { flex: 1 },
})
