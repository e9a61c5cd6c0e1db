import { expiredCodeError, FarperchError } from '@farperch/protocol'

import type { Device } from '../../device/device'
import type { FailedDial } from '../../stores/connectionStore'
import { dialInOrder, type Reached } from '../connection/dial'
import type { MacKeys } from '../connection/keyRing'
import type { ActiveMac } from './activeMac'
import type { MacRecords } from './macRecords'
import { type PairingAim, type PairingOffer, readOffer } from './pairingOffer'

interface Dependencies {
  device: Device
  macRecords: MacRecords
  activeMac: ActiveMac
  createId: () => string
}

function explainFailure(name: string, failures: FailedDial[]): FarperchError {
  const errors = failures.map(({ error }) => error)
  if (errors.some(({ code }) => code === 'unauthorized')) return expiredCodeError()

  const wrongAnswer = errors.find(({ code }) => code !== 'offline')
  if (wrongAnswer) return wrongAnswer

  const hosts = new Set(failures.map(({ address }) => address.host))
  const network = failures[0]?.address.route === 'vpn' ? 'VPN' : 'Wi-Fi'
  return new FarperchError(
    'offline',
    `Couldn’t reach ${name} at ${[...hosts].join(' or ')}. Check that the bridge is running, that both are on the same ${network}, and that Farperch may use the local network.`,
  )
}

export function createPairingService({ device, macRecords, activeMac, createId }: Dependencies) {
  async function save(
    { bridgeId, hostInCode }: PairingOffer,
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

  async function pair(offer: PairingOffer): Promise<void> {
    const { bridgeId, name, addresses, sharedKey } = offer
    const identity = { bridgeId, sharedKey, phoneName: device.phoneName }
    const { reached, failures } = await dialInOrder(addresses, { device, identity })
    if (!reached) throw explainFailure(name, failures)

    const { channel, channelKey } = reached
    channel.close()
    if (!channelKey) throw expiredCodeError()

    const macId = await save(offer, reached, { sharedKey, channelKey })
    // The Mac's own connection sends the first encrypted frame, which spends the code.
    await activeMac.switchTo(macId)
  }

  return {
    readCode: (text: string, aim: PairingAim = {}) => readOffer(text, aim, device.byteTools),
    pair,
  }
}
