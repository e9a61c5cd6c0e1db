import { PassThrough } from 'node:stream'

import { PAIRING_CODE_LIFE_MS } from '@farperch/protocol'

import { afterTest } from '../../../../test/support/afterTest'
import { startTestBridge } from '../../../../test/support/testBridge'
import { until } from '../../../../test/support/until'
import { runTerminal } from './runTerminal'

const PAIRING_STRING_LINE = /^\{"v":1,.*\}$/m

async function start({ phoneCount = 1, wantsPairing = false, hasKeyboard = true } = {}) {
  const { bridge, connect } = await startTestBridge()
  const phones = []
  for (let count = 0; count < phoneCount; count += 1) phones.push(await connect())

  const printed = []
  const keyboard = hasKeyboard ? new PassThrough() : undefined
  await runTerminal({ bridge, wantsPairing, keyboard, log: (text) => printed.push(text) })
  const greeting = printed.splice(0).join('\n')

  function type(line) {
    keyboard.write(`${line}\n`)
    return until(() => printed.shift())
  }

  return { bridge, phones, greeting, printed, type }
}

test.each([
  ['no phone is paired', { phoneCount: 0 }],
  ['--pair is given', { wantsPairing: true }],
  ['no terminal is attached', { phoneCount: 0, hasKeyboard: false }],
])('the pairing string has a line of its own when %s', async (_name, setup) => {
  const { greeting } = await start(setup)

  expect(greeting).toMatch(PAIRING_STRING_LINE)
})

test('no code is shown once a phone is paired', async () => {
  const { greeting } = await start()

  expect(greeting).not.toMatch(PAIRING_STRING_LINE)
})

test('Enter shows a new code', async () => {
  const { bridge, type } = await start()

  expect(await type('')).toContain(bridge.invitation().pairingString)
})

test('the terminal says when the code has expired, and keeps its digits on show', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  afterTest(jest.useRealTimers)
  const { bridge, printed } = await start({ phoneCount: 0 })

  jest.advanceTimersByTime(PAIRING_CODE_LIFE_MS)

  const { confirmationCode } = bridge.invitation()
  expect(printed.join()).toMatch(new RegExp(`has expired.*${confirmationCode}`, 's'))
})

test('"phones" lists the paired phones, however it is typed', async () => {
  const { type } = await start()

  expect(await type(' Phones \r')).toContain('1. Test phone · connected')
})

test('"revoke" disconnects the phone at once', async () => {
  const { phones, type } = await start()
  await type('phones')

  await type('revoke 1')

  await expect(phones[0].closed).resolves.toBeUndefined()
})

test('a number means what it did in the list, though a phone has left since', async () => {
  const { bridge, phones, type } = await start({ phoneCount: 3 })
  const third = bridge.phones()[2]
  await type('phones')
  await phones[0].call('bridge.unpair', {})

  await type('revoke 2')

  expect(bridge.phones()).toEqual([third])
})

test('"revoke" before any list only shows the list', async () => {
  const { type } = await start()

  expect(await type('revoke 1')).toContain('1. Test phone · connected')
})

test.each(['0', '2', 'all'])('"revoke %s" says that there is no such phone', async (number) => {
  const { type } = await start()
  await type('phones')

  expect(await type(`revoke ${number}`)).toContain(`No phone has the number ${number}.`)
})

test('anything else shows the commands', async () => {
  const { type } = await start()

  expect(await type('help')).toContain('revoke N')
})
