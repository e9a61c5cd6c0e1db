import { useStore } from 'zustand'

import { useMac } from '../common/useMac'

/** False while the mirror is starting, offline, failed or short of a permission. */
export function useCanControlMac(): boolean {
  return useStore(useMac().mirror.store, ({ feed }) => feed.status === 'live')
}
