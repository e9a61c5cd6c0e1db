import type { Device } from '../../device/device'
import type { ServiceRecord } from '../../device/serviceBrowser'
import type { Address } from '../../device/sockets'
import type { NearbyMac, NearbyStore } from '../../stores/nearbyStore'
import { listOnePerMac, readRecord } from './nearbyMacs'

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
    restartTimer ??= setTimeout(startOver, RESTART_DELAY_MS)
  }

  function stop(): void {
    stopBrowsing?.()
    stopBrowsing = undefined
    clearTimeout(restartTimer)
    restartTimer = undefined
    records.clear()
    nearbyStore.setState(nearbyStore.getInitialState())
  }

  function startOver(): void {
    stop()
    if (watcherCount > 0 && lifecycle.isInForeground()) {
      stopBrowsing = serviceBrowser.browse({ onFound, onLost, onDenied, onFailed })
    }
  }

  /** Gives back the function that lets go. */
  function watch(): () => void {
    watcherCount += 1
    if (watcherCount === 1) startOver()

    return () => {
      watcherCount -= 1
      if (watcherCount === 0) stop()
    }
  }

  function addressesOf(bridgeId: string): Address[] {
    return nearbyStore.getState().macs.find((mac) => mac.bridgeId === bridgeId)?.addresses ?? []
  }

  // Starting over also picks up a permission that was granted while the app was away.
  const stopWatchingLifecycle = lifecycle.onChange(startOver)

  function close(): void {
    stopWatchingLifecycle()
    stop()
  }

  return { store: nearbyStore, watch, startOver, addressesOf, close }
}
