import type { Service } from './describeService'
import type { Advertised, Network, OwnAddress } from './network'

/** Node has no event for a change of network, nor for waking. */
const CHECK_INTERVAL_MS = 1000
/** A longer gap between two checks means that the Mac was asleep. */
const SLEEP_GAP_MS = 10_000
const RETRY_DELAY_MS = 30_000

interface Dependencies {
  service: Service
  advertise: Network['advertise']
  listAddresses: () => OwnAddress[]
  say: (line: string) => void
}

/** Keeps the service advertised at the Mac's current addresses, until it is stopped. */
export function startAdvertiser({ service, advertise, listAddresses, say }: Dependencies) {
  let advertised: Advertised | undefined
  let knownAddresses = ''
  let checkedAt = Date.now()
  let retryAt = Infinity
  let lastChange = Promise.resolve()

  function sayFailure(error: unknown): void {
    retryAt = Date.now() + RETRY_DELAY_MS
    say(`Couldn’t advertise this Mac (${String(error)}). Phones can still scan its code.`)
  }

  async function advertiseAt(addresses: OwnAddress[]): Promise<void> {
    // The goodbye cannot be sent on a network that has gone.
    await advertised?.withdraw().catch(() => undefined)
    advertised = undefined
    if (addresses.length === 0) return

    advertised = advertise({ ...service, addresses })
    advertised.announced.catch(sayFailure)
  }

  function moveTo(addresses: OwnAddress[]): Promise<void> {
    lastChange = lastChange.then(() => advertiseAt(addresses)).catch(sayFailure)
    return lastChange
  }

  function check(): void {
    const now = Date.now()
    const addresses = listAddresses()
    const hasMoved = JSON.stringify(addresses) !== knownAddresses
    const hasSlept = now - checkedAt > SLEEP_GAP_MS

    checkedAt = now
    if (!hasMoved && !hasSlept && now < retryAt) return

    knownAddresses = JSON.stringify(addresses)
    retryAt = Infinity
    void moveTo(addresses)
  }

  const timer = setInterval(check, CHECK_INTERVAL_MS).unref()

  function stop(): Promise<void> {
    clearInterval(timer)
    return moveTo([])
  }

  check()
  return { stop }
}
