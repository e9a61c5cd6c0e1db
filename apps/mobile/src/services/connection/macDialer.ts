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

/** Dials one paired Mac by each of its routes, and notes on its record what came of that. */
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

  /** Anyone can advertise, so what is said at an address that was never proven does not count. */
  function savedAddressSaid(code: ErrorCode, failures: FailedDial[]): boolean {
    const saved = listSavedAddresses(readMac())
    return failures.some(({ address, error }) => error.code === code && hasAddress(saved, address))
  }

  /** The handshake has proven the address, so only now is a new one saved. */
  function noteReached({ route, host, port }: RoutedAddress): void {
    const lanAddress = route === 'lan' ? { host, port } : {}
    updateMac({ ...lanAddress, lastSeenAt: Date.now(), lastRoute: route, needsPairing: false })
  }

  async function dial(signal: AbortSignal, onOpen: OnOpen): Promise<DialOutcome> {
    const outcome = await tryEveryRoute(signal, onOpen)
    if (signal.aborted) return outcome

    failedLastTime = outcome.failures.map(({ address }) => address)
    if (outcome.reached) noteReached(outcome.reached.address)
    // A refusal is unproven, so it marks the Mac and deletes nothing.
    else if (savedAddressSaid('unauthorized', outcome.failures)) updateMac({ needsPairing: true })

    return outcome
  }

  function describeFailure(failures: FailedDial[]): UnreachedState {
    if (savedAddressSaid('other_version', failures)) {
      return { status: 'error', errorCode: 'other_version', failures }
    }

    return readMac().needsPairing || savedAddressSaid('unauthorized', failures)
      ? { status: 'error', errorCode: 'unauthorized', failures }
      : { status: 'offline', failures }
  }

  return { dial, describeFailure, lastDialled: () => lastDialled }
}
