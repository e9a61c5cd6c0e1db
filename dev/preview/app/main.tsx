import { Root } from '@farperch/mobile/src/Root'
import { TrueSheetProvider } from '@lodev09/react-native-true-sheet'
import { AppRegistry } from 'react-native'

import { advertiseDemoMacs } from './advertiseDemoMacs'
import { previewDevice } from './previewDevice'
import { receiveWidgetLinks } from './receiveWidgetLinks'

// Sheets need their provider only in a browser.
function Preview() {
  return (
    <TrueSheetProvider>
      <Root device={previewDevice} />
    </TrueSheetProvider>
  )
}

advertiseDemoMacs(previewDevice)
receiveWidgetLinks(previewDevice)

AppRegistry.registerComponent('Farperch', () => Preview)
AppRegistry.runApplication('Farperch', { rootTag: document.getElementById('root') })
