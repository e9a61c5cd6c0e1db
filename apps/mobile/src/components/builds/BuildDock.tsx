import type { BuildAction } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import Hammer from 'lucide-react-native/icons/hammer'
import Play from 'lucide-react-native/icons/play'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/useAction'
import { useBuildObstacle } from '../../hooks/useBuildObstacle'
import { useMac } from '../../hooks/useMac'
import { useProjectBuilds } from '../../hooks/useProjectBuilds'
import { space } from '../../theme'
import { Button } from '../ui/Button'
import { Dock } from '../ui/Dock'
import { Sentence } from '../ui/Sentence'
import { ChoiceField } from './ChoiceField'
import { LatestRunLink } from './LatestRunLink'
import { SchemeSheet } from './SchemeSheet'
import { SimulatorSheet } from './SimulatorSheet'
import { StopButton } from './StopButton'

export function BuildDock({ projectPath }: { projectPath: string }) {
  const navigation = useNavigation()
  const { builds } = useMac()
  const { runs, activeRun, choice } = useProjectBuilds(projectPath)
  const obstacle = useBuildObstacle(projectPath)
  const [sheet, setSheet] = useState<'scheme' | 'simulator'>()

  const start = useAction(async (action: BuildAction) => {
    navigation.navigate('BuildLog', { runId: await builds.startRemembered(projectPath, action) })
  })

  const shownRun = activeRun ?? runs[0]
  const startButton = { disabled: obstacle !== undefined, style: styles.button }
  const sheetProps = { projectPath, onClose: () => setSheet(undefined) }

  return (
    <>
      <Dock>
        {shownRun && <LatestRunLink run={shownRun} />}
        {obstacle !== undefined && <Sentence variant="small">{obstacle}</Sentence>}
        <View style={styles.row}>
          <ChoiceField label="Scheme" value={choice.scheme} onPress={() => setSheet('scheme')} />
          <ChoiceField
            label="Simulator"
            value={choice.simulatorName}
            onPress={() => setSheet('simulator')}
          />
        </View>
        <View style={styles.row}>
          <Button label="Build" icon={Hammer} onPress={() => start.run('build')} {...startButton} />
          <Button
            label="Run"
            kind="primary"
            icon={Play}
            onPress={() => start.run('run')}
            {...startButton}
          />
          <StopButton activeRun={activeRun} style={styles.button} />
        </View>
      </Dock>
      {sheet === 'scheme' && <SchemeSheet {...sheetProps} />}
      {sheet === 'simulator' && <SimulatorSheet {...sheetProps} />}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
})
