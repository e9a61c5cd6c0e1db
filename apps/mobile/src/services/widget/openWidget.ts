import { createLinkStore } from '../../stores/linkStore'
import type { MacStore } from '../../stores/macStore'
import type { AppContext } from '../contexts'
import { createWidgetUrls } from '../links/appLinks'
import { createLinkService } from '../links/linkService'
import type { ActiveMac } from '../macs/activeMac'
import type { Toasts } from '../toasts'
import { keepWidgetCurrent } from './keepWidgetCurrent'

const KEY_PREFERENCE_NAME = 'widgetKey'

interface Dependencies extends AppContext {
  activeMac: ActiveMac
  macStore: MacStore
  toasts: Toasts
}

function readOrCreateKey({ device: { preferences }, createId }: AppContext): string {
  const saved = preferences.read(KEY_PREFERENCE_NAME)
  if (saved) return saved

  const key = createId()
  preferences.write(KEY_PREFERENCE_NAME, key)
  return key
}

/** The Home Screen widget, and the links that lead from it into the app. */
export function openWidget(dependencies: Dependencies) {
  const { device, onClose } = dependencies
  const widgetUrls = createWidgetUrls(readOrCreateKey(dependencies))
  const linkStore = createLinkStore()
  const appLinks = createLinkService({ ...dependencies, linkStore, widgetUrls })

  onClose(keepWidgetCurrent({ ...dependencies, widget: device.widget, widgetUrls }))
  onClose(device.links.onReceive(appLinks.follow))
  return { linkStore, appLinks }
}
