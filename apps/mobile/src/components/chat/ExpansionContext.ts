import { createContext } from 'react'

/** A row's expanded state. The list stores it, because it recycles the row components. */
export const ExpansionContext = createContext<{
  isOpen?: boolean
  setIsOpen?: (isOpen: boolean) => void
}>({})
