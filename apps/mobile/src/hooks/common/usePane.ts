import { createContext, use } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

export interface Pane {
  width: number
  /** A list stands beside this pane, and has the way back. */
  hasSidebar: boolean
}

export const PaneContext = createContext<Pane | undefined>(undefined)

/** The room that a component has: its pane of a split view, or else the window's safe area. */
export function usePane(): Pane {
  const { width } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()

  return use(PaneContext) ?? { width: width - left - right, hasSidebar: false }
}
