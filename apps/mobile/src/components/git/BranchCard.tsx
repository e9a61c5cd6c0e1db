import type { Params } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import GitBranch from 'lucide-react-native/icons/git-branch'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { useAskInProject } from '../../hooks/projects/useAskInProject'
import {
  describePull,
  describeSync,
  describeHead,
  pickTransfer,
} from '../../services/git/describeGit'
import { selectIsCommitting } from '../../stores/commitStore'
import { row, space, TOUCH_TARGET } from '../../theme'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { GitFailureSheet } from './GitFailure'
import { PushSheet, type ShownBranch } from './PushSheet'

interface Props extends ShownBranch {
  projectPath: string
  /** While files are ticked, Commit is the screen's primary button. Otherwise Push is. */
  hasTickedFiles: boolean
}

export function BranchCard({ projectPath, state, unpushed, hasTickedFiles }: Props) {
  const navigation = useNavigation()
  const { toasts, settings } = useApp()
  const { git, commits } = useMac()
  const { offlineReason } = useConnection()
  const isCommitting = useStore(commits.store, (all) => selectIsCommitting(all, projectPath))
  const [pushing, setPushing] = useState<ShownBranch>()

  const pull = useAction(
    async () => toasts.show(describePull(await git.pull({ projectPath, branch: state.name }))),
    { showsOwnError: true },
  )

  const push = useAction(
    async (params: Params<'git.push'>) => {
      const { branch, remote } = await git.push(params)
      setPushing(undefined)
      settings.playHaptic('success')
      toasts.show(`Pushed ${branch} to ${remote}.`)
    },
    { showsOwnError: true },
  )
  const ask = useAskInProject(projectPath)

  function closePushSheet(): void {
    setPushing(undefined)
    push.clearError()
  }

  const { operation } = state
  const transfer = pickTransfer(state)
  const button = { disabled: offlineReason !== undefined || isCommitting, style: styles.button }

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Touchable
          aria-label={`${describeHead(state)}, ${describeSync(state)}`}
          accessibilityHint="Shows the branches and the history"
          onPress={() => navigation.navigate('Branches', { projectPath })}
          style={styles.branch}
        >
          <Icon glyph={GitBranch} size={18} tone="accent" />
          <View style={styles.shrinking}>
            <View style={styles.name}>
              <Text
                variant="strong"
                numberOfLines={1}
                ellipsizeMode="middle"
                style={styles.shrinking}
              >
                {describeHead(state)}
              </Text>
              <Icon glyph={ChevronDown} size={16} tone="faint" />
            </View>
            <Text variant="small" tone={operation ? 'warning' : 'faint'}>
              {describeSync(state)}
            </Text>
          </View>
        </Touchable>
        {operation && (
          <Button
            label="Ask"
            aria-label={`Ask the agent to finish the ${operation}`}
            icon={MessageSquarePlus}
            onPress={() =>
              ask.run(`Resolve any conflicts, and finish the ${operation} that is in progress.`)
            }
            style={styles.button}
          />
        )}
        {transfer === 'push' && (
          <Button
            kind={hasTickedFiles ? 'secondary' : 'primary'}
            label="Push"
            icon={ArrowUp}
            isBusy={push.isRunning}
            onPress={() => setPushing({ state, unpushed })}
            {...button}
          />
        )}
        {transfer === 'pull' && (
          <Button
            label="Pull"
            icon={ArrowDown}
            isBusy={pull.isRunning}
            onPress={pull.run}
            {...button}
          />
        )}
      </View>
      {offlineReason !== undefined && (
        <Text variant="small" tone="warning">
          {offlineReason}, so this may be out of date.
        </Text>
      )}
      {(pushing ?? push.error) && (
        <PushSheet
          projectPath={projectPath}
          {...(pushing ?? { state, unpushed })}
          push={push}
          onClose={closePushSheet}
        />
      )}
      {pull.error && (
        <GitFailureSheet
          projectPath={projectPath}
          attempt="pull"
          error={pull.error}
          onClose={pull.clearError}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingRight: 10 },
  line: { ...row, gap: 10 },
  branch: { ...row, flex: 1, gap: 10 },
  name: { ...row, gap: space.xs },
  shrinking: { flexShrink: 1 },
  button: { minHeight: TOUCH_TARGET },
})
