import { randomUUID } from 'node:crypto'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'

import { script } from '../../../../test/support/createTestAgent'
import { isRunning } from '../../../../test/support/isRunning'
import { startRealChat } from '../../../../test/support/realChatApp'
import { makeRepository } from '../../../../test/support/testRepository'
import { until } from '../../../../test/support/until'
import { openWireSession, startWireChat, watchTurn } from '../../../../test/support/wireChat'

const NEVER_ENDS = script({ say: 'Working' }, { waitForCancel: true })

async function revokeWorkingPhone() {
  const { agent, mac, send } = await startWireChat()
  const other = await mac.connect()
  const [turn, otherTurn] = [await send(NEVER_ENDS), await openWireSession(other).send(NEVER_ENDS)]
  await Promise.all([turn.chunk('text'), otherTurn.chunk('text')])
  const queued = await send('Next', { whenBusy: 'queue' })

  await mac.bridge.revoke(mac.bridge.phones()[0].id)
  await other.call('agent.follow', { turnId: turn.turnId, afterSeq: 0 })
  await watchTurn(other, turn.turnId).chunk('end')
  return { agent, mac, turn, queued }
}

test('revoking a phone stops its turn, and no other phone’s', async () => {
  const { agent, turn } = await revokeWorkingPhone()

  expect(agent.received('session/cancel')).toMatchObject([
    { params: { sessionId: turn.remoteSessionId } },
  ])
})

test('a revoked phone’s queue never starts', async () => {
  const { mac, queued } = await revokeWorkingPhone()

  expect(readdirSync(join(mac.dataFolder, 'turns'))).not.toContain(`${queued.turnId}.jsonl`)
})

describe('unpairing a phone in the middle of a turn', () => {
  const PIXEL = 'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7'
  const SHOWS_IMAGE = {
    update: {
      sessionUpdate: 'agent_message_chunk',
      content: { type: 'image', mimeType: 'image/gif', data: PIXEL },
    },
  }

  /** The chat has an upload, a reply's image, a snapshot, an edit under way and a queued message. */
  async function startBusyChat() {
    const started = await startRealChat()
    const { bridge, mac, chat } = started
    const repository = makeRepository(bridge.root)
    repository.commit({ 'notes.txt': 'One' })
    await mac().sessions.startNew({ projectPath: bridge.root })
    const { id: sessionId, agentId } = mac().sessions.store.getState().current
    const { call } = mac().connection
    const untilReplyBegins = () => until(() => chat().lastTurn().reply.parts.length > 0)

    await call('agent.upload', { sessionId, imageId: randomUUID(), offset: 0, data: PIXEL })
    await chat().send(script(SHOWS_IMAGE, { waitForFile: repository.at('new.txt') }))
    await untilReplyBegins()
    repository.write({ 'new.txt': 'Two' })
    await chat().reply('complete')

    await chat().send(NEVER_ENDS)
    await untilReplyBegins()
    repository.write({ 'notes.txt': 'Three' })
    await call('agent.send', {
      sessionId,
      agentId,
      turnId: randomUUID(),
      text: 'Next',
      whenBusy: 'queue',
    })
    return started
  }

  test('leaves none of its chat in the data folder', async () => {
    const { bridge, unpair } = await startBusyChat()
    const listFiles = () =>
      readdirSync(bridge.dataFolder, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ name }) => name)
    await until(() => listFiles().filter((name) => name.endsWith('.jpg')).length === 2)
    expect(listFiles()).toEqual(expect.arrayContaining(['turn.json', 'queue.json']))

    await unpair()
    await bridge.restart()

    expect(listFiles()).toEqual(['identity.json'])
  })

  test('ends its agent, which never gets the queued message', async () => {
    const { agent, unpair } = await startBusyChat()

    await unpair()
    await until(() => agent.received('session/prompt').every(({ pid }) => !isRunning(pid)))

    expect(agent.received('session/prompt')).toHaveLength(2)
  })
})

test('unpairing deletes that phone’s chats, and no other phone’s', async () => {
  const { mac, phone, ask } = await startWireChat()
  const otherChat = openWireSession(await mac.connect())
  await Promise.all([ask('Mine'), otherChat.ask('Theirs')])

  await phone.call('bridge.unpair', {})

  expect(readdirSync(join(mac.dataFolder, 'sessions'))).toEqual([otherChat.sessionId])
})
