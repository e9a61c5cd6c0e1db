import { elapse, startConnected } from '../../../../../test/support/testMacs'

const HOME = { host: 'studio.test', port: 7420 }
const STOP = { turnId: '0b9f6c1e-6f0e-4c0a-9a57-3f0d4a2b7c11' }
const neverAnswer = () => new Promise(() => undefined)

describe('a call in the outbox', () => {
  test('that was made offline arrives on the next connection', async () => {
    const { mac, bridge, moveMac } = await startConnected()
    await moveMac()
    await mac().outbox.send('agent.stop', STOP)

    bridge.addresses.push(HOME)
    await elapse(4000)

    expect(bridge.received('agent.stop')).toEqual([STOP])
  })

  test.each([
    ['was not answered is sent again', neverAnswer, [STOP, STOP]],
    ['was answered is not sent again', () => ({}), [STOP]],
  ])('that %s', async (_name, handler, expected) => {
    const { mac, bridge, moveMac } = await startConnected()
    bridge.handlers['agent.stop'] = handler
    await mac().outbox.send('agent.stop', STOP)
    await elapse()

    await moveMac(HOME)

    expect(bridge.received('agent.stop')).toEqual(expected)
  })
})
