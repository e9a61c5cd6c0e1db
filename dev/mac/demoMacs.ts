import { rm } from 'node:fs/promises'
import { join } from 'node:path'

import { createWorkQueue, FarperchError, hasCode } from '@farperch/protocol'
import getPort, { portNumbers } from 'get-port'

import { startDemoMac } from './demoMac'

const MAC_NAMES = ['Studio Mac', 'Travel MacBook']
/** Differs from the real bridge's port, so that both can run at once. */
const FIRST_PORT = 7431

/** The bridge's own advice is about --data-dir, which the demo does not take. */
function explainFailedStart(error: unknown): never {
  if (!hasCode(error, 'busy')) throw error
  throw new FarperchError(
    'busy',
    '`npm run dev` is already running here. Use that one, or stop it.',
  )
}

export type DemoMacs = Awaited<ReturnType<typeof startDemoMacs>>

export async function startDemoMacs(folder: string, firstPort = FIRST_PORT) {
  const places: { name: string; port: number }[] = []
  for (const name of MAC_NAMES) {
    places.push({
      name,
      port: await getPort({ host: '127.0.0.1', port: portNumbers(firstPort, firstPort + 99) }),
    })
  }

  const startAll = () =>
    Promise.all(places.map(({ name, port }) => startDemoMac(join(folder, name), name, port)))
  // Restarts and stops run one at a time, since they share folders and ports.
  const startsAndStops = createWorkQueue()
  let macs = await startAll().catch(explainFailedStart)

  async function close(): Promise<void> {
    await Promise.all(macs.map(({ bridge }) => bridge.close()))
  }

  /** Forgets every phone, chat and edit. */
  async function startOver(): Promise<void> {
    await close()
    for (const name of MAC_NAMES) {
      await rm(join(folder, name), { recursive: true, force: true, maxRetries: 3 })
    }
    macs = await startAll()
  }

  return {
    list: () => macs,
    startOver: () => startsAndStops.add(startOver),
    close: () => startsAndStops.add(close),
  }
}
