import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'

import { useApp } from './useApp'

/** Keeps the phone from locking while `isActive` is true and this screen is focused. */
export function useKeepAwake(isActive: boolean): void {
  const { device } = useApp()
  const isFocused = useIsFocused()

  useEffect(() => {
    if (isActive && isFocused) return device.keepAwake()
  }, [device, isActive, isFocused])
}
