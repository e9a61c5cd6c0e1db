import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT = 480

/** True for a phone on its side, where bars must give their height to the content. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions()
  return height < MIN_REGULAR_HEIGHT && width > height
}
