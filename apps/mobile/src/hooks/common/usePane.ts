import { createContext, use } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

export interface Pane {
  width: number
  /** True when a sidebar is beside this pane. The sidebar then has the back button. */
  hasSidebar: boolean
}

export const PaneContext = createContext<Pane | undefined>(undefined)

/** Returns the enclosing split-view pane, or the window's safe area outside a split view. */
export function usePane(): Pane {
  const { width } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()

  return use(PaneContext) ?? { width: width - left - right, hasSidebar: false }
}
