import type { Address } from '../../device/sockets'
import { type ConnectionStore, isUnreached } from '../../stores/connectionStore'
import type { NearbyStore } from '../../stores/nearbyStore'
import { hasAddress } from '../connection/addresses'
import type { MacDiscovery } from './macDiscovery'

const ASK_AFRESH_INTERVAL_MS = 60_000

interface Dependencies {
  macDiscovery: MacDiscovery
  nearbyStore: NearbyStore
  connectionStore: ConnectionStore
  bridgeId: string
  lastDialled: () => Address | undefined
  onAdvertised: () => void
}

/** Looks for the Mac by its id whenever it is not connected. Gives back the function that stops. */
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

  /** At launch the advertisement comes in mid-dial, and starting again would only lose time. */
  function isConnectingTo(addresses: Address[]): boolean {
    const dialled = lastDialled()
    if (!dialled || isUnreached(connectionStore.getState())) return false

    return hasAddress(addresses, dialled)
  }

  function noticeNewAddress(): void {
    const advertised = macDiscovery.addressesOf(bridgeId)
    const isNews = advertised.some((address) => !hasAddress(known, address))

    known = advertised
    if (isNews && !isConnectingTo(advertised)) onAdvertised()
  }

  // A phone that missed the bridge's goodbye can hold on to the old address or port.
  function askAfreshIfStale(): void {
    if (known.length > 0 && connectionStore.getState().status === 'offline') {
      macDiscovery.startOver()
    }
  }

  const timer = setInterval(askAfreshIfStale, ASK_AFRESH_INTERVAL_MS)
  const stopListening = nearbyStore.subscribe(noticeNewAddress)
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
