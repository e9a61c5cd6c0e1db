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
export function openWidget(context: Dependencies) {
  const { device, onClose } = context
  const widgetUrls = createWidgetUrls(readOrCreateKey(context))
  const linkStore = createLinkStore()
  const appLinks = createLinkService({ ...context, linkStore, widgetUrls })

  onClose(keepWidgetCurrent({ ...context, widget: device.widget, widgetUrls }))
  onClose(device.links.onReceive(appLinks.follow))
  return { linkStore, appLinks }
}
