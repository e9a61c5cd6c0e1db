import type { Widget, WidgetSnapshot } from '@farperch/mobile/src/device/widget'

import type { StandInContext } from './standInContext'

export const WIDGET_STORAGE_KEY = 'widget'

export function createStandInWidget({ storage }: StandInContext) {
  const widget: Widget = {
    show: (snapshot) => storage.set(WIDGET_STORAGE_KEY, JSON.stringify(snapshot)),
    clear: () => storage.delete(WIDGET_STORAGE_KEY),
  }

  /** Returns what the widget currently shows. */
  function look(): WidgetSnapshot | undefined {
    const json = storage.get(WIDGET_STORAGE_KEY)
    return json ? (JSON.parse(json) as WidgetSnapshot) : undefined
  }

  return { ...widget, look }
}
