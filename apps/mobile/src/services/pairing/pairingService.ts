import {
  deriveConfirmationCode,
  deriveSharedKey,
  expiredCodeError,
  FarperchError,
  hasCode,
  parsePairingCode,
} from '@farperch/protocol'

import type { Device } from '../../device/device'
import type { Address } from '../../device/sockets'
import { dial, type Reached } from '../connection/dial'
import type { ActiveMac } from '../macs/activeMac'
import type { MacRecords } from '../macs/macRecords'

/** A code that has been read, and waits for the user to compare its digits. */
export interface PairingOffer {
  bridgeId: string
  name: string
  address: Address
  sharedKey: Uint8Array
  confirmationCode: string
}

interface Dependencies {
  device: Device
  macRecords: MacRecords
  activeMac: ActiveMac
  createId: () => string
}

export function createPairingService({ device, macRecords, activeMac, createId }: Dependencies) {
  function readCode(text: string): PairingOffer {
    const { bridgeId, name, host, port, pairingSecret } = parsePairingCode(text, Date.now())
    const sharedKey = deriveSharedKey(device.byteTools.decodeBase64(pairingSecret), bridgeId)

    return {
      bridgeId,
      name,
      address: { host, port },
      sharedKey,
      confirmationCode: deriveConfirmationCode(sharedKey),
    }
  }

  async function reach({ bridgeId, name, address, sharedKey }: PairingOffer): Promise<Reached> {
    const identity = { bridgeId, sharedKey, phoneName: device.phoneName }
    try {
      return await dial({ ...address, route: 'lan' }, { device, identity })
    } catch (error) {
      if (hasCode(error, 'unauthorized')) throw expiredCodeError()
      if (!hasCode(error, 'offline')) throw error

      throw new FarperchError(
        'offline',
        `Couldn’t reach ${name} at ${address.host}. Check that the bridge is running and that both are on the same Wi-Fi.`,
      )
    }
  }

  async function pair(offer: PairingOffer): Promise<void> {
    const { bridgeId, name, address, sharedKey } = offer
    const id = macRecords.find((mac) => mac.bridgeId === bridgeId)?.id ?? createId()
    const { channel, channelKey } = await reach(offer)

    try {
      if (!channelKey) throw expiredCodeError()
      await macRecords.savePaired({ id, bridgeId, name, ...address }, { sharedKey, channelKey })
    } finally {
      channel.close()
    }

    // The Mac's own connection sends the first encrypted frame, which spends the code.
    await activeMac.switchTo(id)
  }

  return { readCode, pair }
}
