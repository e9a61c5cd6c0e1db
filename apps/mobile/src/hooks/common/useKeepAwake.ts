import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'

import { useApp } from './useApp'

/** Keeps the phone from locking while `isActive`, for as long as this screen is the one in view. */
export function useKeepAwake(isActive: boolean): void {
  const { device } = useApp()
  const isFocused = useIsFocused()

  useEffect(() => {
    if (isActive && isFocused) return device.keepAwake()
  }, [device, isActive, isFocused])
}
