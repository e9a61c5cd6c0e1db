import { networkInterfaces } from 'node:os'

import { SERVICE_TYPE } from '@farperch/protocol'
import { getResponder } from '@homebridge/ciao'

import type { Advertised, Advertisement, Network } from './network'

function advertise({ instanceName, addresses, ...records }: Advertisement): Advertised {
  // Left to choose its own interfaces, ciao can report success and be invisible.
  const responder = getResponder({ interface: addresses.map((each) => each.interfaceName) })
  const service = responder.createService({
    ...records,
    name: instanceName,
    type: SERVICE_TYPE,
    restrictedAddresses: addresses.map((each) => each.address),
  })

  return {
    announced: service.advertise(),
    withdraw: () => service.destroy().finally(() => responder.shutdown()),
  }
}

export const realNetwork: Network = { interfaces: networkInterfaces, advertise }
