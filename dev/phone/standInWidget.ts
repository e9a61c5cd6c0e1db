import type { Widget, WidgetSnapshot } from '@farperch/mobile/src/device/widget'

import type { Surroundings } from './surroundings'

export const WIDGET_SHELF_NAME = 'widget'

export function createStandInWidget({ shelf }: Surroundings) {
  const widget: Widget = {
    show: (snapshot) => shelf.set(WIDGET_SHELF_NAME, JSON.stringify(snapshot)),
    clear: () => shelf.delete(WIDGET_SHELF_NAME),
  }

  /** Returns what the widget currently shows. */
  function look(): WidgetSnapshot | undefined {
    const json = shelf.get(WIDGET_SHELF_NAME)
    return json ? (JSON.parse(json) as WidgetSnapshot) : undefined
  }

  return { ...widget, look }
}
