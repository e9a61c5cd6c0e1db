import { AppServices } from '@farperch/mobile/src/hooks/useApp'
import { MacServices } from '@farperch/mobile/src/hooks/useMac'
import { rootStack } from '@farperch/mobile/src/navigation/routes'
import { createStaticNavigation } from '@react-navigation/native'
import { render, screen, userEvent } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { afterTest } from './afterTest'
import { happen } from './renderApp'
import type { startPairedApp } from './testApp'

const Navigation = createStaticNavigation(rootStack)

/** Opens a running app straight at one screen, which costs far less than going there from Chat. */
export async function renderRoute(
  paired: Awaited<ReturnType<typeof startPairedApp>>,
  route: { name: string; params?: object },
) {
  const user = userEvent.setup()
  const { unmount } = render(
    <AppServices value={paired.app}>
      <MacServices value={paired.mac}>
        <Navigation initialState={{ routes: [route] }} />
      </MacServices>
    </AppServices>,
    { wrapper: GestureHandlerRootView },
  )
  afterTest(unmount)
  await happen()

  async function tap(name: string | RegExp, role = 'button'): Promise<void> {
    await user.press(await screen.findByRole(role, { name }))
    await happen()
  }

  return { ...paired, user, tap }
}
