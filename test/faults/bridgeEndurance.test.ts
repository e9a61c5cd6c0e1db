import { once } from 'node:events'
import { rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { callSchemas, encodeFrame } from '@farperch/protocol'

import { createTestAgent, script } from '../support/createTestAgent'
import { fc } from '../support/properties'
import { openWireSession } from '../support/wireChat'
import { openFrames } from '../support/wireClient'
import { startBridgeProcess } from './bridgeProcess'

const SIX_MEGABYTES = script({ repeat: { times: 600, steps: [{ say: 'x'.repeat(10_000) }] } })
/** 2 MB or 4 MB, depending on the shell's block size. */
const SMALL_DISK_BLOCKS = '4096'

async function startChat(maxFileBlocks?) {
  const bridge = await startBridgeProcess(
    { 'claude-agent-acp': createTestAgent().program },
    maxFileBlocks,
  )
  const phone = await bridge.connect()
  return { bridge, phone, ...openWireSession(phone) }
}

/** Real call names and param keys, with arbitrary values. */
function makeMalformedCalls(count) {
  const calls = Object.entries(callSchemas).flatMap(([name, { params }]) => {
    const keys = Object.keys(params.entries ?? {})
    return keys.length > 0
      ? [fc.tuple(fc.constant(name), fc.dictionary(fc.constantFrom(...keys), fc.jsonValue()))]
      : []
  })
  return fc.sample(fc.oneof(...calls), count)
}

test('10,000 malformed calls each get an answer, and none is a crash', async () => {
  const { phone } = await startChat()

  const answers = await Promise.allSettled(
    makeMalformedCalls(10_000).map((call) => phone.call(...call)),
  )

  expect(answers.filter(({ reason }) => ['internal', 'offline'].includes(reason?.code))).toEqual([])
})

test('10,000 malformed frames leave a chat on another connection unharmed', async () => {
  const { phone, ask } = await startChat()
  const bodies = fc.oneof(
    fc.uint8Array(),
    fc.json().map((text) => Buffer.from(text)),
  )

  for (const bytes of fc.sample(fc.oneof(bodies, bodies.map(encodeFrame)), 10_000)) {
    const { socket } = openFrames(phone.socket.remotePort)
    await Promise.allSettled([once(socket.end(bytes), 'close'), phone.call('ping', {})])
  }

  expect((await ask('Hello')).text()).toBe('You said: Hello')
})

test('the bridge’s memory is level over 1,000 turns', async () => {
  const { bridge, ask } = await startChat()
  for (let count = 0; count < 300; count += 1) await ask('Warm up')
  const before = await bridge.memoryBytes()

  for (let count = 0; count < 1000; count += 1) await ask('x'.repeat(5000))

  expect((await bridge.memoryBytes()) - before).toBeLessThan(1_000_000)
})

test('a disk that fills in mid-turn fails the turn, with the cause', async () => {
  const { ask } = await startChat(SMALL_DISK_BLOCKS)

  expect((await ask(SIX_MEGABYTES)).end.reason).toMatch(
    /^The bridge can’t write to .*: file too large\.$/,
  )
})

test('the chat goes on after the disk has refused a turn', async () => {
  const { ask } = await startChat(SMALL_DISK_BLOCKS)
  await ask(SIX_MEGABYTES)

  expect((await ask('Hello')).text()).toBe('You said: Hello')
})

test('a prompt that cannot be written down is refused', async () => {
  const { bridge, send } = await startChat()
  rmSync(join(bridge.dataFolder, 'turns'), { recursive: true })
  writeFileSync(join(bridge.dataFolder, 'turns'), '')

  await expect(send('Hello')).rejects.toThrow('The bridge can’t write to')
})
