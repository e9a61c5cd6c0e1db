import { useStore } from 'zustand'

import type { Mac } from '../../db/macTable'
import { useApp } from '../common/useApp'
import { useMac } from '../common/useMac'

/** Returns the open Mac's saved record, or undefined while that Mac is being unpaired. */
export function useMacRecord(): Mac | undefined {
  const { macId } = useMac()
  return useStore(useApp().macs.store, ({ macs }) => macs.find(({ id }) => id === macId))
}
