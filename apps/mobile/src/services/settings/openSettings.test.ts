import { exchange } from '../../../../../test/support/chatHistory'
import { startPairedApp } from '../../../../../test/support/testApp'
import { openSettings } from './openSettings'

const DEFAULTS = {
  defaultAgent: 'terminalAgent',
  haptics: true,
  screenQuality: 'medium',
  autoReconnect: true,
}

function createDevice(saved) {
  const preferences = { read: () => saved, write: (_name, value) => (saved = value) }
  return { preferences, playHaptic: () => undefined }
}

const readSettings = (device) => openSettings(device).settingsStore.getState()

test.each([undefined, '', '{"haptics":', 'null', '7'])('%p gives the defaults', (saved) => {
  expect(readSettings(createDevice(saved))).toEqual(DEFAULTS)
})

test('one unreadable setting costs none of the others', () => {
  const device = createDevice('{"screenQuality":"huge","haptics":false}')

  expect(readSettings(device)).toEqual({ ...DEFAULTS, haptics: false })
})

test.each([
  { defaultAgent: 'cliAgent' },
  { haptics: false },
  { screenQuality: 'high' },
  { autoReconnect: false },
])('%j survives a relaunch', (change) => {
  const device = createDevice()

  openSettings(device).changeSettings(change)

  expect(readSettings(device)).toEqual({ ...DEFAULTS, ...change })
})

test('with Haptics on, a reply that finishes is felt', async () => {
  const paired = await startPairedApp()

  await exchange(paired, 'Sort the tides')

  expect(paired.phone.effects.haptics).toContain('success')
})
