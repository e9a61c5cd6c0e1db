import { createContext, use } from 'react'

import type { OpenMac } from '../../services/openMac'

export const MacServices = createContext<OpenMac | undefined>(undefined)

/** The services and stores of the Mac that is open. */
export function useMac(): OpenMac {
  const mac = use(MacServices)
  if (!mac) throw new Error('useMac was called with no Mac open')

  return mac
}

export function useHasMac(): boolean {
  return use(MacServices) !== undefined
}
