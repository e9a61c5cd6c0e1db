import { useNavigation } from '@react-navigation/native'

/** Opens a launched app's window in the mirror. "Show the agent" then uses the project's chat. */
export function useOpenApp(projectPath?: string) {
  const navigation = useNavigation()

  return ({ app, title }: { app: string; title?: string }) =>
    navigation.navigate('MirrorWindow', { source: { kind: 'window', app, title }, projectPath })
}
