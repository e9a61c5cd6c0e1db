import { useNavigation } from '@react-navigation/native'
import Monitor from 'lucide-react-native/icons/monitor'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { View } from 'react-native'

import { useProjectBuilds } from '../../hooks/builds/useProjectBuilds'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useShowTab } from '../../hooks/common/useShowTab'
import { useConnection } from '../../hooks/connection/useConnection'
import { describeMacObstacle } from '../../services/builds/runWords'
import type { BuildRun } from '../../stores/buildStore'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { Sentence } from '../ui/Sentence'

/** For a run that has ended with nothing to fix. */
export function RepeatActions({ run }: { run: BuildRun }) {
  const navigation = useNavigation()
  const showTab = useShowTab()
  const { builds } = useMac()
  const { offlineReason } = useConnection()
  const { activeRun } = useProjectBuilds(run.projectPath)
  const obstacle = describeMacObstacle(offlineReason, activeRun)

  const repeat = useAction(async () => {
    navigation.navigate('BuildLog', { runId: await builds.start(run) })
  })

  return (
    <>
      {obstacle !== undefined && !repeat.isRunning && (
        <Sentence variant="small">{obstacle}</Sentence>
      )}
      <View style={buttonRow.row}>
        <Button
          label={run.action === 'run' ? 'Run again' : 'Build again'}
          icon={RotateCw}
          disabled={obstacle !== undefined}
          isBusy={repeat.isRunning}
          onPress={repeat.run}
          style={buttonRow.button}
        />
        {run.status === 'succeeded' && run.action === 'run' && (
          <Button
            label="Open Screen"
            kind="primary"
            icon={Monitor}
            onPress={() => showTab('Screen')}
            style={buttonRow.button}
          />
        )}
      </View>
    </>
  )
}
