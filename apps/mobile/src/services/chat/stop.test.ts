import { approvalChunk } from '../../../../../test/support/replies'
import { startScriptedChat, startStreamingReply } from '../../../../../test/support/scriptedChat'
import { until } from '../../../../../test/support/until'
import { listClosingBlocks } from './transcript/closingBlocks'

test('a Stop tapped on a dead connection arrives, even after a relaunch', async () => {
  const { bridge, agent, disconnect, stop, phone, relaunch } = await startStreamingReply()
  await disconnect()
  await stop()

  await relaunch(() => phone.conditions.setState({ isWifiOff: false }))

  expect(await until(() => bridge.received('agent.stop')[0])).toEqual({
    turnId: agent.turns[0].turnId,
  })
})

test('an approval that was asked for before a Stop arrived raises no alert', async () => {
  const { agent, mac, lastTurn, disconnect, reconnect, stop } = await startStreamingReply()
  await disconnect()
  await stop()
  agent.send(approvalChunk())

  reconnect()
  await until(() => lastTurn().reply.isSettled)

  expect(mac.chat.activityStore.getState().alerts).toEqual([])
})

test('Stop frees a session whose agent asked for something after the end', async () => {
  const { agent, mac, lastTurn, disconnect, stop } = await startStreamingReply()
  const activity = () => mac.chat.activityStore.getState().bySession[lastTurn().sessionId]
  agent.finish()
  agent.send({ kind: 'lateWork', status: 'working' })
  agent.send(approvalChunk())
  await until(() => activity() === 'waiting')
  await disconnect()

  await stop()
  await until(() => !activity())

  expect(lastTurn().reply.parts.at(-1)).toMatchObject({ outcome: 'withdrawn' })
})

test('a Stop on a dead connection shows as waiting, not as stopped', async () => {
  const { lastTurn, disconnect, stop, reply } = await startStreamingReply()
  await disconnect()

  await stop()
  await reply('stopped')

  expect(listClosingBlocks(lastTurn(), true)).toEqual([{ kind: 'stopping' }])
})

test('a Stop that arrives after the end says that it came too late', async () => {
  const { agent, disconnect, reconnect, stop, reply, bridge } = await startStreamingReply()
  bridge.handlers['agent.stop'] = () => ({})
  await disconnect()
  await stop()
  agent.finish()

  reconnect()

  expect((await reply('complete')).parts.at(-1).text).toMatch(/Stop came too late/)
})

test('a Stop before the prompt goes out ends the turn', async () => {
  const { agent, phone, mac, stop, lastTurn } = await startScriptedChat()
  phone.device.files.readAsBase64 = () => stop().then(() => '')
  const images = [{ id: 'image', path: 'image.jpg', width: 1, height: 1, bytes: 1 }]

  await mac.chat.turns.send(mac.sessions.store.getState().current, {
    text: '',
    images,
    filePaths: [],
  })
  await until(() => lastTurn().reply.isSettled)

  expect(lastTurn().reply.status).toBe('stopped')
  expect(agent.turns).toEqual([])
})
