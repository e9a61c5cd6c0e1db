import { isBuildActive, type LaunchedApp, type LogLine } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import AppWindow from 'lucide-react-native/icons/app-window'
import CircleX from 'lucide-react-native/icons/circle-x'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { StyleSheet, View } from 'react-native'

import type { IssueStepper } from '../../hooks/builds/useLogScroll'
import { useRunBlocker } from '../../hooks/builds/useRerun'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useScaledSize } from '../../hooks/common/useScaledSize'
import { useAskInProject } from '../../hooks/projects/useAskInProject'
import { ACTION_LABELS } from '../../services/builds/describeRun'
import { quoteLog } from '../../services/builds/logTexts'
import { isScript } from '../../services/builds/runStates'
import type { BuildRun } from '../../types/builds'
import { Button, type ButtonProps } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import type { Glyph } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { TextWithCode } from '../ui/TextWithCode'
import { StopButton } from './StopButton'

interface Props {
  run: BuildRun
  lines: LogLine[]
  errors: IssueStepper
  warnings: IssueStepper
  onOpenApp: (launched: LaunchedApp) => void
}

/** Below this size, two rows of buttons would take up most of the log's height. */
const MIN_SIZE_FOR_FULL_BUTTONS = { width: 340, height: 380 }

/** On a small screen, a minor button shows only its icon, and the others only their labels. */
function LogButton({ isMinor, icon, ...props }: ButtonProps & { icon: Glyph; isMinor?: boolean }) {
  const { width, height } = useScaledSize()
  if (width >= MIN_SIZE_FOR_FULL_BUTTONS.width && height >= MIN_SIZE_FOR_FULL_BUTTONS.height) {
    return <Button {...props} icon={icon} style={styles.button} />
  }

  return isMinor ? (
    <IconButton {...props} icon={icon} />
  ) : (
    <Button {...props} style={buttonRow.button} />
  )
}

function StepButton({ kind, stepper }: { kind: 'Error' | 'Warning'; stepper: IssueStepper }) {
  const { issues, position, showNext } = stepper
  if (issues.length === 0) return null

  const name = kind.toLowerCase()
  return (
    <LogButton
      isMinor
      label={position === 0 ? `Next ${name}` : `${kind} ${position} of ${issues.length}`}
      icon={kind === 'Error' ? CircleX : TriangleAlert}
      accessibilityHint={`Scrolls to the next ${name}`}
      onPress={showNext}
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
    const { instruction, quote } = quoteLog(run, lines)
    ask.run(instruction, quote)
  }

  return (
    <LogButton
      label={isScript(run) ? 'Send to agent' : 'Fix with agent'}
      kind={run.status === 'failed' ? 'primary' : 'secondary'}
      icon={isScript(run) ? MessageSquarePlus : WandSparkles}
      onPress={addToDraft}
    />
  )
}

/** The buttons under a log, which depend on the run's status. */
export function LogActions({ run, lines, errors, warnings, onOpenApp }: Props) {
  const navigation = useNavigation()
  const { builds } = useMac()
  const blocker = useRunBlocker(run.request)
  const isActive = isBuildActive(run)
  const { launched } = run

  const repeat = useAction(async () => {
    navigation.navigate('BuildLog', { runId: await builds.start(run.request) })
  })

  return (
    <>
      {!isActive && blocker !== undefined && !repeat.isRunning && (
        <TextWithCode variant="small">{blocker}</TextWithCode>
      )}
      <View style={buttonRow.row}>
        <StepButton kind="Error" stepper={errors} />
        <StepButton kind="Warning" stepper={warnings} />
        {!isActive && (
          <LogButton
            isMinor
            label={`${ACTION_LABELS[run.request.action].verb} again`}
            icon={RotateCw}
            disabled={blocker !== undefined}
            onPress={repeat.run}
          />
        )}
        <AgentButton key={String(isActive)} run={run} lines={lines} />
        {isActive && <StopButton activeRun={run} style={styles.button} />}
        {launched && (
          <LogButton
            label="Open the app"
            kind="primary"
            icon={AppWindow}
            onPress={() => onOpenApp(launched)}
          />
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  // Fits two buttons to a row in portrait, and all of them in one row in landscape.
  button: { ...buttonRow.button, minWidth: 136 },
})
