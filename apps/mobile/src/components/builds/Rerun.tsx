import { isBuildActive, type LaunchedApp } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { useStore } from 'zustand'

import { useKeepAwakeDuring } from '../../hooks/builds/useKeepAwakeDuring'
import { useRunBlocker } from '../../hooks/builds/useRerun'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import {
  ACTION_LABELS,
  describeOutcome,
  describeRequest,
  describeStatus,
} from '../../services/builds/describeRun'
import type { Rerun } from '../../services/builds/runStates'
import { row, space } from '../../theme'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'
import { TextButton } from '../ui/TextButton'
import { TextWithCode } from '../ui/TextWithCode'
import { Touchable } from '../ui/Touchable'
import { ACTION_ICONS } from './actionIcons'
import { StopButton } from './StopButton'

interface ButtonProps {
  rerun: Rerun
  style?: StyleProp<ViewStyle>
}

interface ResultProps {
  rerun: Rerun
  onOpenApp: (launched: LaunchedApp) => void
}

/** Repeats a run without leaving the chat. */
export function RerunButton({ rerun: { request, run }, style }: ButtonProps) {
  const blocker = useRunBlocker(request)
  const start = useAction(useMac().builds.start)
  if (run && isBuildActive(run)) return <StopButton activeRun={run} isNamed style={style} />

  return (
    <Button
      label={ACTION_LABELS[request.action].verb}
      aria-label={`${request.action === 'script' ? 'Run ' : ''}${describeRequest(request)}`}
      icon={ACTION_ICONS[request.action]}
      disabled={blocker !== undefined}
      isBusy={start.isRunning}
      onPress={() => start.run(request)}
      style={style}
    />
  )
}

/** Shows what RerunButton will run, and then that run's status. */
export function RerunResult({ rerun: { request, run }, onOpenApp }: ResultProps) {
  const navigation = useNavigation()
  const blocker = useRunBlocker(request)
  const name = describeRequest(request)
  useKeepAwakeDuring(run)

  if (!run) {
    return (
      <Card style={[styles.card, styles.text]}>
        <View style={styles.heading}>
          <Status label="Not run yet" tone="faint" />
          <Text variant="small" tone="secondary">
            {name}
          </Text>
        </View>
        {blocker !== undefined && (
          <TextWithCode variant="small" tone="faint">
            {blocker}
          </TextWithCode>
        )}
      </Card>
    )
  }

  const { launched } = run
  const { label, tone } = describeStatus(run)
  const outcome = describeOutcome(run)
  const openLog = () => navigation.navigate('BuildLog', { runId: run.id })

  return (
    <Card style={[styles.card, styles.result]}>
      <Touchable
        aria-label={[`${name}: ${label}`, outcome].filter(Boolean).join(', ')}
        accessibilityHint="Opens the log"
        onPress={openLog}
        style={[styles.text, styles.link]}
      >
        <View aria-live="polite" style={styles.heading}>
          <Status label={launched ? 'Launched' : label} tone={tone} />
          <Text variant="small" tone="faint" numberOfLines={2}>
            {launched ? (launched.title ?? launched.app) : name}
          </Text>
        </View>
        {outcome !== undefined && (
          <TextWithCode variant="small" selectable={false} numberOfLines={3}>
            {outcome}
          </TextWithCode>
        )}
      </Touchable>
      {launched ? (
        <TextButton key="app" label="Open the app" onPress={() => onOpenApp(launched)} />
      ) : (
        <TextButton key="log" label="View log" onPress={openLog} />
      )}
    </Card>
  )
}

/** Links to the project's Builds or Scripts, when it has no run to repeat. */
export function FirstRunLink({ projectPath }: { projectPath: string }) {
  const navigation = useNavigation()
  const canBuild = useStore(useMac().projects.store, ({ projects }) =>
    projects.some(({ path, kind }) => path === projectPath && kind !== 'folder'),
  )
  const section = canBuild ? 'builds' : 'scripts'

  return (
    <Touchable
      onPress={() => navigation.navigate('Project', { path: projectPath, section })}
      style={styles.firstRun}
    >
      <Icon glyph={ACTION_ICONS.test} size={16} tone="faint" />
      <Text variant="small" tone="secondary">
        Test or run it
      </Text>
      <Icon glyph={ChevronRight} size={14} tone="faint" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  result: { ...row, gap: space.md },
  text: { gap: 2, justifyContent: 'center', paddingVertical: space.md },
  firstRun: { ...row, gap: space.sm },
  link: { flex: 1 },
  heading: { ...row, flexWrap: 'wrap', columnGap: space.sm },
})
