import { useFocusEffect } from '@react-navigation/native'
import { useStore } from 'zustand'

import { useApp } from '../common/useApp'

/** Returns the Macs on this network. Discovery runs while the screen is focused. */
export function useNearbyMacs() {
  const { macDiscovery } = useApp()
  useFocusEffect(macDiscovery.watch)

  return useStore(macDiscovery.store)
}
