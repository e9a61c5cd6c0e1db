import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT = 480

/** True for a phone in landscape, where bars must shrink to leave room for the content. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions()
  return height < MIN_REGULAR_HEIGHT && width > height
}
