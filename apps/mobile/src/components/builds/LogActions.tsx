import { isBuildActive, type LogLine } from '@farperch/protocol'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { View } from 'react-native'

import { useAction } from '../../hooks/useAction'
import type { ErrorJumps } from '../../hooks/useErrorJumps'
import { useMac } from '../../hooks/useMac'
import { useShowTab } from '../../hooks/useShowTab'
import { writeFixPrompt } from '../../services/builds/logTexts'
import type { BuildRun } from '../../stores/buildStore'
import { Button } from '../ui/Button'
import { buttonRow } from './buttonRow'
import { RepeatActions } from './RepeatActions'
import { StopButton } from './StopButton'

interface Props {
  run: BuildRun
  lines: LogLine[]
  errorJumps: ErrorJumps
}

/** The next step for a run, whichever way it has gone. */
export function LogActions({ run, lines, errorJumps }: Props) {
  const showTab = useShowTab()
  const { drafts } = useMac()

  const fix = useAction(async () => {
    await drafts.addToProject(run.projectPath, writeFixPrompt(run, lines))
    showTab('Chat')
  })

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
          onPress={fix.run}
          style={buttonRow.button}
        />
      )}
    </View>
  )
}
