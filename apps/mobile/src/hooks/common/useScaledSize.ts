import { useWindowDimensions } from 'react-native'

import { usePane } from './usePane'
import { useTextScale } from './useTextScale'

/** Returns the pane's size divided by the font scale, so that breakpoints allow for large text. */
export function useScaledSize(): { width: number; height: number } {
  const { width } = usePane()
  const { height } = useWindowDimensions()
  const textScale = useTextScale()

  return { width: width / textScale, height: height / textScale }
}
