import { Linking } from 'react-native'

import type { Links } from '../links'

export const links: Links = {
  async open(url) {
    await Linking.openURL(url)
  },
  openSettings: () => Linking.openSettings(),
}
