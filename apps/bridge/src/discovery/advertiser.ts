import { isDeepStrictEqual } from 'node:util'

import { createWorkQueue, PROTOCOL_VERSION } from '@farperch/protocol'

import type { Advertised, Advertisement, Network, OwnAddress } from './network'

/** A DNS label holds 63 bytes, and a name conflict appends " (2)". */
const MAX_INSTANCE_NAME_BYTES = 56
/** A TXT entry holds 255 bytes, with its key. */
const MAX_TXT_NAME_BYTES = 240
const ID_CHARACTERS_IN_HOSTNAME = 8
/** A dot would end the DNS label, and ciao reads parentheses as its own numbering. */
const UNSAFE_IN_INSTANCE_NAME = /[.()]/g

export interface AdvertisedMac {
  bridgeId: string
  name: string
  port: number
}

type Service = Omit<Advertisement, 'addresses'>

function takeBytes(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes))
  return text.slice(0, read)
}

export function describeService({ bridgeId, name, port }: AdvertisedMac): Service {
  return {
    instanceName: takeBytes(name.replace(UNSAFE_IN_INSTANCE_NAME, '-'), MAX_INSTANCE_NAME_BYTES),
    // Not the Mac's own host name: macOS would see a conflict and rename itself.
    hostname: `farperch-${bridgeId.slice(0, ID_CHARACTERS_IN_HOSTNAME)}`,
    port,
    txt: { id: bridgeId, name: takeBytes(name, MAX_TXT_NAME_BYTES), v: String(PROTOCOL_VERSION) },
  }
}

/** Polled, because Node has no event for a network change or a wake from sleep. */
const CHECK_INTERVAL_MS = 1000
/** A longer gap between two checks means that the Mac was asleep. */
const SLEEP_GAP_MS = 10_000
const RETRY_DELAY_MS = 30_000
/**
 * An mDNS goodbye cannot be sent from a lost address, and some browsers cache that address until
 * they get one. So after an address change, the service is withdrawn and announced again.
 */
const REPEAT_AFTER_MOVE_MS = 1500

const BLOCKED =
  'macOS is keeping the bridge off the local network, so phones won’t find this Mac by themselves. Allow your terminal app in System Settings › Privacy & Security › Local Network.'
const UNBLOCKED = 'The local network is allowed now, so phones find this Mac by themselves.'

interface Dependencies {
  service: Service
  advertise: Network['advertise']
  isBlocked: Network['isBlocked']
  listAddresses: () => OwnAddress[]
  log: (line: string) => void
}

/** Keeps the service advertised at the Mac's current addresses, until it is stopped. */
export function startAdvertiser({
  service,
  advertise,
  isBlocked,
  listAddresses,
  log,
}: Dependencies) {
  const moves = createWorkQueue()
  let advertised: Advertised | undefined
  let knownAddresses = listAddresses()
  let checkedAt = Date.now()
  let repeatAt = Infinity
  let wasBlocked = false

  function logFailure(error: unknown): void {
    repeatAt = Date.now() + RETRY_DELAY_MS
    log(`Couldn’t advertise this Mac (${String(error)}). Phones can still scan its code.`)
  }

  async function advertiseAt(addresses: OwnAddress[]): Promise<void> {
    // A failed withdrawal must not block advertising the new address.
    await advertised?.withdraw().catch(() => undefined)
    advertised = undefined
    if (!addresses[0]) return

    advertised = advertise({ ...service, addresses })
    advertised.announced.catch(logFailure)
    await checkPermission(addresses[0])
  }

  async function checkPermission(address: OwnAddress): Promise<void> {
    const isBlockedNow = await isBlocked(address)
    if (isBlockedNow !== wasBlocked) log(isBlockedNow ? BLOCKED : UNBLOCKED)
    if (isBlockedNow) repeatAt = Date.now() + RETRY_DELAY_MS
    wasBlocked = isBlockedNow
  }

  function moveTo(addresses: OwnAddress[]): Promise<void> {
    return moves.add(() => advertiseAt(addresses)).catch(logFailure)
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
  return { stop, isBlocked: () => moves.whenSettled().then(() => wasBlocked) }
}
