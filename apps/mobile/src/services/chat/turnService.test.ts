import { FarperchError } from '@farperch/protocol'

import { captureErrors } from '../../../../../test/support/captureErrors'
import { chatOn } from '../../../../../test/support/chatApp'
import { approvalChunk, toolChunk } from '../../../../../test/support/replies'
import { startApp, startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

async function startChat() {
  const started = await startPairedApp()
  const { app, mac, phone, bridge } = started

  function loseLink() {
    phone.conditions.setState({ isWifiOff: true })
    bridge.drop()
    return until(() => !mac.connection.isConnected())
  }

  function regainLink() {
    phone.conditions.setState({ isWifiOff: false })
    mac.connection.tryNow()
  }

  async function relaunch(meanwhile?) {
    await app.close()
    meanwhile?.()
    return chatOn((await startApp(phone)).mac())
  }

  return { ...started, ...chatOn(mac), agent: bridge.agent, loseLink, regainLink, relaunch }
}

async function startStreamingReply() {
  const chat = await startChat()
  await chat.send('Hello')
  await chat.reply('streaming')
  chat.agent.say('One ')
  await until(() => chat.lastTurn().reply.lastSeq === 1)
  return chat
}

async function startRefusedPrompt() {
  const chat = await startChat()
  const accept = chat.bridge.handlers['agent.send']
  chat.bridge.handlers['agent.send'] = jest
    .fn(accept)
    .mockRejectedValueOnce(new FarperchError('unavailable', 'Sign in.'))
  await chat.send('Hello')
  return { ...chat, failed: await chat.reply('failed') }
}

test('a dropped link fails the reply', async () => {
  const { loseLink, reply } = await startStreamingReply()

  await loseLink()

  expect((await reply('failed')).failure).toEqual({ cause: 'link' })
})

test('the reply heals by itself once the link is back', async () => {
  const { agent, loseLink, regainLink, reply } = await startStreamingReply()
  await loseLink()
  agent.say('two')
  agent.finish()

  regainLink()

  expect((await reply('complete')).parts).toMatchObject([{ text: 'One two' }])
})

test('a reply that finished while the app was closed heals at launch', async () => {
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

test('a Stop tapped on a dead link arrives, even after a relaunch', async () => {
  const { bridge, agent, loseLink, stop, phone, relaunch } = await startStreamingReply()
  await loseLink()
  await stop()

  await relaunch(() => phone.conditions.setState({ isWifiOff: false }))

  expect(await until(() => bridge.received('agent.stop')[0])).toEqual({
    turnId: agent.turns[0].turnId,
  })
})

test('an approval that was asked for before a Stop arrived raises no alert', async () => {
  const { agent, mac, lastTurn, loseLink, regainLink, stop } = await startStreamingReply()
  await loseLink()
  await stop()
  agent.send(approvalChunk())

  regainLink()
  await until(() => lastTurn().reply.isSettled)

  expect(mac.chat.activityStore.getState().alert).toBeUndefined()
})

test('Stop frees a session whose agent asked for something after the end', async () => {
  const { agent, mac, lastTurn, loseLink, stop } = await startStreamingReply()
  const activity = () => mac.chat.activityStore.getState().bySession[lastTurn().sessionId]
  agent.finish()
  agent.send(approvalChunk())
  await until(() => activity() === 'waiting')
  await loseLink()

  await stop()
  await until(() => !activity())

  expect(lastTurn().reply.parts.at(-1)).toMatchObject({ outcome: 'withdrawn' })
})

test('a session has its project by the time that its first prompt is saved', async () => {
  const { mac, send } = await startChat()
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
  const { loseLink, send } = await startChat()

  await loseLink()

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

test('Retry does nothing to a reply that has healed meanwhile', async () => {
  const { agent, bridge, mac, retry, reply } = await startStreamingReply()
  agent.finish()
  await reply('complete')

  await retry()
  await mac.connection.call('ping', {})

  expect(bridge.received('agent.send')).toHaveLength(1)
})

test('a part that could not be saved is saved by the next write', async () => {
  const { agent, phone, loseLink, relaunch } = await startStreamingReply()
  const errors = captureErrors()
  phone.sqlite.run('PRAGMA query_only = ON')
  agent.send(toolChunk())
  await until(() => errors.length > 0)
  phone.sqlite.run('PRAGMA query_only = OFF')
  await loseLink()

  const { lastTurn } = await relaunch()

  expect(lastTurn().reply).toMatchObject({
    lastSeq: 2,
    parts: [{ kind: 'text' }, { kind: 'tool' }],
  })
})
