import { useNavigation } from '@react-navigation/native'

/** Shows the window of an app that a Run launched. "Show the agent" then goes to the project's chat. */
export function useOpenApp(projectPath?: string) {
  const navigation = useNavigation()

  return ({ app, title }: { app: string; title?: string }) =>
    navigation.navigate('MirrorWindow', { source: { kind: 'window', app, title }, projectPath })
}
