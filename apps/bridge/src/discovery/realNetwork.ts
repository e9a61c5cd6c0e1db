import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { networkInterfaces } from 'node:os'

import { SERVICE_TYPE } from '@farperch/protocol'
import { getResponder } from '@homebridge/ciao'

import { systemErrorCode } from '../system/systemError'
import type { Advertised, Advertisement, Network, OwnAddress } from './network'

const MDNS = { group: '224.0.0.251', port: 5353 }
/** A DNS header with no questions, which every responder ignores. */
const EMPTY_QUERY = new Uint8Array(12)

/** Without the Local Network permission, sends fail, and ciao swallows that error. */
async function isBlocked({ address }: OwnAddress): Promise<boolean> {
  const socket = createSocket('udp4')
  try {
    await once(socket.bind(0, address), 'listening')
    socket.setMulticastInterface(address)
    const error = await new Promise((resolve) =>
      socket.send(EMPTY_QUERY, MDNS.port, MDNS.group, resolve),
    )
    return systemErrorCode(error) === 'EHOSTUNREACH'
  } finally {
    socket.close()
  }
}

function advertise({ instanceName, addresses, ...records }: Advertisement): Advertised {
  // Without explicit interfaces, ciao can report success while nothing is advertised.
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

export const realNetwork: Network = { interfaces: networkInterfaces, isBlocked, advertise }
