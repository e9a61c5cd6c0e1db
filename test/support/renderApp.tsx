import { setImmediate as nextTurnOfLoop } from 'node:timers/promises'

import { Root } from '@farperch/mobile/src/Root'
import { REACTION_MS } from '@farperch/mobile/src/theme'
import { act, render, screen, userEvent } from '@testing-library/react-native'

import { createFakeBridge, type FakeBridge } from '../fakeBridge/fakeBridge'
import { createFakeNetwork } from '../fakeBridge/fakeNetwork'
import { hasRealCalls, settleRealCalls } from '../fakeBridge/realHandlers'
import { afterTest } from './afterTest'
import { startPairedApp } from './testApp'
import { createTestPhone, type TestPhone } from './testPhone'

const A_FEW_FRAMES_MS = 50

/** Runs an external event, such as a bridge message, and waits for the screens to update. */
export async function happen(event?: () => unknown): Promise<void> {
  async function runFrames(): Promise<void> {
    await nextTurnOfLoop()
    await jest.advanceTimersByTimeAsync(A_FEW_FRAMES_MS)
  }

  await act(async () => {
    await event?.()
    await runFrames()
  })
  // A render can start a real call whose result starts another, as with nested open folders.
  for (;;) {
    await act(() => nextTurnOfLoop())
    if (!hasRealCalls()) return

    await act(() => settleRealCalls().then(runFrames))
  }
}

export const passTime = (ms: number) => happen(() => jest.advanceTimersByTimeAsync(ms))

export function createUser() {
  const instant = userEvent.setup()

  /** A control ignores a touch that comes too soon. Only the clock moves on, so no timer fires. */
  const press: typeof instant.press = (element) => {
    jest.setSystemTime(Date.now() + REACTION_MS)
    return instant.press(element)
  }
  const user = { ...instant, press }

  /** Presses a button, or a control of another role, and waits for the screens to update. */
  async function tap(name: string | RegExp, role = 'button'): Promise<void> {
    await user.press(await screen.findByRole(role, { name }))
    await happen()
  }

  return { user, tap }
}

/** Renders the whole app. Doing so again on the same phone is a relaunch. */
export async function renderApp(phone: TestPhone) {
  render(<Root device={phone.device} />)
  afterTest(() => happen())
  await happen()

  async function relaunch(): Promise<void> {
    screen.unmount()
    await happen()
    await renderApp(phone)
  }

  return { ...createUser(), relaunch }
}

export async function renderUnpairedApp(bridge: FakeBridge = createFakeBridge()) {
  const network = createFakeNetwork(bridge)
  const phone = await createTestPhone(network.openSocket)
  return { ...(await renderApp(phone)), phone, bridge, network }
}

/** Opens at Chat, connected. */
export async function renderPairedApp(given?: FakeBridge) {
  const { app, phone, bridge, network } = await startPairedApp(given)
  await app.close()
  return { ...(await renderApp(phone)), phone, bridge, network }
}

/** Resolves once the prompt has reached the fake bridge, before any reply. */
export async function renderChatAfterPrompt(text = 'explain main.swift', bridge?: FakeBridge) {
  const app = await renderPairedApp(bridge)
  await app.user.paste(screen.getByLabelText('Message'), text)
  await app.tap('Send')
  return { ...app, agent: app.bridge.agent }
}
