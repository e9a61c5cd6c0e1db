import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'

/** The library has one switch for the whole app, so it goes off only when the last holder lets go. */
let holderCount = 0

export function keepAwake(): () => void {
  holderCount += 1
  activateKeepAwake()

  return () => {
    holderCount -= 1
    if (holderCount === 0) deactivateKeepAwake()
  }
}
