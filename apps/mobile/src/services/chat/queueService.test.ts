import { randomUUID } from 'node:crypto'

import { FarperchError } from '@farperch/protocol'

import { ASK_TO_RUN, createGate } from '../../../../../test/support/agentSteps'
import { script } from '../../../../../test/support/createTestAgent'
import { startRealChat } from '../../../../../test/support/realChatApp'
import { startStreamingReply } from '../../../../../test/support/scriptedChat'
import { until } from '../../../../../test/support/until'

async function queueBehindTurn(texts, { step = undefined, ...quirks } = {}) {
  const app = await startRealChat(quirks)
  const gate = createGate()
  const queued = () => app.mac().chat.queue.store.getState().messages
  const turns = () => app.mac().chat.transcriptStore.getState().turns
  const untilAll = (status) => until(() => queued().every((message) => message.status === status))

  await app.chat().send(script({ say: 'Working' }, step ?? gate.step))
  for (const text of texts) await app.chat().send(text)
  await untilAll('waiting')
  await until(() => turns()[0].reply.parts[0])

  return {
    ...app,
    queue: app.mac().chat.queue,
    queued,
    turns,
    untilAll,
    finishTurn: gate.open,
    /** What the agent said in each turn after the first, once there are that many. */
    async laterReplies(count) {
      await until(() => turns()[count] && turns().every(({ reply }) => reply.isSettled))
      return turns()
        .slice(1)
        .map(({ reply }) => reply.parts[0].text)
    },
  }
}

test('turns that the queue ran while the app was closed show in order', async () => {
  const { agent, finishTurn, relaunch, laterReplies, queued } = await queueBehindTurn([
    'One',
    'Two',
  ])

  await relaunch(() => {
    finishTurn()
    return until(() => agent.received('session/prompt').length === 3)
  })

  expect(await laterReplies(2)).toEqual(['You said: One', 'You said: Two'])
  expect(queued()).toEqual([])
})

test('a message can be edited and another removed', async () => {
  const { queue, queued, finishTurn, laterReplies } = await queueBehindTurn(['One', 'Two'])
  const [first, second] = queued()

  await queue.remove(first)
  await queue.edit(second, 'Edited')
  finishTurn()

  expect(await laterReplies(1)).toEqual(['You said: Edited'])
  expect(queued()).toEqual([])
})

test('an edit that comes too late goes to the draft', async () => {
  const { mac, queue, queued, finishTurn, laterReplies } = await queueBehindTurn(['One'])
  const [message] = queued()
  finishTurn()
  await laterReplies(1)

  await queue.edit(message, 'Edited')

  expect(mac().composer.drafts.read(message.sessionId).text).toBe('Edited')
})

test('Stop pauses a message until it is sent', async () => {
  const { chat, queue, queued, untilAll, laterReplies } = await queueBehindTurn(['One'], {
    step: { waitForCancel: true },
  })
  await chat().stop()
  await untilAll('paused')

  await queue.sendNow(queued()[0])

  expect(await laterReplies(1)).toEqual(['You said: One'])
})

test('a message that is sent now shows where it joined the turn', async () => {
  const { chat, queue, queued } = await queueBehindTurn(['One'], {
    canSteer: true,
    step: { waitForSteer: true },
  })

  await queue.sendNow(queued()[0])

  expect((await chat().reply('complete')).parts).toMatchObject([
    { text: 'Working' },
    { kind: 'steer', text: 'One' },
    { text: 'Steered: One' },
  ])
  expect(queued()).toEqual([])
})

test('a message that the Mac has lost stays on the phone as not sent', async () => {
  const { mac, queued, relaunch, untilAll } = await queueBehindTurn(['One'])
  await mac().connection.call('agent.forget', { sessionId: queued()[0].sessionId })

  await relaunch()
  await untilAll('unsent')

  expect(queued()).toMatchObject([{ prompt: { text: 'One' } }])
})

test('a message does not run ahead of a prompt that failed to start', async () => {
  const error = { code: -32603, message: 'No model.' }
  const { mac, chat } = await startRealChat({ answers: { 'session/new': { error } } })

  await chat().send('First')
  await chat().send('Second')
  await chat().reply('failed')

  const { store } = mac().chat.queue
  await until(() => store.getState().messages[0].status !== 'sending')
  expect(store.getState().messages).toMatchObject([{ status: 'unsent' }])
})

test('a message does not run ahead of one whose image failed to upload', async () => {
  const { mac, phone, chat, queued } = await queueBehindTurn([])
  let failUpload
  phone.device.files.readAsBase64 = () => new Promise((_resolve, reject) => (failUpload = reject))
  const images = [{ id: randomUUID(), path: 'image.jpg', width: 1, height: 1, bytes: 1 }]
  const { current } = mac().sessions.store.getState()
  await mac().chat.turns.send(current, { text: 'Look', images, filePaths: [] })
  await chat().send('Then fix it')
  await until(() => failUpload)

  failUpload(new FarperchError('not_found', 'The image has gone.'))
  await until(() => queued().every(({ status }) => status !== 'sending'))

  expect(queued().map(({ status }) => status)).toEqual(['unsent', 'unsent'])
})

test('Stop on a dead connection does not call a message unsent that the Mac may have', async () => {
  const { mac, bridge, send, stop, disconnect } = await startStreamingReply()
  bridge.handlers['agent.send'] = () => new Promise(() => undefined)
  await send('Next')
  await until(() => bridge.received('agent.send')[1])
  await disconnect()

  await stop()

  expect(mac.chat.queue.store.getState().messages).toMatchObject([{ status: 'sending' }])
})

test('a request made after the end, out of sight with the app closed, is announced at launch', async () => {
  const { mac, chat, relaunch } = await startRealChat()
  const gate = createGate()
  await chat().send(script({ afterwards: [gate.step, ASK_TO_RUN] }))
  await chat().reply('complete')
  const { sessionId } = chat().lastTurn()
  await mac().sessions.startNew()

  await relaunch(gate.open)

  expect(await until(() => mac().chat.activityStore.getState().alerts[0])).toEqual({
    sessionId,
    kind: 'waiting',
  })
})
