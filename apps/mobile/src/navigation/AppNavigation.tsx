import { createStaticNavigation, DarkTheme } from '@react-navigation/native'
import { useStore } from 'zustand'

import { MacProvider } from '../components/connection/MacProvider'
import { AppServices } from '../hooks/common/useApp'
import type { App } from '../services/createApp'
import { colors } from '../theme'
import { rootStack } from './routes'

const Navigation = createStaticNavigation(rootStack)

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } }

export function AppNavigation({ app }: { app: App }) {
  const { open, openCount } = useStore(app.activeMac.store)

  // The key remounts every screen on a Mac switch, so no state from the previous Mac remains.
  return (
    <AppServices value={app}>
      <MacProvider key={openCount} mac={open}>
        <Navigation theme={THEME} />
      </MacProvider>
    </AppServices>
  )
}
