import { useState } from 'react'
import { useStore } from 'zustand'

import { isSendingFrames } from '../../stores/mirrorStore'
import { useMac } from '../common/useMac'

/** False while the mirror is starting, offline, failed or missing a permission. */
export function useCanControlMac(): boolean {
  return useStore(useMac().mirror.store, ({ feed }) => feed.status === 'live')
}

/** The keyboard bar's open state. The bar closes when the Mac stops accepting input. */
export function useTypingOnMac() {
  const canType = useCanControlMac()
  const [isOpen, setIsOpen] = useState(false)
  if (isOpen && !canType) setIsOpen(false)

  return { canType, isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) }
}

/** Returns a label such as "24 FPS". An idle screen reads "Still", as "0 FPS" looks broken. */
export function useFrameRate(): string | undefined {
  return useStore(useMac().mirror.store, ({ feed, framesPerSecond, isInputLate }) => {
    if (!isSendingFrames(feed)) return undefined
    if (framesPerSecond > 0) return `${framesPerSecond} FPS`

    return isInputLate ? 'Waiting' : 'Still'
  })
}
