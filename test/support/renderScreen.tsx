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

/** Opens a connected app straight at one screen, which is far quicker than tapping through to it. */
export async function renderScreen(name: string, params: object, bridge: FakeBridge) {
  return renderScreenOf(await startPairedApp(bridge), name, params)
}

/** For a screen whose params come from something that the app has done, such as a run. */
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
  // The screens go before the app closes, which would redraw them.
  afterTest(unmount)
  await happen()

  return { ...createUser(), mac, phone, bridge }
}
