import { useStore } from 'zustand'

import { isSendingFrames } from '../../stores/mirrorStore'
import { useMac } from '../common/useMac'

/** Such as "24 FPS". A still screen sends no frames, and "0 FPS" would read as a fault. */
export function useFrameRate(): string | undefined {
  return useStore(useMac().mirror.store, ({ feed, framesPerSecond }) => {
    if (!isSendingFrames(feed)) return undefined

    return framesPerSecond === 0 ? 'Still' : `${framesPerSecond} FPS`
  })
}
