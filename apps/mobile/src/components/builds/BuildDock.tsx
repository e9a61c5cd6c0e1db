import type { BuildAction } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import Hammer from 'lucide-react-native/icons/hammer'
import Play from 'lucide-react-native/icons/play'
import { useState } from 'react'
import { View } from 'react-native'

import { useBuildObstacle } from '../../hooks/builds/useBuildObstacle'
import { useProjectBuilds } from '../../hooks/builds/useProjectBuilds'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useRoomForText } from '../../hooks/common/useRoomForText'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { Dock } from '../ui/Dock'
import { ChoiceField } from './ChoiceField'
import { Explanation } from './Explanation'
import { LatestRunLink } from './LatestRunLink'
import { SchemeSheet } from './SchemeSheet'
import { SimulatorSheet } from './SimulatorSheet'
import { StopButton } from './StopButton'

/** With less room than this, icons would push Stop onto a row of its own. */
const MIN_WIDTH_FOR_ICONS = 240

export function BuildDock({ projectPath }: { projectPath: string }) {
  const navigation = useNavigation()
  const { builds } = useMac()
  const { runs, activeRun, choice } = useProjectBuilds(projectPath)
  const obstacle = useBuildObstacle(projectPath)
  const room = useRoomForText()
  const [sheet, setSheet] = useState<'scheme' | 'simulator'>()

  const start = useAction(async (action: BuildAction) => {
    navigation.navigate('BuildLog', { runId: await builds.startRemembered(projectPath, action) })
  })

  const hasIcons = room.width >= MIN_WIDTH_FOR_ICONS
  const shownRun = activeRun ?? runs[0]
  const startButton = { disabled: obstacle !== undefined, style: buttonRow.button }
  const sheetProps = { projectPath, onClose: () => setSheet(undefined) }

  return (
    <>
      <Dock>
        {shownRun && <LatestRunLink run={shownRun} />}
        {obstacle !== undefined && <Explanation>{obstacle}</Explanation>}
        <View style={buttonRow.row}>
          <ChoiceField label="Scheme" value={choice.scheme} onPress={() => setSheet('scheme')} />
          <ChoiceField
            label="Simulator"
            value={choice.simulatorName}
            onPress={() => setSheet('simulator')}
          />
        </View>
        <View style={buttonRow.row}>
          <Button
            label="Build"
            icon={hasIcons ? Hammer : undefined}
            onPress={() => start.run('build')}
            {...startButton}
          />
          <Button
            label="Run"
            kind="primary"
            icon={hasIcons ? Play : undefined}
            onPress={() => start.run('run')}
            {...startButton}
          />
          <StopButton activeRun={activeRun} hasIcon={hasIcons} />
        </View>
      </Dock>
      {sheet === 'scheme' && <SchemeSheet {...sheetProps} />}
      {sheet === 'simulator' && <SimulatorSheet {...sheetProps} />}
    </>
  )
}
