import { ipAddressSchema, portSchema, serviceTxtSchema } from '@farperch/protocol'
import * as v from 'valibot'

import type { Device } from '../../device/device'
import type { ServiceRecord } from '../../device/serviceBrowser'
import type { Address } from '../../device/sockets'
import type { NearbyMac, NearbyStore } from '../../stores/nearbyStore'
import { dedupeAddresses } from '../connection/addresses'

/** Each address that does not answer costs a dial of three seconds. */
const MAX_ADDRESSES_PER_MAC = 4
/** Unspecified, multicast and broadcast addresses, and link-local IPv6, which needs an interface. */
const CANNOT_BE_DIALLED = /^(0\.|22[4-9]\.|2[3-5]\d\.|::$|ff|fe80:)/i

const recordSchema = v.object({
  addresses: v.array(v.string()),
  port: portSchema,
  txt: serviceTxtSchema,
})

const canBeDialled = (host: string) => v.is(ipAddressSchema, host) && !CANNOT_BE_DIALLED.test(host)
const ipv4First = (one: string, other: string) =>
  Number(one.includes(':')) - Number(other.includes(':'))

/** Returns undefined for a record with a missing or invalid field. */
export function readRecord(record: unknown): NearbyMac | undefined {
  const parsed = v.safeParse(recordSchema, record)
  if (!parsed.success) return undefined

  const { addresses, port, txt } = parsed.output
  const [first, ...others] = addresses
    .filter(canBeDialled)
    .sort(ipv4First)
    .slice(0, MAX_ADDRESSES_PER_MAC)
    .map((host) => ({ host, port }))
  return (
    first && { bridgeId: txt.id, name: txt.name, version: txt.v, addresses: [first, ...others] }
  )
}

function merge(newer: NearbyMac, older?: NearbyMac): NearbyMac {
  const all = dedupeAddresses([...newer.addresses, ...(older?.addresses ?? [])])
  return { ...newer, addresses: [newer.addresses[0], ...all.slice(1, MAX_ADDRESSES_PER_MAC)] }
}

/** Merges the records (oldest first) into one entry per Mac, in a stable order. */
function listOnePerMac(records: Iterable<NearbyMac>): NearbyMac[] {
  const macs = new Map<string, NearbyMac>()
  for (const record of records) {
    macs.set(record.bridgeId, merge(record, macs.get(record.bridgeId)))
  }

  return [...macs.values()].sort(
    (one, other) =>
      one.name.localeCompare(other.name) || one.bridgeId.localeCompare(other.bridgeId),
  )
}

const MAX_RECORDS = 100
const RESTART_DELAY_MS = 5000

interface Dependencies {
  device: Pick<Device, 'serviceBrowser' | 'lifecycle'>
  nearbyStore: NearbyStore
}

export type MacDiscovery = ReturnType<typeof createMacDiscovery>

/** Runs one search for Macs, while something needs it and the app is in the foreground. */
export function createMacDiscovery({
  device: { serviceBrowser, lifecycle },
  nearbyStore,
}: Dependencies) {
  const records = new Map<string, NearbyMac>()
  let watcherCount = 0
  let stopBrowsing: (() => void) | undefined
  let restartTimer: ReturnType<typeof setTimeout> | undefined

  function onFound(record: ServiceRecord): void {
    const mac = readRecord(record)
    records.delete(record.name)
    if (mac && records.size < MAX_RECORDS) records.set(record.name, mac)
    nearbyStore.setState({ macs: listOnePerMac(records.values()), isDenied: false })
  }

  function onLost(name: string): void {
    if (records.delete(name)) nearbyStore.setState({ macs: listOnePerMac(records.values()) })
  }

  function onDenied(): void {
    nearbyStore.setState({ isDenied: true })
  }

  function onFailed(): void {
    restartTimer ??= setTimeout(restart, RESTART_DELAY_MS)
  }

  function stop(): void {
    stopBrowsing?.()
    stopBrowsing = undefined
    clearTimeout(restartTimer)
    restartTimer = undefined
    records.clear()
    nearbyStore.setState(nearbyStore.getInitialState())
  }

  function restart(): void {
    stop()
    if (watcherCount > 0 && lifecycle.isInForeground()) {
      stopBrowsing = serviceBrowser.browse({ onFound, onLost, onDenied, onFailed })
    }
  }

  /** Keeps discovery running until the returned function is called. */
  function watch(): () => void {
    watcherCount += 1
    if (watcherCount === 1) restart()

    return () => {
      watcherCount -= 1
      if (watcherCount === 0) stop()
    }
  }

  function addressesOf(bridgeId: string): Address[] {
    return nearbyStore.getState().macs.find((mac) => mac.bridgeId === bridgeId)?.addresses ?? []
  }

  // Restarting also picks up a permission that was granted while the app was in the background.
  const stopWatchingLifecycle = lifecycle.onChange(restart)

  function close(): void {
    stopWatchingLifecycle()
    stop()
  }

  return { store: nearbyStore, watch, restart, addressesOf, close }
}
