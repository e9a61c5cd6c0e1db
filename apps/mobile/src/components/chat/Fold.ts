import { createContext } from 'react'

/** Whether the user has opened a row. The list keeps that, because it recycles the rows themselves. */
export const Fold = createContext<{ isOpen?: boolean; setIsOpen?: (isOpen: boolean) => void }>({})
