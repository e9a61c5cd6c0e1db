import { exchange } from '../../../../../test/support/chatHistory'
import { startPairedApp } from '../../../../../test/support/testApp'
import { createSettings } from './settingsService'

const DEFAULTS = {
  defaultAgent: 'terminalAgent',
  haptics: true,
  screenQuality: 'medium',
  autoReconnect: true,
  wrapsLines: true,
}

function createDevice(saved) {
  const preferences = { read: () => saved, write: (_name, value) => (saved = value) }
  return { preferences, playHaptic: () => undefined }
}

const readSettings = (device) => createSettings(device).store.getState()

test.each([undefined, '', '{"haptics":', 'null', '7'])('%p gives the defaults', (saved) => {
  expect(readSettings(createDevice(saved))).toEqual(DEFAULTS)
})

test('one unreadable setting does not reset the others', () => {
  const device = createDevice('{"screenQuality":"huge","haptics":false}')

  expect(readSettings(device)).toEqual({ ...DEFAULTS, haptics: false })
})

test.each([
  { defaultAgent: 'cliAgent' },
  { haptics: false },
  { screenQuality: 'high' },
  { autoReconnect: false },
  { wrapsLines: false },
])('%j survives a relaunch', (change) => {
  const device = createDevice()

  createSettings(device).change(change)

  expect(readSettings(device)).toEqual({ ...DEFAULTS, ...change })
})

test('wrapping that release 1.0 saved as off stays off', () => {
  const preferences = { read: (name) => ({ wrapsLines: 'false' })[name] }

  expect(readSettings({ preferences }).wrapsLines).toBe(false)
})

test('with Haptics on, a finished reply plays a haptic', async () => {
  const paired = await startPairedApp()

  await exchange(paired, 'Sort the tides')

  expect(paired.phone.effects.haptics).toContain('success')
})
