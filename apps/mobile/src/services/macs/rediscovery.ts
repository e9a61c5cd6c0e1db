import type { Address } from '../../device/sockets'
import { type ConnectionStore, isUnreached } from '../../stores/connectionStore'
import type { NearbyStore } from '../../stores/nearbyStore'
import { hasAddress } from '../connection/addresses'
import type { MacDiscovery } from './macDiscovery'

const RESTART_INTERVAL_MS = 60_000

interface Dependencies {
  macDiscovery: MacDiscovery
  nearbyStore: NearbyStore
  connectionStore: ConnectionStore
  bridgeId: string
  lastDialled: () => Address | undefined
  onAdvertised: () => void
}

/** Looks for the Mac by its id whenever it is not connected. Returns a function that stops it. */
export function startRediscovery(dependencies: Dependencies): () => void {
  const { macDiscovery, nearbyStore, connectionStore, bridgeId, lastDialled, onAdvertised } =
    dependencies
  let known = macDiscovery.addressesOf(bridgeId)
  let stopLooking: (() => void) | undefined

  function setLooking(isWanted: boolean): void {
    if (isWanted) {
      stopLooking ??= macDiscovery.watch()
    } else {
      stopLooking?.()
      stopLooking = undefined
    }
  }

  /** At launch the advertisement arrives mid-dial, and redialling would only waste time. */
  function isConnectingTo(addresses: Address[]): boolean {
    const dialled = lastDialled()
    if (!dialled || isUnreached(connectionStore.getState())) return false

    return hasAddress(addresses, dialled)
  }

  function handleNearbyChange(): void {
    const advertised = macDiscovery.addressesOf(bridgeId)
    const hasNewAddress = advertised.some((address) => !hasAddress(known, address))

    known = advertised
    if (hasNewAddress && !isConnectingTo(advertised)) onAdvertised()
  }

  // A phone that missed the bridge's mDNS goodbye can keep the old address or port in its cache.
  function restartIfStale(): void {
    if (known.length > 0 && connectionStore.getState().status === 'offline') {
      macDiscovery.restart()
    }
  }

  const timer = setInterval(restartIfStale, RESTART_INTERVAL_MS)
  const stopListening = nearbyStore.subscribe(handleNearbyChange)
  const stopFollowing = connectionStore.subscribe(({ status }) =>
    setLooking(status !== 'connected'),
  )
  setLooking(true)

  return () => {
    clearInterval(timer)
    stopListening()
    stopFollowing()
    setLooking(false)
  }
}
