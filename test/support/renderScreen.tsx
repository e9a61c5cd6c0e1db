import { MacProvider } from '@farperch/mobile/src/components/connection/MacProvider'
import { AppServices } from '@farperch/mobile/src/hooks/common/useApp'
import { rootStack } from '@farperch/mobile/src/navigation/routes'
import { createStaticNavigation } from '@react-navigation/native'
import { render } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import type { FakeBridge } from '../fakeBridge/fakeBridge'
import { createUser, happen } from './renderApp'
import { startPairedApp } from './testApp'

const Navigation = createStaticNavigation(rootStack)

/** Opens a connected app straight at one screen, which is far quicker than tapping through to it. */
export async function renderScreen(name: string, params: object, bridge: FakeBridge) {
  const { app, mac, phone } = await startPairedApp(bridge)
  render(
    <GestureHandlerRootView>
      <AppServices value={app}>
        <MacProvider mac={mac}>
          <Navigation initialState={{ routes: [{ name, params }] }} />
        </MacProvider>
      </AppServices>
    </GestureHandlerRootView>,
  )
  await happen()

  return { ...createUser(), mac, phone, bridge }
}
