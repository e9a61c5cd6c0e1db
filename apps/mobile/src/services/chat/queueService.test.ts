import { ASK_TO_RUN, createGate } from '../../../../../test/support/agentSteps'
import { script } from '../../../../../test/support/createTestAgent'
import { startRealChat } from '../../../../../test/support/realChatApp'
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

  expect(mac().chat.queue.store.getState().messages).toMatchObject([{ status: 'unsent' }])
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
    news: 'waiting',
  })
})
