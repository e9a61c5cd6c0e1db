import { useWindowDimensions } from 'react-native'

import { maxTextScales } from '../../theme'

/** Returns the system font scale, capped at the limit for body text and code. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, maxTextScales.content)
}
