import { useFocusEffect } from '@react-navigation/native'
import { useStore } from 'zustand'

import { useApp } from './useApp'

/** The Macs on this network. It looks for them for as long as the screen is in front. */
export function useNearbyMacs() {
  const { lookout, nearbyStore } = useApp()
  useFocusEffect(lookout.watch)

  return useStore(nearbyStore)
}
