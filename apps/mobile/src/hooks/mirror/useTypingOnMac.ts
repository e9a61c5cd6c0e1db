import { useState } from 'react'

import { useCanControlMac } from './useCanControlMac'

/** Whether the keyboard is up. It closes when the Mac stops taking input. */
export function useTypingOnMac() {
  const canType = useCanControlMac()
  const [isOpen, setIsOpen] = useState(false)
  if (isOpen && !canType) setIsOpen(false)

  return { canType, isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) }
}
