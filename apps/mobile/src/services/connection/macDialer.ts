import { type ErrorCode, toFarperchError } from '@farperch/protocol'

import type { Mac, MacChanges, Route } from '../../db/macTable'
import type { Device } from '../../device/device'
import type { ConnectionState, FailedDial, RoutedAddress } from '../../stores/connectionStore'
import type { MacKeys } from '../macs/keyRing'
import { dialInOrder } from './dial'

interface Dependencies {
  device: Device
  readMac: () => Mac
  readKeys: () => Promise<MacKeys>
  updateMac: (changes: MacChanges) => void
}

type Unreached = Extract<ConnectionState, { status: 'offline' | 'error' }>

export type MacDialer = ReturnType<typeof createMacDialer>

function listAddresses({ host, port, vpnHost }: Mac): RoutedAddress[] {
  const lan: RoutedAddress = { route: 'lan', host, port }
  return vpnHost ? [lan, { route: 'vpn', host: vpnHost, port }] : [lan]
}

const anyHasCode = (failures: FailedDial[], code: ErrorCode) =>
  failures.some(({ error }) => error.code === code)

/** Dials one paired Mac by each of its routes, and notes on its record what came of that. */
export function createMacDialer({ device, readMac, readKeys, updateMac }: Dependencies) {
  async function tryEveryRoute(
    signal: AbortSignal,
    onOpen: (route: Route) => void,
  ): ReturnType<typeof dialInOrder> {
    const addresses = listAddresses(readMac())
    try {
      const identity = {
        ...(await readKeys()),
        bridgeId: readMac().bridgeId,
        phoneName: device.phoneName,
      }
      return await dialInOrder(addresses, { device, identity, signal, onOpen })
    } catch (keychainError) {
      const error = toFarperchError(keychainError)
      return { failures: addresses.map((address) => ({ address, error })) }
    }
  }

  async function dial(signal: AbortSignal, onOpen: (route: Route) => void) {
    const { reached, failures } = await tryEveryRoute(signal, onOpen)

    if (reached)
      updateMac({ lastSeenAt: Date.now(), lastRoute: reached.address.route, needsPairing: false })
    // A refusal is unproven, so it marks the Mac and deletes nothing.
    else if (anyHasCode(failures, 'unauthorized') && !signal.aborted)
      updateMac({ needsPairing: true })

    return { reached, failures }
  }

  function describeFailure(failures: FailedDial[]): Unreached {
    if (anyHasCode(failures, 'other_version'))
      return { status: 'error', errorCode: 'other_version', failures }

    const needsPairing = readMac().needsPairing || anyHasCode(failures, 'unauthorized')
    return needsPairing
      ? { status: 'error', errorCode: 'unauthorized', failures }
      : { status: 'offline', failures }
  }

  return { dial, describeFailure }
}
