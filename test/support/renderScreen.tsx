import { MacProvider } from '@farperch/mobile/src/components/connection/MacProvider'
import { AppServices } from '@farperch/mobile/src/hooks/common/useApp'
import { rootStack } from '@farperch/mobile/src/navigation/routes'
import { createStaticNavigation } from '@react-navigation/native'
import { render } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import type { FakeBridge } from '../fakeBridge/fakeBridge'
import { afterTest } from './afterTest'
import { createUser, happen } from './renderApp'
import { type PairedApp, startPairedApp } from './testApp'

const Navigation = createStaticNavigation(rootStack)

/** Opens a connected app directly at one screen, which is far quicker than navigating to it. */
export async function renderScreen(name: string, params: object, bridge: FakeBridge) {
  return renderScreenOf(await startPairedApp(bridge), name, params)
}

/** Like `renderScreen`, for params that come from a running app, such as a run's id. */
export async function renderScreenOf(
  paired: Omit<PairedApp, 'network'>,
  name: string,
  params: object,
) {
  const { app, mac, phone, bridge } = paired
  const { unmount } = render(
    <GestureHandlerRootView>
      <AppServices value={app}>
        <MacProvider mac={mac}>
          <Navigation initialState={{ routes: [{ name, params }] }} />
        </MacProvider>
      </AppServices>
    </GestureHandlerRootView>,
  )
  // Unmounts before the app closes, which would re-render the screens.
  afterTest(unmount)
  await happen()

  return { ...createUser(), mac, phone, bridge }
}
