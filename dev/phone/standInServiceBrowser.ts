import type {
  BrowseListener,
  ServiceBrowser,
  ServiceRecord,
} from '@farperch/mobile/src/device/serviceBrowser'
import type { Address } from '@farperch/mobile/src/device/sockets'
import { PROTOCOL_VERSION } from '@farperch/protocol'

import type { StandInContext } from './standInContext'

interface StandInServiceBrowser extends ServiceBrowser {
  /** Replaces any record of the same name. */
  advertise: (record: ServiceRecord) => void
  withdraw: (name: string) => void
  isBrowsing: () => boolean
}

/** Builds the mDNS record that a bridge at that address would advertise. */
export function recordFor(
  { bridgeId, name }: { bridgeId: string; name: string },
  { host, port }: Address,
): ServiceRecord {
  return { name, addresses: [host], port, txt: { id: bridgeId, name, v: String(PROTOCOL_VERSION) } }
}

/** Finds the records that the preview or a test advertises. */
export function createStandInServiceBrowser({ conditions }: StandInContext): StandInServiceBrowser {
  const records = new Map<string, ServiceRecord>()
  const listeners = new Set<BrowseListener>()

  function canBrowse(): boolean {
    const { isWifiOff, isLocalNetworkDenied } = conditions.getState()
    return !isWifiOff && !isLocalNetworkDenied
  }

  function reportAll(listener: BrowseListener): void {
    for (const record of records.values()) {
      if (canBrowse()) listener.onFound(record)
      else listener.onLost(record.name)
    }
    if (conditions.getState().isLocalNetworkDenied) listener.onDenied()
  }

  conditions.subscribe(({ isWifiOff, isLocalNetworkDenied }, before) => {
    if (isWifiOff !== before.isWifiOff || isLocalNetworkDenied !== before.isLocalNetworkDenied) {
      listeners.forEach(reportAll)
    }
  })

  return {
    browse(listener) {
      listeners.add(listener)
      queueMicrotask(() => {
        if (listeners.has(listener)) reportAll(listener)
      })
      return () => listeners.delete(listener)
    },
    advertise(record) {
      records.set(record.name, record)
      if (canBrowse()) listeners.forEach((listener) => listener.onFound(record))
    },
    withdraw(name) {
      records.delete(name)
      listeners.forEach((listener) => listener.onLost(name))
    },
    isBrowsing: () => listeners.size > 0,
  }
}
