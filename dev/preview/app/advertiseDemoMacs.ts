import { recordFor } from '../../phone/standInServiceBrowser'
import { listDemoMacs } from '../askDemo'
import type { previewDevice } from './previewDevice'

/** A browser cannot use mDNS, so the preview's server lists the running Macs. */
export function advertiseDemoMacs({ serviceBrowser }: typeof previewDevice): void {
  listDemoMacs()
    .then((macs) => {
      for (const mac of macs) {
        serviceBrowser.advertise(recordFor(mac, { host: '127.0.0.1', port: mac.port }))
      }
    })
    .catch((error: unknown) => {
      alert(`The preview could not list its demo Macs. ${String(error)}`)
    })
}
