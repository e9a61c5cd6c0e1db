import { setTimeout as sleep } from 'node:timers/promises'

import { createTurnTable } from '@farperch/mobile/src/db/turnTable'

import { captureErrors } from '../support/captureErrors'
import { chatOn } from '../support/chatApp'
import { createTestAgent, script } from '../support/createTestAgent'
import { isRunning } from '../support/isRunning'
import { fc } from '../support/properties'
import { until } from '../support/until'
import { startBridgeProcess } from './bridgeProcess'
import { startFaultyPhone } from './faultyPhone'
import { SEEDS } from './storm'

const MOVE_COUNT = 60
const ACTIONS = ['send', 'send', 'send', 'edit', 'remove', 'sendNow', 'sendNow', 'stop']
const AT_THE_PHONE = ['dropConnection', 'stallConnection', 'failWrites', 'killApp']
const STEERABLE = {
  canSteer: true,
  answers: { '_session/steering': { result: { outcome: 'injected' } } },
}

/** Each message has a number of its own, which an edit keeps. */
const writeMessage = (number) => script({ say: `#${number} as typed` }, { pause: 250 })
const readNumber = (text) => Number(/#(\d+)/.exec(text)[1])
const listRepeats = (numbers) => numbers.filter((number, index) => numbers.indexOf(number) < index)

/** Performs the queue cards' actions, and records which ones the app reported as done. */
function createUser(phone) {
  const [kept, removed] = [new Set(), new Set()]
  const queue = () => phone.mac().chat.queue
  const listCards = () => queue().store.getState().messages
  let sendCount = 0

  const actions = {
    async send() {
      const number = (sendCount += 1)
      await chatOn(phone.mac()).send(writeMessage(number))
      kept.add(number)
    },
    async remove(card) {
      kept.delete(readNumber(card.prompt.text))
      await queue().remove(card)
      removed.add(readNumber(card.prompt.text))
    },
    edit: (card) => queue().edit(card, card.prompt.text.replace('as typed', 'edited')),
    sendNow: (card) => (card.status === 'unsent' ? queue().retry(card) : queue().sendNow(card)),
    stop: () => chatOn(phone.mac()).stop(),
  }

  /** With no card to act on, the user sends another message. */
  function act(action) {
    const card = listCards().findLast(({ status }) => status !== 'sending')
    return Promise.allSettled([actions[card ? action : 'send'](card)])
  }

  /** Sends whatever is left, and returns the user messages that the chat then holds. */
  async function finishAndRead() {
    const { macId, sessions } = phone.mac()
    const turnTable = createTurnTable(await phone.database(), macId)
    await until(async () => {
      await phone.untilConnected()
      const [card] = listCards()
      if (card?.status === 'paused' || card?.status === 'unsent') {
        await Promise.allSettled([actions.sendNow(card)])
      }
      return !card && (await turnTable.listUnsettled()).length === 0
    })

    const turns = await turnTable.listAll(sessions.store.getState().current.id)
    return turns.flatMap(({ prompt, reply }) => [
      { text: prompt.text, isAnswered: reply.status === 'complete' },
      ...reply.parts.flatMap(({ kind, text }) =>
        kind === 'steer' ? { text, isAnswered: true } : [],
      ),
    ])
  }

  return { kept, removed, act, finishAndRead }
}

/** Injects a fault into half of the user's actions, within milliseconds of the tap. */
async function runStorm(seed, quirks, faultNames) {
  captureErrors()
  const agent = createTestAgent(quirks)
  const bridge = await startBridgeProcess({ 'claude-agent-acp': agent.program })
  const phone = await startFaultyPhone(await bridge.invite())
  const user = createUser(phone)

  function killAgent() {
    const pid = agent.received('initialize').at(-1)?.pid
    if (pid && isRunning(pid)) process.kill(pid, 'SIGKILL')
  }

  const faults = { ...phone, killAgent, killBridge: bridge.killAndRestart }
  const move = fc.record({
    action: fc.constantFrom(...ACTIONS),
    fault: fc.oneof(fc.constant(undefined), fc.constantFrom(...faultNames)),
    pauseMs: fc.nat(60),
  })

  for (const { action, fault, pauseMs } of fc.sample(fc.noBias(move), {
    seed,
    numRuns: MOVE_COUNT,
  })) {
    await phone.untilConnected()
    const acted = user.act(action)
    // A killed app tells the user nothing, so it is killed only after it has answered.
    await (fault === 'killApp' ? acted : sleep(pauseMs % 4))
    await Promise.all([acted, faults[fault]?.(), sleep(pauseMs)])
  }

  const shown = await user.finishAndRead()
  const given = ['session/prompt', '_session/steering']
    .flatMap(agent.received)
    .map(({ params }) => params.prompt[0].text)
  const shownNumbers = shown.map(({ text }) => readNumber(text))

  return {
    lost: [...user.kept].filter((number) => !shownNumbers.includes(number)),
    shownTwice: listRepeats(shownNumbers),
    runTwice: listRepeats(given.map(readNumber)),
    runThoughRemoved: given.map(readNumber).filter((number) => user.removed.has(number)),
    runButNotShown: given.filter((text) => !shown.some((message) => message.text === text)),
    answeredButNotRun: shown.filter(({ text, isAnswered }) => isAnswered && !given.includes(text)),
  }
}

describe.each(SEEDS)('with seed %i', (seed) => {
  test.each([
    ['steers, with faults at the phone', STEERABLE, AT_THE_PHONE],
    ['does not steer, and dies with its bridge', {}, [...AT_THE_PHONE, 'killAgent', 'killBridge']],
  ])('the queue stays consistent with an agent that %s', async (_name, quirks, faultNames) => {
    expect(await runStorm(seed, quirks, faultNames)).toEqual({
      lost: [],
      shownTwice: [],
      runTwice: [],
      runThoughRemoved: [],
      runButNotShown: [],
      answeredButNotRun: [],
    })
  })
})
