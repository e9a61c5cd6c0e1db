import { ipAddressSchema, portSchema, serviceTxtSchema } from '@farperch/protocol'
import * as v from 'valibot'

import type { NearbyMac } from '../../stores/nearbyStore'
import { withoutRepeats } from '../connection/addresses'

/** Each address that does not answer costs a dial of three seconds. */
const MAX_ADDRESSES_OF_A_MAC = 4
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

/** Gives nothing for a record with a missing or odd field. */
export function readRecord(record: unknown): NearbyMac | undefined {
  const parsed = v.safeParse(recordSchema, record)
  if (!parsed.success) return undefined

  const { addresses, port, txt } = parsed.output
  const [first, ...others] = addresses
    .filter(canBeDialled)
    .sort(ipv4First)
    .slice(0, MAX_ADDRESSES_OF_A_MAC)
    .map((host) => ({ host, port }))
  return (
    first && { bridgeId: txt.id, name: txt.name, version: txt.v, addresses: [first, ...others] }
  )
}

function merge(newer: NearbyMac, older?: NearbyMac): NearbyMac {
  const all = withoutRepeats([...newer.addresses, ...(older?.addresses ?? [])])
  return { ...newer, addresses: [newer.addresses[0], ...all.slice(1, MAX_ADDRESSES_OF_A_MAC)] }
}

/** From records in the order they were heard, one entry for each Mac, in an order that holds still. */
export function listOnePerMac(records: Iterable<NearbyMac>): NearbyMac[] {
  const macs = new Map<string, NearbyMac>()
  for (const record of records) {
    macs.set(record.bridgeId, merge(record, macs.get(record.bridgeId)))
  }

  return [...macs.values()].sort(
    (one, other) =>
      one.name.localeCompare(other.name) || one.bridgeId.localeCompare(other.bridgeId),
  )
}
