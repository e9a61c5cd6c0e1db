import { readdirSync } from 'node:fs'

import { Root } from '@farperch/mobile/src/Root'
import { configure, fireEvent, render, screen } from '@testing-library/react-native'

import { startBridgeCommand } from '../support/bridgeCommand'
import { openNodeSocket } from '../support/nodeSocket'
import { createTestPhone } from '../support/testPhone'
import { prepareRealCodex } from './realCodex'

configure({ asyncUtilTimeout: 60_000 })

const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))

/** The app's screens, `npm run bridge`, the real Codex and a mock model. */
async function sendToCodex(prompt) {
  // The other side keeps its own time, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false

  const bridge = await startBridgeCommand({ cliAgent: await prepareRealCodex() })
  const phone = await createTestPhone(openNodeSocket)
  phone.effects.clipboard = bridge.pairingString
  render(<Root device={phone.device} />)

  for (const button of [
    'Scan QR',
    'Paste the pairing string',
    'Paste',
    'Continue',
    'Codes match',
  ]) {
    await tap(button)
  }
  await screen.findByRole('radio', { name: 'Codex', checked: true })

  fireEvent.changeText(screen.getByLabelText('Message'), prompt)
  await tap('Send')
  return bridge
}

test('a reply from the real Codex streams in', async () => {
  await sendToCodex('hello there')

  expect(await screen.findByText('The mock model heard: hello there')).toBeOnTheScreen()
})

test('an approved command changes the disk', async () => {
  const { root } = await sendToCodex('run touch allowed.txt')

  await tap('Allow once')
  await screen.findByText('The command has run.')

  expect(readdirSync(root)).toContain('allowed.txt')
})

test('a denied command does not', async () => {
  const { root } = await sendToCodex('run touch denied.txt')

  await tap('Deny')
  await screen.findByText('Stopped')

  expect(readdirSync(root)).not.toContain('denied.txt')
})
