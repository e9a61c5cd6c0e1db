import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { isBuildActive } from '@farperch/protocol'

import { captureErrors } from '../support/captureErrors'
import { isRunning } from '../support/isRunning'
import { fc } from '../support/properties'
import { until } from '../support/until'
import { startBridgeProcess } from './bridgeProcess'
import { startFaultyPhone } from './faultyPhone'
import { SEEDS } from './storm'

// storm.test.ts injects faults while scripts print. These tests do so at a start or a Stop.

/** Roughly a start's duration, so that faults occur before, during and after it. */
const MAX_PAUSE_MS = 8
/** The script runs longer than a test's timeout, so no test passes by waiting it out. */
const SERVER = 'exec sleep 200'

async function startScripting() {
  captureErrors()
  const bridge = await startBridgeProcess({})
  const phone = await startFaultyPhone(await bridge.invite())
  const pidFileOf = (name) => join(bridge.root, `${name}.pid`)
  const listRuns = () => phone.mac().builds.store.getState().runs

  const start = (name, command) =>
    phone.mac().builds.start({
      action: 'script',
      projectPath: bridge.root,
      command: `sh -c 'echo $$ >> ${name}.pid; ${command}'`,
    })
  const readPids = (name) =>
    existsSync(pidFileOf(name)) ? (readFileSync(pidFileOf(name), 'utf8').match(/\d+/g) ?? []) : []

  async function untilIdle() {
    await phone.untilConnected()
    await until(() => !listRuns().some(isBuildActive))
  }

  const faults = [phone.dropConnection, phone.killApp, bridge.killAndRestart, phone.failWrites]
  return { bridge, phone, faults, listRuns, start, readPids, untilIdle }
}

describe.each(SEEDS)('with seed %i', (seed) => {
  const pausesMs = fc.sample(fc.noBias(fc.nat(MAX_PAUSE_MS)), { seed, numRuns: 4 })

  test('a script whose start meets a fault runs at most once, and succeeds only if it ran', async () => {
    const { faults, listRuns, start, readPids, untilIdle } = await startScripting()

    for (const [index, strike] of faults.entries()) {
      await Promise.allSettled([start(index, 'true'), sleep(pausesMs[index]).then(strike)])
      await untilIdle()

      const run = listRuns().find(({ request }) => request.command.includes(`${index}.pid`))
      expect(run?.status === 'succeeded' ? [1] : [0, 1]).toContain(readPids(index).length)
    }
  })

  test('a script whose Stop meets a fault still ends, and frees its slot', async () => {
    const { phone, faults, start, readPids, untilIdle } = await startScripting()

    for (const [index, strike] of faults.entries()) {
      const runId = await start(index, SERVER)
      const pid = Number(await until(() => readPids(index)[0]))

      await Promise.allSettled([
        phone.mac().builds.stop(runId),
        sleep(pausesMs[index]).then(strike),
      ])
      await untilIdle()
      await until(() => !isRunning(pid))
    }

    expect(await phone.mac().builds.scripts.fetchRunning()).toEqual([])
  })
})

test('a Stop that is tapped as the connection drops arrives on the next connection', async () => {
  const { phone, listRuns, start, untilIdle } = await startScripting()
  const runId = await start('server', SERVER)

  phone.dropConnection()
  await phone.mac().builds.stop(runId)
  await untilIdle()

  expect(listRuns()).toMatchObject([{ status: 'stopped' }])
})

test('a start that is lost with the connection fails, and never runs later', async () => {
  const { phone, listRuns, start, readPids, untilIdle } = await startScripting()

  phone.dropConnection()
  await start('lost', 'true')
  await untilIdle()

  expect([listRuns()[0].status, readPids('lost')]).toEqual(['failed', []])
})

test('a silent script ends with a bridge that is killed', async () => {
  const { bridge, start, readPids } = await startScripting()
  await start('server', SERVER)
  const pid = Number(await until(() => readPids('server')[0]))

  await bridge.kill()

  expect(await until(() => !isRunning(pid))).toBe(true)
})
