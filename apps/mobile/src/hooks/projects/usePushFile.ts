import type { FileMention } from '@farperch/protocol'
import { StackActions, useNavigation } from '@react-navigation/native'

/** Pushes a File screen, so that Back returns to the current one. `navigate` would replace it. */
export function usePushFile(projectPath: string): (file: FileMention) => void {
  const navigation = useNavigation()

  return (file) => {
    // Ignores the second tap of a double tap, by which time this screen has lost focus.
    if (!navigation.isFocused()) return

    navigation.dispatch(StackActions.push('File', { ...file, projectPath }))
  }
}
