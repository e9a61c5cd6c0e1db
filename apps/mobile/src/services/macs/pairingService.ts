import { expiredCodeError, FarperchError } from '@farperch/protocol'

import type { Device } from '../../device/device'
import type { FailedDial } from '../../stores/connectionStore'
import { dialInOrder, type Reached } from '../connection/dial'
import type { MacKeys } from '../connection/keyRing'
import type { ActiveMac } from './activeMac'
import type { MacRecords } from './macRecords'
import { type PairingTarget, readScannedCode, type ScannedCode } from './scannedCode'

interface Dependencies {
  device: Device
  macRecords: MacRecords
  activeMac: ActiveMac
  createId: () => string
}

/** The Mac does not say why it rejects a code. An unexpired one must be used or cancelled. */
function toRejectionError({ expires }: ScannedCode): FarperchError {
  if (Date.now() > expires) return expiredCodeError()

  return new FarperchError(
    'forbidden',
    'This code has been used, or a newer one has replaced it. Press Enter in the bridge’s terminal for a new one.',
  )
}

function toPairingError(code: ScannedCode, failures: FailedDial[]): FarperchError {
  const errors = failures.map(({ error }) => error)
  if (errors.some((error) => error.code === 'unauthorized')) return toRejectionError(code)

  const wrongAnswer = errors.find((error) => error.code !== 'offline')
  if (wrongAnswer) return wrongAnswer

  const hosts = new Set(failures.map(({ address }) => address.host))
  const network = failures[0]?.address.route === 'vpn' ? 'VPN' : 'Wi-Fi'
  return new FarperchError(
    'offline',
    `Couldn’t reach ${code.name} at ${[...hosts].join(' or ')}. Check that the bridge is running, that both are on the same ${network}, and that Farperch may use the local network.`,
  )
}

export function createPairingService({ device, macRecords, activeMac, createId }: Dependencies) {
  async function save(
    { bridgeId, hostInCode }: ScannedCode,
    { address: { route, host, port }, macName }: Reached,
    keys: MacKeys,
  ): Promise<string> {
    const id = macRecords.find((mac) => mac.bridgeId === bridgeId)?.id ?? createId()
    const lanHost = route === 'lan' ? host : hostInCode

    // The name in the code may have lost a space where a terminal wrapped it.
    await macRecords.savePaired({ id, bridgeId, name: macName, host: lanHost, port }, keys)
    if (route === 'vpn') {
      await macRecords.update(id, { vpnHost: host, isVpnHostChosen: host !== hostInCode })
    }
    return id
  }

  /** Pairing works without the old key, but the bridge then keeps the old record until revoked. */
  async function readPreviousKey(bridgeId: string): Promise<Uint8Array | undefined> {
    const paired = macRecords.find((mac) => mac.bridgeId === bridgeId)
    const keys = paired && (await macRecords.readKeys(paired.id).catch(() => undefined))
    return keys?.channelKey
  }

  /** Once `signal` aborts, nothing is saved and the open Mac stays. */
  async function pair(code: ScannedCode, signal?: AbortSignal): Promise<void> {
    const { bridgeId, addresses, sharedKey } = code
    const previousKey = await readPreviousKey(bridgeId)
    const identity = { bridgeId, sharedKey, previousKey, phoneName: device.phoneName }
    const { reached, failures } = await dialInOrder(addresses, { device, identity, signal })
    reached?.channel.close()
    if (signal?.aborted) return
    if (!reached) throw toPairingError(code, failures)

    const { channelKey } = reached
    if (!channelKey) throw toRejectionError(code)

    const macId = await save(code, reached, { sharedKey, channelKey })
    // The Mac's own connection sends the first encrypted frame, which uses up the code.
    await activeMac.switchTo(macId)
  }

  return {
    readCode: (text: string, target: PairingTarget = {}) =>
      readScannedCode(text, target, device.byteTools),
    pair,
  }
}
