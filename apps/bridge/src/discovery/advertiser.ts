import { isDeepStrictEqual } from 'node:util'

import { createWorkQueue } from '@farperch/protocol'

import type { Service } from './describeService'
import type { Advertised, Network, OwnAddress } from './network'

/** Node has no event for a change of network, nor for waking. */
const CHECK_INTERVAL_MS = 1000
/** A longer gap between two checks means that the Mac was asleep. */
const SLEEP_GAP_MS = 10_000
const RETRY_DELAY_MS = 30_000
/**
 * No goodbye can be sent from an address that has gone, and some browsers keep the old address
 * until they hear one. So after a move, the service leaves and comes back once more.
 */
const REPEAT_AFTER_MOVE_MS = 1500

interface Dependencies {
  service: Service
  advertise: Network['advertise']
  listAddresses: () => OwnAddress[]
  say: (line: string) => void
}

/** Keeps the service advertised at the Mac's current addresses, until it is stopped. */
export function startAdvertiser({ service, advertise, listAddresses, say }: Dependencies) {
  const moves = createWorkQueue()
  let advertised: Advertised | undefined
  let knownAddresses = listAddresses()
  let checkedAt = Date.now()
  let repeatAt = Infinity

  function sayFailure(error: unknown): void {
    repeatAt = Date.now() + RETRY_DELAY_MS
    say(`Couldn’t advertise this Mac (${String(error)}). Phones can still scan its code.`)
  }

  async function advertiseAt(addresses: OwnAddress[]): Promise<void> {
    // A goodbye that fails must not hold up the new address.
    await advertised?.withdraw().catch(() => undefined)
    advertised = undefined
    if (addresses.length === 0) return

    advertised = advertise({ ...service, addresses })
    advertised.announced.catch(sayFailure)
  }

  function moveTo(addresses: OwnAddress[]): Promise<void> {
    return moves.add(() => advertiseAt(addresses)).catch(sayFailure)
  }

  function check(): void {
    const now = Date.now()
    const addresses = listAddresses()
    const hasMoved = !isDeepStrictEqual(addresses, knownAddresses)
    const hasSlept = now - checkedAt > SLEEP_GAP_MS

    checkedAt = now
    if (!hasMoved && !hasSlept && now < repeatAt) return

    knownAddresses = addresses
    repeatAt = hasMoved ? now + REPEAT_AFTER_MOVE_MS : Infinity
    void moveTo(addresses)
  }

  const timer = setInterval(check, CHECK_INTERVAL_MS).unref()

  function stop(): Promise<void> {
    clearInterval(timer)
    return moveTo([])
  }

  void moveTo(knownAddresses)
  return { stop }
}
