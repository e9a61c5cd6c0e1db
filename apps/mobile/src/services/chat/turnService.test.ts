import { FarperchError } from '@farperch/protocol'

import { captureErrors } from '../../../../../test/support/captureErrors'
import { refuseWrites } from '../../../../../test/support/fullDisk'
import { toolChunk } from '../../../../../test/support/replies'
import { startScriptedChat, startStreamingReply } from '../../../../../test/support/scriptedChat'
import { startApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

async function startRefusedPrompt() {
  const chat = await startScriptedChat()
  const accept = chat.bridge.handlers['agent.send']
  chat.bridge.handlers['agent.send'] = jest
    .fn(accept)
    .mockRejectedValueOnce(new FarperchError('unavailable', 'Sign in.'))
  await chat.send('Hello')
  return { ...chat, failed: await chat.reply('failed') }
}

test('a dropped connection fails the reply', async () => {
  const { disconnect, reply } = await startStreamingReply()

  await disconnect()

  expect((await reply('failed')).failure).toEqual({ cause: 'link' })
})

test('the reply recovers by itself once the connection is back', async () => {
  const { agent, disconnect, reconnect, reply } = await startStreamingReply()
  await disconnect()
  agent.say('two')
  agent.finish()

  reconnect()

  expect((await reply('complete')).parts).toMatchObject([{ text: 'One two' }])
})

test('a reply that finished while the app was closed recovers at launch', async () => {
  const { agent, relaunch } = await startStreamingReply()

  const { reply } = await relaunch(() => [agent.say('two'), agent.finish()])

  expect((await reply('complete')).parts).toMatchObject([{ text: 'One two' }])
})

test('what the agent said after the end, while the app was closed, is fetched', async () => {
  const { agent, reply, relaunch } = await startStreamingReply()
  agent.finish()
  await reply('complete')

  const { lastTurn } = await relaunch(() => agent.say('Later'))

  expect(await until(() => lastTurn().reply.parts[1])).toMatchObject({ text: 'Later' })
})

test('a session has its project by the time that its first prompt is saved', async () => {
  const { mac, send } = await startScriptedChat()
  const project = await until(() => mac.projects.store.getState().projects[0])

  await send('Hello')

  expect(mac.sessions.store.getState().current.projectPath).toBe(project.path)
})

test('a reply that the Mac no longer has stops working', async () => {
  const { agent, relaunch } = await startStreamingReply()

  const { lastTurn } = await relaunch(() => agent.turns.pop())
  await until(() => lastTurn().reply.isSettled)

  expect(lastTurn().reply.failure.reason).toBe('Your Mac no longer has the rest of this reply.')
})

test('there is no offline queue', async () => {
  const { disconnect, send } = await startScriptedChat()

  await disconnect()

  await expect(send('Hello')).rejects.toMatchObject({ code: 'offline' })
})

test('a refused prompt shows the bridge’s reason', async () => {
  const { failed } = await startRefusedPrompt()

  expect(failed.failure).toEqual({ cause: 'unsent', reason: 'Sign in.' })
})

test('Retry sends the same turn when the agent never had it', async () => {
  const { bridge, retry, reply } = await startRefusedPrompt()

  await retry()
  await reply('streaming')

  const [first, second] = bridge.received('agent.send')
  expect(second.turnId).toBe(first.turnId)
})

test('Retry makes a new turn after one that ended in failure', async () => {
  const { agent, retry, reply } = await startStreamingReply()
  agent.send({ kind: 'end', status: 'failed', reason: 'It crashed.' })
  await reply('failed')

  await retry()
  await reply('streaming')

  expect(agent.turns).toHaveLength(2)
})

test('Retry does nothing to a reply that has recovered meanwhile', async () => {
  const { agent, bridge, mac, retry, reply } = await startStreamingReply()
  agent.finish()
  await reply('complete')

  await retry()
  await mac.connection.call('ping', {})

  expect(bridge.received('agent.send')).toHaveLength(1)
})

test('a part that could not be saved is saved by the next write', async () => {
  const { agent, phone, disconnect, relaunch } = await startStreamingReply()
  const errors = captureErrors()
  phone.sqlite.run('PRAGMA query_only = ON')
  agent.send(toolChunk())
  await until(() => errors.length > 0)
  phone.sqlite.run('PRAGMA query_only = OFF')
  await disconnect()

  const { lastTurn } = await relaunch()

  expect(lastTurn().reply).toMatchObject({
    lastSeq: 2,
    parts: [{ kind: 'text' }, { kind: 'tool' }],
  })
})

test('a prompt that the Mac never confirmed is not said to be working', async () => {
  const { mac, bridge, send, disconnect, reply } = await startScriptedChat()
  bridge.handlers['agent.send'] = () => new Promise(() => undefined)
  await send('Hello')

  await disconnect()

  expect((await reply('failed')).failure).toEqual({ cause: 'unconfirmed' })
  expect(Object.values(mac.chat.activityStore.getState().bySession)).toEqual(['unconfirmed'])
})

test('late work still counts as work after a relaunch with the Mac offline', async () => {
  const { app, agent, phone, reply, disconnect } = await startStreamingReply()
  agent.send({ kind: 'lateWork', status: 'working' })
  agent.finish()
  await reply('complete')
  await disconnect()

  await app.close()
  const { chat } = (await startApp(phone)).mac()

  expect(Object.values(chat.activityStore.getState().bySession)).toEqual(['working'])
})

test('an agent is available again after a Retry that works', async () => {
  const { agent, mac, retry } = await startRefusedPrompt()
  agent.agents[0].available = false
  await mac.agents.refresh()
  agent.agents[0].available = true

  await retry()
  await until(() => mac.agents.store.getState().agents[0].available)
  await mac.sessions.startNew()

  expect(mac.sessions.store.getState().current.agentId).toBe('terminalAgent')
})

test('the agent’s id for a chat is saved though its first write fails', async () => {
  const { agent, mac, phone, send, reply } = await startScriptedChat()
  const allowWrites = refuseWrites(phone, 'UPDATE OF remoteSessionId ON sessions')
  await send('Hello')
  await reply('streaming')

  allowWrites()
  agent.finish()

  expect(await until(() => mac.sessions.store.getState().current.remoteSessionId)).toMatch(
    /^remote-/,
  )
})

test('Edit moves an unsent prompt back to the draft', async () => {
  const { mac, lastTurn } = await startRefusedPrompt()
  const { id, sessionId } = lastTurn()

  await mac.chat.editUnsent(id)

  expect(mac.composer.drafts.read(sessionId).text).toBe('Hello')
  expect(lastTurn()).toBeUndefined()
})
