import type { StoreApi } from 'zustand/vanilla'

/** Faults that the preview's panel and the tests can switch on for a stand-in phone. */
export const NORMAL_CONDITIONS = {
  isWifiOff: false,
  isCodeOld: false,
  isCameraDenied: false,
  isLocalNetworkDenied: false,
  isMicrophoneDenied: false,
  isPhotoLibraryDenied: false,
  isInBackground: false,
}

export type Conditions = StoreApi<typeof NORMAL_CONDITIONS>
