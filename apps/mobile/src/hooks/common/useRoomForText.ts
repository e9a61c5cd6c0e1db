import { useWindowDimensions } from 'react-native'

import { usePane } from './usePane'
import { useTextScale } from './useTextScale'

/** The pane's size as text finds it: text twice as large has half the room. */
export function useRoomForText(): { width: number; height: number } {
  const { width } = usePane()
  const { height } = useWindowDimensions()
  const textScale = useTextScale()

  return { width: width / textScale, height: height / textScale }
}
