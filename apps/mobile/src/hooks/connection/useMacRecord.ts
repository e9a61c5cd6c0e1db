import { useStore } from 'zustand'

import type { Mac } from '../../db/macTable'
import { useApp } from '../common/useApp'
import { useMac } from '../common/useMac'

/** What is saved of the open Mac. It is gone for a moment while that Mac is being unpaired. */
export function useMacRecord(): Mac | undefined {
  const { macId } = useMac()
  return useStore(useApp().macs.store, ({ macs }) => macs.find(({ id }) => id === macId))
}
