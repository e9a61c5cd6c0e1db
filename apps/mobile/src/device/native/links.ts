import { Linking } from 'react-native'

import type { Links } from '../links'

export const links: Links = {
  async open(url) {
    await Linking.openURL(url)
  },

  openSettings: () => Linking.openSettings(),

  onReceive(listener) {
    Linking.getInitialURL().then((url) => {
      if (url) listener(url)
    }, console.error)

    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
}
