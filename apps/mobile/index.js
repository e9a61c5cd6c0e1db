import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { nativeDevice } from './src/device/native/nativeDevice'
import { Root } from './src/Root'

const Farperch = () => createElement(Root, { device: nativeDevice })

AppRegistry.registerComponent('Farperch', () => Farperch)
