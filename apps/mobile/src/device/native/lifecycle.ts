import { AppState } from 'react-native'

import type { Lifecycle } from '../device'

export const lifecycle: Lifecycle = {
  isInForeground: () => AppState.currentState !== 'background',

  onChange(listener) {
    // iOS is `inactive` under a system prompt or the app switcher, where the app is still in view.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active')
    })
    return () => subscription.remove()
  },
}
