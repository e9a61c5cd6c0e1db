import { setTimeout as sleep } from 'node:timers/promises'

import { captureErrors } from '../support/captureErrors'
import { isRunning } from '../support/isRunning'
import { fc } from '../support/properties'
import { until } from '../support/until'
import { RESULT_COUNT, RUN_COUNT, SEEDS, startStorm, WHOLE_TEXT } from './storm'

const AT_THE_PHONE = [
  'dropConnection',
  'stallConnection',
  'slowConnection',
  'failWrites',
  'killApp',
]

/** Injects each fault once, in an order and at times that the seed decides. */
async function weather(seed, listFaults) {
  captureErrors()
  const storm = await startStorm()
  const faults = listFaults(storm)
  const [shuffled] = fc.sample(fc.shuffledSubarray(faults, { minLength: faults.length }), {
    seed,
    numRuns: 1,
  })
  const pausesMs = fc.sample(fc.noBias(fc.nat(120)), { seed, numRuns: faults.length })

  for (const [index, strike] of shuffled.entries()) {
    await sleep(pausesMs[index])
    await strike()
  }
  return { ...storm, results: await storm.readWhenSettled() }
}

const phoneFaults = ({ phones }) =>
  AT_THE_PHONE.map((fault) => () => Promise.all(phones.map((phone) => phone[fault]())))
const everyFault = (storm) => [...phoneFaults(storm), storm.killAgent, storm.bridge.killAndRestart]

describe.each(SEEDS)('with seed %i', (seed) => {
  test('faults at the phone and on the connection lose no queued message and no line', async () => {
    const { results } = await weather(seed, phoneFaults)

    expect(results).toEqual(
      Array(RESULT_COUNT).fill({ isInOrder: true, isWhole: true, text: WHOLE_TEXT }),
    )
  })

  test('when the agent and the bridge die too, each result is whole or has failed part-way', async () => {
    const { results } = await weather(seed, everyFault)

    const isTrue = ({ isInOrder, isWhole, text }) =>
      isInOrder && (isWhole ? text === WHOLE_TEXT : WHOLE_TEXT.startsWith(text))
    expect(results.filter(isTrue)).toHaveLength(RESULT_COUNT)
  })

  test('no build or script runs twice', async () => {
    const { runPids } = await weather(seed, everyFault)

    expect(runPids()).toHaveLength(RUN_COUNT)
  })

  test('no prompt runs twice', async () => {
    const { promptsRun } = await weather(seed, everyFault)

    expect(promptsRun()).toEqual([...new Set(promptsRun())])
  })
})

test('a bridge killed in full flow leaves no agent, build or script behind', async () => {
  const { bridge, childPids } = await startStorm()

  await bridge.kill()

  await expect(until(() => !childPids().some(isRunning))).resolves.toBe(true)
})
