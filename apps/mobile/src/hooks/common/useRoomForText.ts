import { useWindowDimensions } from 'react-native'

import { useTextScale } from './useTextScale'

/** The window's size as text finds it: text twice as large has half the room. */
export function useRoomForText(): { width: number; height: number } {
  const { width, height } = useWindowDimensions()
  const textScale = useTextScale()

  return { width: width / textScale, height: height / textScale }
}
