import SystemClipboard from '@react-native-clipboard/clipboard'
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { Linking, Share, type TurboModule, TurboModuleRegistry } from 'react-native'
import { trigger } from 'react-native-haptic-feedback'
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain'
import { createMMKV } from 'react-native-mmkv'

import type { Clipboard, Keychain, Links, Preferences } from '../device'
import type { PlayHaptic } from '../haptics'
import type { Widget } from '../widget'

const KEYCHAIN_ACCOUNT = 'farperch'

export const keychain: Keychain = {
  async read(service) {
    const entry = await getGenericPassword({ service })
    return entry ? entry.password : undefined
  },
  async write(service, secret) {
    const accessible = ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY
    const saved = await setGenericPassword(KEYCHAIN_ACCOUNT, secret, { service, accessible })
    if (!saved) throw new Error('The keychain refused the entry')
  },
  async remove(service) {
    await resetGenericPassword({ service })
  },
}

export function openPreferences(): Preferences {
  const storage = createMMKV()
  return {
    read: (name) => storage.getString(name),
    write: (name, value) => storage.set(name, value),
  }
}

const HAPTIC_PATTERNS = {
  tap: 'impactLight',
  attention: 'notificationWarning',
  success: 'notificationSuccess',
  failure: 'notificationError',
} as const

export const playHaptic: PlayHaptic = (haptic) => trigger(HAPTIC_PATTERNS[haptic])

/** The library has one global switch, so callers are reference-counted. */
let keepAwakeCount = 0

export function keepAwake(): () => void {
  keepAwakeCount += 1
  activateKeepAwake()

  return () => {
    keepAwakeCount -= 1
    if (keepAwakeCount === 0) deactivateKeepAwake()
  }
}

export const clipboard: Clipboard = {
  read: () => SystemClipboard.getString(),
  write: (text) => SystemClipboard.setString(text),
}

export async function share(message: string): Promise<void> {
  await Share.share({ message })
}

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

/** ios/Farperch/WidgetModule.swift. Android has no widget, and no such module. */
interface WidgetModule extends TurboModule {
  show: (snapshotJson: string) => void
  clear: () => void
}

const findWidgetModule = () => TurboModuleRegistry.get<WidgetModule>('WidgetModule')

export const widget: Widget = {
  show: (snapshot) => findWidgetModule()?.show(JSON.stringify(snapshot)),
  clear: () => findWidgetModule()?.clear(),
}
