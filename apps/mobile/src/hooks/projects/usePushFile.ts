import type { FileMention } from '@farperch/protocol'
import { StackActions, useNavigation } from '@react-navigation/native'

/** Opens a file over the one on screen, so that Back returns to it. `navigate` would replace it. */
export function usePushFile(projectPath: string): (file: FileMention) => void {
  const navigation = useNavigation()

  return (file) => {
    // The screen has lost its focus by the second half of a double tap.
    if (!navigation.isFocused()) return

    navigation.dispatch(StackActions.push('File', { ...file, projectPath }))
  }
}
