import { useNavigation } from '@react-navigation/native'
import Play from 'lucide-react-native/icons/play'
import ScrollText from 'lucide-react-native/icons/scroll-text'

import { useProjectBuilds } from '../../hooks/builds/useProjectBuilds'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useNow } from '../../hooks/common/useNow'
import { useConnection } from '../../hooks/connection/useConnection'
import { describeMissingChoice } from '../../services/builds/choiceService'
import { describeLatest } from '../../services/builds/describeRun'
import { Button } from '../ui/Button'
import { Status } from '../ui/Status'

export function LastBuild({ projectPath }: { projectPath: string }) {
  const [latest] = useProjectBuilds(projectPath).runs
  const now = useNow()
  if (!latest) return <Status label="No builds yet" tone="faint" />

  return <Status {...describeLatest(latest, now)} />
}

/** Runs the project, or opens it if the scheme or the destination is not chosen yet. */
export function RunButton({ projectPath }: { projectPath: string }) {
  const navigation = useNavigation()
  const { builds } = useMac()
  const { activeRun } = useProjectBuilds(projectPath)
  const { offlineReason } = useConnection()
  const isBuilding = activeRun?.request.projectPath === projectPath

  const runOrShow = useAction(async () => {
    if (isBuilding) return navigation.navigate('BuildLog', { runId: activeRun.id })

    const choice = await builds.choices.suggest(projectPath)
    if (describeMissingChoice(choice)) {
      return navigation.navigate('Project', { path: projectPath, section: 'builds' })
    }

    navigation.navigate('BuildLog', { runId: await builds.startRemembered(projectPath, 'run') })
  })

  return (
    <Button
      label={isBuilding ? 'View log' : 'Run'}
      kind="primary"
      icon={isBuilding ? ScrollText : Play}
      accessibilityHint={offlineReason}
      disabled={offlineReason !== undefined && !isBuilding}
      isBusy={runOrShow.isRunning}
      onPress={runOrShow.run}
    />
  )
}
