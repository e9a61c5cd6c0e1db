import { randomUUID } from 'node:crypto'

import { nodeByteTools as tools } from '@farperch/bridge/src/server/byteTools'

import { createSocketPair } from '../../../test/fakeBridge/socketPair'
import { until } from '../../../test/support/until'
import { challengePhone } from './bridgeHandshake'
import { createClient } from './client'
import { createEventListeners } from './eventListeners'
import { createFrameStream, MAX_FRAME_BYTES } from './frames'
import { greetBridge } from './phoneHandshake'

const IDENTITY = { bridgeId: 'studio', phoneName: 'Phone', sharedKey: Buffer.alloc(32, 1) }
const POSITION = { sessionId: randomUUID(), turnId: randomUUID(), seq: 1 }

async function connect() {
  const [phoneEnd, bridgeEnd] = createSocketPair().map(createFrameStream)
  const greeting = greetBridge(phoneEnd, tools, IDENTITY)
  const proof = await challengePhone(bridgeEnd, tools, 'studio')
  const bridge = await proof.verify(IDENTITY.sharedKey).accept('Studio Mac')

  const chunks = []
  const listeners = createEventListeners()
  listeners.on('agent.chunk', (chunk) => chunks.push(chunk))
  return { bridge, chunks, client: createClient((await greeting).channel, listeners) }
}

function greetWithChallenge(changes) {
  const [phoneEnd, bridgeEnd] = createSocketPair().map(createFrameStream)
  bridgeEnd.write(
    Buffer.from(JSON.stringify({ type: 'challenge', v: 1, bridgeId: 'studio', ...changes })),
  )
  return greetBridge(phoneEnd, tools, IDENTITY)
}

test('a challenge from another Mac is not a refusal', async () => {
  await expect(greetWithChallenge({ bridgeId: 'travel' })).rejects.toMatchObject({
    code: 'other_mac',
  })
})

test.each([
  [2, 'Update Farperch on this phone'],
  [0, 'Update the bridge on the Mac'],
])('a challenge of version %i says: %s', async (v, advice) => {
  await expect(greetWithChallenge({ v })).rejects.toThrow(advice)
})

test('answers find their calls in any order', async () => {
  const { bridge, client } = await connect()
  const calls = [client.call('ping', {}), client.call('agent.list', {})]

  await bridge.send({ id: 2, result: [] })
  await bridge.send({ id: 1, result: {} })

  expect(await Promise.all(calls)).toEqual([{}, []])
})

test.each([
  ['an error', { error: { code: 'busy', message: 'Wait.' } }, { code: 'busy', message: 'Wait.' }],
  [
    'an unknown error code',
    { error: { code: 'new', message: 'Wait.' } },
    { code: 'internal', message: 'Wait.' },
  ],
  ['a result of the wrong shape', { result: 'yes' }, { code: 'internal' }],
])('%s rejects its call', async (_name, answer, error) => {
  const { bridge, client } = await connect()
  const call = client.call('agent.list', {})

  await bridge.send({ id: 1, ...answer })

  await expect(call).rejects.toMatchObject(error)
})

test('a call that is waiting when the link drops is offline', async () => {
  const { bridge, client } = await connect()
  const call = client.call('ping', {})

  bridge.close()

  await expect(call).rejects.toMatchObject({ code: 'offline' })
})

test('a call too large for a frame is refused by its sender', async () => {
  const { client } = await connect()

  const call = client.call('ping', { padding: 'x'.repeat(MAX_FRAME_BYTES) })

  await expect(call).rejects.toMatchObject({ code: 'too_large' })
})

test.each([
  ['an unknown event', { event: 'weather', data: {} }],
  ['a malformed chunk', { event: 'agent.chunk', data: { ...POSITION, kind: 'text' } }],
])('%s is skipped', async (_name, message) => {
  const { bridge, chunks } = await connect()

  await bridge.send(message)
  await bridge.send({ event: 'agent.chunk', data: { ...POSITION, kind: 'text', text: 'Hi' } })

  expect(await until(() => chunks[0])).toMatchObject({ text: 'Hi' })
})

test('a chunk of an unknown kind keeps its place in the sequence', async () => {
  const { bridge, chunks } = await connect()

  await bridge.send({ event: 'agent.chunk', data: { ...POSITION, kind: 'hologram' } })

  expect(await until(() => chunks[0])).toEqual({ ...POSITION, kind: 'unknown' })
})
