import { useStore } from 'zustand'

import { useMac } from './useMac'

/** False while the mirror is starting, offline, failed or short of a permission. */
export function useCanControlMac(): boolean {
  return useStore(useMac().mirrorStore, ({ feed }) => feed.status === 'live')
}
