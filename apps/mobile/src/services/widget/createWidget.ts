import type { Device, Preferences } from '../../device/device'
import { createDeepLinkStore } from '../../stores/deepLinkStore'
import type { MacStore } from '../../stores/macStore'
import type { OnClose } from '../common/cleanups'
import type { Toasts } from '../common/toasts'
import type { ActiveMac } from '../macs/activeMac'
import { createWidgetUrls } from './deepLinks'
import { createDeepLinkService } from './deepLinkService'
import { keepWidgetCurrent } from './keepWidgetCurrent'

const KEY_PREFERENCE_NAME = 'widgetKey'

interface Dependencies {
  device: Device
  activeMac: ActiveMac
  macStore: MacStore
  toasts: Toasts
  createId: () => string
  onClose: OnClose
}

function readOrCreateKey(preferences: Preferences, createId: () => string): string {
  const saved = preferences.read(KEY_PREFERENCE_NAME)
  if (saved) return saved

  const key = createId()
  preferences.write(KEY_PREFERENCE_NAME, key)
  return key
}

/** The Home Screen widget, and the links that lead from it into the app. */
export function createWidget({
  device,
  activeMac,
  macStore,
  toasts,
  createId,
  onClose,
}: Dependencies) {
  const widgetUrls = createWidgetUrls(readOrCreateKey(device.preferences, createId))
  const deepLinkStore = createDeepLinkStore()
  const deepLinks = createDeepLinkService({
    activeMac,
    macStore,
    toasts,
    deepLinkStore,
    widgetUrls,
  })

  onClose(keepWidgetCurrent({ activeMac, macStore, widget: device.widget, widgetUrls }))
  onClose(device.links.onReceive(deepLinks.follow))
  return { deepLinkStore, deepLinks }
}
