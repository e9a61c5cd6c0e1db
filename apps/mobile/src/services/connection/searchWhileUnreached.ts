import type { Mac } from '../../db/macTable'
import { type ConnectionStore, isUnreached } from '../../stores/connectionStore'
import type { NearbyStore } from '../../stores/nearbyStore'
import { hasAddress } from '../discovery/addresses'
import type { Lookout } from '../discovery/lookout'

const ASK_AFRESH_INTERVAL_MS = 60_000

interface Dependencies {
  lookout: Lookout
  nearbyStore: NearbyStore
  connectionStore: ConnectionStore
  readMac: () => Mac
  onAdvertised: () => void
}

/** Looks for the Mac by its id whenever it is not connected. Gives back the function that stops. */
export function searchWhileUnreached(dependencies: Dependencies): () => void {
  const { lookout, nearbyStore, connectionStore, readMac, onAdvertised } = dependencies
  const { bridgeId } = readMac()
  let known = lookout.addressesOf(bridgeId)
  let stopLooking: (() => void) | undefined

  function setLooking(isWanted: boolean): void {
    if (isWanted) {
      stopLooking ??= lookout.watch()
    } else {
      stopLooking?.()
      stopLooking = undefined
    }
  }

  function noticeNewAddress(): void {
    const advertised = lookout.addressesOf(bridgeId)
    const isNews = advertised.some((address) => !hasAddress(known, address))
    const isDiallingThere =
      !isUnreached(connectionStore.getState()) && hasAddress(advertised, readMac())

    known = advertised
    if (isNews && !isDiallingThere) onAdvertised()
  }

  // A phone that missed the bridge's goodbye can hold on to the old address or port.
  function askAfreshIfStale(): void {
    if (known.length > 0 && connectionStore.getState().status === 'offline') lookout.startOver()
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
