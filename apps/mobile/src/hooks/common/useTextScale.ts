import { useWindowDimensions } from 'react-native'

import { maxTextScales } from '../../theme'

/** How much body text and code grow with the system's text size. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, maxTextScales.content)
}
