import { Root } from '@farperch/mobile/src/Root'
import { TrueSheetProvider } from '@lodev09/react-native-true-sheet'
import { AppRegistry } from 'react-native'

import { recordFor } from '../../phone/standInServiceBrowser'
import { listDemoMacs } from '../askDemo'
import { widgetLinks } from '../widgetLinks'
import { previewDevice } from './previewDevice'

// Sheets need their provider only in a browser.
function Preview() {
  return (
    <TrueSheetProvider>
      <Root device={previewDevice} />
    </TrueSheetProvider>
  )
}

/** A browser cannot use mDNS, so the preview's server lists the running Macs. */
function advertiseDemoMacs({ serviceBrowser }: typeof previewDevice): void {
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

advertiseDemoMacs(previewDevice)
widgetLinks.addEventListener('message', ({ data }) => previewDevice.links.deliver(String(data)))

AppRegistry.registerComponent('Farperch', () => Preview)
AppRegistry.runApplication('Farperch', { rootTag: document.getElementById('root') })
