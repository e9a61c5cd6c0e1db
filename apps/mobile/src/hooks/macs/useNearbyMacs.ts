import { useFocusEffect } from '@react-navigation/native'
import { useStore } from 'zustand'

import { useApp } from '../common/useApp'

/** The Macs on this network. It looks for them for as long as the screen is in front. */
export function useNearbyMacs() {
  const { macDiscovery } = useApp()
  useFocusEffect(macDiscovery.watch)

  return useStore(macDiscovery.store)
}
