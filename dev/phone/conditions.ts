import type { StoreApi } from 'zustand/vanilla'

/** What can be wrong with a stand-in phone. The preview's panel and the tests switch these. */
export const FAIR_CONDITIONS = {
  isWifiOff: false,
  isCodeOld: false,
  isCameraDenied: false,
  isLocalNetworkDenied: false,
  isMicrophoneDenied: false,
  isPhotoLibraryDenied: false,
  isInBackground: false,
}

export type Conditions = StoreApi<typeof FAIR_CONDITIONS>
