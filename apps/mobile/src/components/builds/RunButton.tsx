import { useNavigation } from '@react-navigation/native'
import Play from 'lucide-react-native/icons/play'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import { StyleSheet } from 'react-native'

import { useAction } from '../../hooks/useAction'
import { useMac } from '../../hooks/useMac'
import { useProjectBuilds } from '../../hooks/useProjectBuilds'
import { describeMissingChoice } from '../../services/builds/choiceService'
import { Button } from '../ui/Button'

/** Runs the project in one tap. It has no room for a reason, so it stays enabled and says why not. */
export function RunButton({ projectPath }: { projectPath: string }) {
  const navigation = useNavigation()
  const { builds, buildChoices } = useMac()
  const { activeRun } = useProjectBuilds(projectPath)
  const isBuilding = activeRun?.projectPath === projectPath

  const runOrShow = useAction(async () => {
    if (isBuilding) return navigation.navigate('BuildLog', { runId: activeRun.id })

    const choice = await buildChoices.suggest(projectPath)
    if (describeMissingChoice(choice)) return navigation.navigate('Project', { path: projectPath })

    navigation.navigate('BuildLog', { runId: await builds.startRemembered(projectPath, 'run') })
  })

  return (
    <Button
      label={isBuilding ? 'View log' : 'Run'}
      kind="primary"
      icon={isBuilding ? ScrollText : Play}
      isBusy={runOrShow.isRunning}
      onPress={runOrShow.run}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { flex: 1 },
})
