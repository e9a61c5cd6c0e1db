import { version } from '@farperch/mobile/package.json'
import { createSettings } from '@farperch/mobile/src/services/settings/settingsService'
import { screen } from '@testing-library/react-native'

import { createFakeBridge } from '../fakeBridge/fakeBridge'
import { afterTest } from '../support/afterTest'
import { countRows, startTurn } from '../support/chatHistory'
import { happen } from '../support/renderApp'
import { renderScreen } from '../support/renderScreen'

const readSaved = (phone) => createSettings(phone.device).store.getState()

async function renderSettings() {
  const app = await renderScreen('Home', { screen: 'Settings' }, createFakeBridge())
  // The list of Macs would otherwise redraw as the app closes.
  afterTest(screen.unmount)
  await happen(() => startTurn(app, 'Sort the tides'))
  return app
}

test.each([
  ['Default agent, Claude Code', 'Codex', { defaultAgent: 'cliAgent' }],
  ['Screen quality, Medium', 'High', { screenQuality: 'high' }],
])('%s can be changed to %s', async (row, choice, settings) => {
  const { phone, tap } = await renderSettings()
  await tap(row)

  await tap(choice, 'radio')

  expect(readSaved(phone)).toMatchObject(settings)
})

test('Auto-reconnect can be turned off', async () => {
  const { phone, tap } = await renderSettings()

  await tap('Auto-reconnect', 'switch')

  expect(readSaved(phone).autoReconnect).toBe(false)
})

test('with Haptics off, a reply that finishes is not felt', async () => {
  const { bridge, phone, tap } = await renderSettings()
  await tap('Haptics', 'switch')

  await happen(bridge.agent.finish)

  expect(phone.effects.haptics).not.toContain('success')
})

test.each([
  ['Clear history', 0],
  ['Cancel', 2],
])('Clear chat history, then %s, leaves %i messages', async (answer, count) => {
  const { phone, tap } = await renderSettings()
  await tap('Clear chat history')

  await tap(answer)

  expect(countRows({ phone }, 'messages')).toBe(count)
})

test.each([
  ['Paired Macs, 1', /^Add a Mac/],
  ['About and privacy', `Version ${version}`],
])('%s leads to its screen', async (row, words) => {
  const { tap } = await renderSettings()

  await tap(row)

  expect(screen.getByText(words)).toBeOnTheScreen()
})
