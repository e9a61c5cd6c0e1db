import { type ErrorCode, toFarperchError } from '@farperch/protocol'

import type { Mac, MacChanges, Route } from '../../db/macTable'
import type { Device } from '../../device/device'
import type { Address } from '../../device/sockets'
import type { FailedDial, RoutedAddress, UnreachedState } from '../../stores/connectionStore'
import { hasAddress } from './addresses'
import { dialInOrder, type DialOutcome } from './dial'
import type { MacKeys } from './keyRing'
import { listSavedAddresses, planDials } from './routes'

interface Dependencies {
  device: Device
  readMac: () => Mac
  readKeys: () => Promise<MacKeys>
  readAdvertised: () => Address[]
  updateMac: (changes: MacChanges) => void
}

type OnOpen = (route: Route) => void

export type MacDialer = ReturnType<typeof createMacDialer>

/** Dials a paired Mac over each of its routes, and saves the outcome on the Mac's record. */
export function createMacDialer({
  device,
  readMac,
  readKeys,
  readAdvertised,
  updateMac,
}: Dependencies) {
  let failedLastTime: Address[] = []
  let lastDialled: Address | undefined

  const onDial = (address: Address) => (lastDialled = address)

  async function tryEveryRoute(signal: AbortSignal, onOpen: OnOpen): Promise<DialOutcome> {
    const mac = readMac()
    const addresses = planDials(mac, readAdvertised(), failedLastTime)
    try {
      const identity = {
        ...(await readKeys()),
        bridgeId: mac.bridgeId,
        phoneName: device.phoneName,
      }
      return await dialInOrder(addresses, { device, identity, signal, onDial, onOpen })
    } catch (keychainError) {
      const error = toFarperchError(keychainError)
      return { failures: addresses.map((address) => ({ address, error })) }
    }
  }

  /** Anyone can advertise an address, so an error from an unverified one is ignored. */
  function hasErrorAtSavedAddress(code: ErrorCode, failures: FailedDial[]): boolean {
    const saved = listSavedAddresses(readMac())
    return failures.some(({ address, error }) => error.code === code && hasAddress(saved, address))
  }

  /** A new address is saved only here, after the handshake has verified it. */
  function recordSuccess({ route, host, port }: RoutedAddress): void {
    const lanAddress = route === 'lan' ? { host, port } : {}
    updateMac({ ...lanAddress, lastSeenAt: Date.now(), lastRoute: route, needsPairing: false })
  }

  async function dial(signal: AbortSignal, onOpen: OnOpen): Promise<DialOutcome> {
    const outcome = await tryEveryRoute(signal, onOpen)
    if (signal.aborted) return outcome

    failedLastTime = outcome.failures.map(({ address }) => address)
    if (outcome.reached) recordSuccess(outcome.reached.address)
    // A rejection is not authenticated, so it only flags the Mac and deletes nothing.
    else if (hasErrorAtSavedAddress('unauthorized', outcome.failures)) {
      updateMac({ needsPairing: true })
    }

    return outcome
  }

  function describeFailure(failures: FailedDial[]): UnreachedState {
    if (hasErrorAtSavedAddress('other_version', failures)) {
      return { status: 'error', errorCode: 'other_version', failures }
    }

    return readMac().needsPairing || hasErrorAtSavedAddress('unauthorized', failures)
      ? { status: 'error', errorCode: 'unauthorized', failures }
      : { status: 'offline', failures }
  }

  return { dial, describeFailure, lastDialled: () => lastDialled }
}
