import { once } from 'node:events'

import { encodeFrame, MAX_FRAME_BYTES, MAX_HANDSHAKE_FRAME_BYTES } from '@farperch/protocol'

import { afterTest } from '../../../../test/support/afterTest'
import { startTestBridge } from '../../../../test/support/testBridge'
import { openFrames, runHandshake } from '../../../../test/support/wireClient'
import { MAX_WAITING } from './handshakeLimiter'
import { SILENCE_TIMEOUT_MS } from './server'

const lengthOnly = (length) => encodeFrame(new Uint8Array(length)).subarray(0, 4)

async function openChannel() {
  const mac = await startTestBridge()
  const bystander = await mac.connect()
  const { socket, channel } = await runHandshake(mac.bridge.port, bystander.identity)

  async function exchange(message) {
    await channel.send(message)
    return channel.receive()
  }

  /** Encrypts a ping, and returns its frame without sending it. */
  async function sealPing() {
    const write = jest.spyOn(socket, 'write').mockImplementationOnce((_bytes, done) => done())
    await channel.send({ id: 1, call: 'ping', params: {} })
    return write.mock.lastCall[0]
  }

  return { bystander, socket, channel, exchange, sealPing }
}

const BAD_FRAMES = [
  ['tampered', (frame) => frame.map((byte, index) => (index === 8 ? byte ^ 1 : byte))],
  ['replayed', (frame) => Buffer.concat([frame, frame])],
  ['oversized', () => lengthOnly(MAX_FRAME_BYTES + 1)],
  ['empty', () => lengthOnly(0)],
]

test.each(BAD_FRAMES)('a frame that is %s closes that connection alone', async (_name, spoil) => {
  const { bystander, socket, sealPing } = await openChannel()

  socket.write(spoil(await sealPing()))
  await once(socket, 'close')

  expect(await bystander.call('ping', {})).toEqual({})
})

test.each([
  ['not JSON', encodeFrame(Buffer.from('hello'))],
  ['not a proof', encodeFrame(Buffer.from('{"type":"proof"}'))],
  ['over 4 KiB', lengthOnly(MAX_HANDSHAKE_FRAME_BYTES + 1)],
])('a handshake frame that is %s closes the connection', async (_name, bytes) => {
  const { bridge } = await startTestBridge()
  const { socket, frames } = openFrames(bridge.port)
  await frames.read(MAX_HANDSHAKE_FRAME_BYTES)

  socket.write(bytes)

  await expect(frames.read(MAX_HANDSHAKE_FRAME_BYTES)).rejects.toMatchObject({ code: 'offline' })
})

test.each([
  ['an unknown name', { call: 'coffee.brew', params: {} }, 'unknown_call'],
  ['the name of a built-in property', { call: 'constructor', params: {} }, 'unknown_call'],
  ['params of the wrong shape', { call: 'agent.stop', params: { turnId: '../x' } }, 'bad_request'],
  ['no name', {}, 'bad_request'],
])('a call with %s gets an error', async (_name, call, code) => {
  const { exchange } = await openChannel()

  expect(await exchange({ id: 7, ...call })).toMatchObject({ id: 7, error: { code } })
})

test('the connection lives on after a message that cannot be answered', async () => {
  const { channel, exchange } = await openChannel()

  await channel.send(['no id'])

  expect(await exchange({ id: 8, call: 'ping', params: {} })).toEqual({ id: 8, result: {} })
})

test('pending handshakes do not lock a paired phone out', async () => {
  const mac = await startTestBridge()
  const { identity } = await mac.connect()
  const strangers = Array.from({ length: 2 * MAX_WAITING }, () => openFrames(mac.bridge.port))
  await Promise.allSettled(strangers.map(({ frames }) => frames.read(MAX_HANDSHAKE_FRAME_BYTES)))

  const phone = await mac.connect(identity)

  expect(await phone.call('ping', {})).toEqual({})
})

test('a connection that has been silent for 30 s is closed', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  afterTest(jest.useRealTimers)
  const { channel } = await openChannel()

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS)

  await expect(channel.receive()).rejects.toMatchObject({ code: 'offline' })
})
