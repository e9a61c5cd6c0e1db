import { isBuildActive, type LogLine } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import Monitor from 'lucide-react-native/icons/monitor'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/useAction'
import { useMac } from '../../hooks/useMac'
import { useShowTab } from '../../hooks/useShowTab'
import { writeFixPrompt } from '../../services/builds/logTexts'
import type { BuildRun } from '../../stores/buildStore'
import { space } from '../../theme'
import { Button } from '../ui/Button'
import { StopButton } from './StopButton'

interface Props {
  run: BuildRun
  lines: LogLine[]
  /** The button that jumps to the next error. */
  children: ReactNode
}

/** The next step for a run, whichever way it has gone. */
export function LogActions({ run, lines, children }: Props) {
  const navigation = useNavigation()
  const showTab = useShowTab()
  const { builds, drafts } = useMac()

  const fix = useAction(async () => {
    await drafts.addToProject(run.projectPath, writeFixPrompt(run, lines))
    showTab('Chat')
  })
  const again = useAction(async () => {
    const runId = await builds.startRemembered(run.projectPath, run.action)
    navigation.navigate('BuildLog', { runId })
  })

  const hasEnded = !isBuildActive(run)

  return (
    <View style={styles.actions}>
      {children}
      {!hasEnded && <StopButton activeRun={run} style={styles.button} />}
      {hasEnded && run.errors > 0 && (
        <Button
          label="Fix with agent"
          kind="primary"
          icon={WandSparkles}
          onPress={fix.run}
          style={styles.button}
        />
      )}
      {hasEnded && run.errors === 0 && (
        <Button
          label={run.action === 'run' ? 'Run again' : 'Build again'}
          icon={RotateCw}
          isBusy={again.isRunning}
          onPress={again.run}
          style={styles.button}
        />
      )}
      {run.status === 'succeeded' && run.action === 'run' && (
        <Button
          label="Open Screen"
          kind="primary"
          icon={Monitor}
          onPress={() => showTab('Screen')}
          style={styles.button}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
})
