import type { ServiceBrowser } from '@farperch/mobile/src/device/serviceBrowser'
import { SERVICE_TYPE } from '@farperch/protocol'
import { Bonjour, type Service } from 'bonjour-service'

/** Real multicast, through an mDNS library that shares no code with the bridge's. It has no cache. */
export const bonjourBrowser: ServiceBrowser = {
  browse({ onFound, onLost }) {
    const bonjour = new Bonjour()
    const found = ({ name, addresses = [], port, txt }: Service) =>
      onFound({ name, addresses, port, txt: txt as Record<string, string> })

    bonjour
      .find({ type: SERVICE_TYPE })
      .on('up', found)
      .on('srv-update', found)
      .on('down', ({ name }: Service) => onLost(name))
    return () => bonjour.destroy()
  },
}
