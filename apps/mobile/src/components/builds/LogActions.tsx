import { isBuildActive, type LaunchedApp, type LogLine } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import AppWindow from 'lucide-react-native/icons/app-window'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { StyleSheet, View } from 'react-native'

import type { IssueStepper } from '../../hooks/builds/useLogScroll'
import { useRunObstacle } from '../../hooks/builds/useRerun'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useAskInProject } from '../../hooks/projects/useAskInProject'
import { quoteLog } from '../../services/builds/logTexts'
import { isScript } from '../../services/builds/runStates'
import { ACTION_WORDS } from '../../services/builds/runWords'
import type { BuildRun } from '../../types/builds'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { Sentence } from '../ui/Sentence'
import { StopButton } from './StopButton'

interface Props {
  run: BuildRun
  lines: LogLine[]
  errors: IssueStepper
  warnings: IssueStepper
  onOpenApp: (launched: LaunchedApp) => void
}

function StepButton({ kind, stepper }: { kind: 'Error' | 'Warning'; stepper: IssueStepper }) {
  const { issues, position, showNext } = stepper
  if (issues.length === 0) return null

  const name = kind.toLowerCase()
  return (
    <Button
      label={position === 0 ? `Next ${name}` : `${kind} ${position} of ${issues.length}`}
      icon={kind === 'Error' ? ArrowDownToLine : TriangleAlert}
      accessibilityHint={`Scrolls to the next ${name}`}
      onPress={showNext}
      style={styles.button}
    />
  )
}

function AgentButton({ run, lines }: Pick<Props, 'run' | 'lines'>) {
  const ask = useAskInProject(run.request.projectPath)
  const hasSomethingToQuote = isScript(run)
    ? lines.length > 0
    : !isBuildActive(run) && run.errors > 0
  if (!hasSomethingToQuote) return null

  function addToDraft(): void {
    const { words, quote } = quoteLog(run, lines)
    ask.run(words, quote)
  }

  return (
    <Button
      label={isScript(run) ? 'Send to agent' : 'Fix with agent'}
      kind={run.status === 'failed' ? 'primary' : 'secondary'}
      icon={isScript(run) ? MessageSquarePlus : WandSparkles}
      onPress={addToDraft}
      style={styles.button}
    />
  )
}

/** The next steps for a run, whichever way it has gone. */
export function LogActions({ run, lines, errors, warnings, onOpenApp }: Props) {
  const navigation = useNavigation()
  const { builds } = useMac()
  const obstacle = useRunObstacle(run.request)
  const isActive = isBuildActive(run)
  const { launched } = run

  const repeat = useAction(async () => {
    navigation.navigate('BuildLog', { runId: await builds.start(run.request) })
  })

  return (
    <>
      {!isActive && obstacle !== undefined && !repeat.isRunning && (
        <Sentence variant="small">{obstacle}</Sentence>
      )}
      <View style={buttonRow.row}>
        <StepButton kind="Error" stepper={errors} />
        <StepButton kind="Warning" stepper={warnings} />
        {!isActive && (
          <Button
            label={`${ACTION_WORDS[run.request.action].verb} again`}
            icon={RotateCw}
            disabled={obstacle !== undefined}
            isBusy={repeat.isRunning}
            onPress={repeat.run}
            style={styles.button}
          />
        )}
        <AgentButton key={String(isActive)} run={run} lines={lines} />
        {isActive && <StopButton activeRun={run} style={styles.button} />}
        {launched && (
          <Button
            label="Open the app"
            kind="primary"
            icon={AppWindow}
            onPress={() => onOpenApp(launched)}
            style={styles.button}
          />
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  // Two to a row on a phone that is upright, and all in one row on its side.
  button: { ...buttonRow.button, minWidth: 136 },
})
