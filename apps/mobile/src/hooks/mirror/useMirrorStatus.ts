import { useState } from 'react'
import { useStore } from 'zustand'

import { isSendingFrames } from '../../stores/mirrorStore'
import { useMac } from '../common/useMac'

/** False while the mirror is starting, offline, failed or short of a permission. */
export function useCanControlMac(): boolean {
  return useStore(useMac().mirror.store, ({ feed }) => feed.status === 'live')
}

/** Whether the keyboard is up. It closes when the Mac stops taking input. */
export function useTypingOnMac() {
  const canType = useCanControlMac()
  const [isOpen, setIsOpen] = useState(false)
  if (isOpen && !canType) setIsOpen(false)

  return { canType, isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) }
}

/** Such as "24 FPS". A still screen sends no frames, and "0 FPS" would read as a fault. */
export function useFrameRate(): string | undefined {
  return useStore(useMac().mirror.store, ({ feed, framesPerSecond, isInputLate }) => {
    if (!isSendingFrames(feed)) return undefined
    if (framesPerSecond > 0) return `${framesPerSecond} FPS`

    return isInputLate ? 'Waiting' : 'Still'
  })
}
