import { isBuildActive, type LogLine } from '@farperch/protocol'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { View } from 'react-native'

import type { ErrorJumps } from '../../hooks/builds/useErrorJumps'
import { useAskInProject } from '../../hooks/projects/useAskInProject'
import { writeFixPrompt } from '../../services/builds/logTexts'
import type { BuildRun } from '../../stores/buildStore'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { RepeatActions } from './RepeatActions'
import { StopButton } from './StopButton'

interface Props {
  run: BuildRun
  lines: LogLine[]
  errorJumps: ErrorJumps
}

/** The next step for a run, whichever way it has gone. */
export function LogActions({ run, lines, errorJumps }: Props) {
  const fix = useAskInProject(run.projectPath)

  if (!isBuildActive(run) && run.errors === 0) return <RepeatActions run={run} />

  return (
    <View style={buttonRow.row}>
      {errorJumps.firstError && (
        <Button
          label={errorJumps.label}
          icon={ArrowDownToLine}
          accessibilityHint="Scrolls to the next error"
          onPress={errorJumps.jumpToNext}
          style={buttonRow.button}
        />
      )}
      {isBuildActive(run) ? (
        <StopButton activeRun={run} />
      ) : (
        <Button
          label="Fix with agent"
          kind="primary"
          icon={WandSparkles}
          onPress={() => fix.run(writeFixPrompt(run, lines))}
          style={buttonRow.button}
        />
      )}
    </View>
  )
}
