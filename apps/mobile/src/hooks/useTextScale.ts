import { useWindowDimensions } from 'react-native'

export const MAX_TEXT_SCALE = 2

/** How much body text and code grow with the system's text size. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE)
}
