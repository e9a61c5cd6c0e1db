import { StackActions, useNavigation } from '@react-navigation/native'

/** The screens that can open over another of their own kind. */
type ScreenName = 'Diff' | 'File' | 'Folder'

/** Pushes a screen, so that Back returns to the current one. `navigate` would replace it. */
export function usePushScreen(): (name: ScreenName, params: object) => void {
  const navigation = useNavigation()

  return (name, params) => {
    // Ignores the second tap of a double tap, by which time this screen has lost focus.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params))
  }
}
