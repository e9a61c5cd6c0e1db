import { Dimensions } from 'react-native'

const SMALLEST_TABLET_SIDE = 600

/** A tablet has room for every screen either way up, so it is never locked. */
export function lockPhoneTo(orientation: 'portrait_up' | 'landscape') {
  const { width, height } = Dimensions.get('screen')
  return Math.min(width, height) >= SMALLEST_TABLET_SIDE ? 'default' : orientation
}
