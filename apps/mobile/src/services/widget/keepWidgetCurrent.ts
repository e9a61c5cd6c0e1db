import type { Widget } from '../../device/widget'
import type { MacStore } from '../../stores/macStore'
import type { ActiveMac } from '../macs/activeMac'
import type { WidgetUrls } from './deepLinks'
import { describeMac } from './describeMac'

interface Dependencies {
  widget: Widget
  activeMac: ActiveMac
  macStore: MacStore
  widgetUrls: WidgetUrls
}

/** Gives back the function that stops. */
export function keepWidgetCurrent({ widget, activeMac, macStore, widgetUrls }: Dependencies) {
  let shownJson: string | undefined
  let subscriptions: (() => void)[] = []

  function describeOpenMac() {
    const { open } = activeMac.store.getState()
    const record = macStore.getState().macs.find(({ id }) => id === open?.macId)
    return open && record ? describeMac(open, record.name) : null
  }

  // iOS rations a widget's reloads, so only a change of words is worth one.
  function showIfChanged(): void {
    const description = describeOpenMac()
    const json = JSON.stringify(description)
    if (json === shownJson) return

    shownJson = json
    if (description) widget.show({ ...description, ...widgetUrls, updatedAt: Date.now() })
    else widget.clear()
  }

  function stopWatchingMac(): void {
    for (const unsubscribe of subscriptions) unsubscribe()
  }

  function watchOpenMac(): void {
    stopWatchingMac()

    const { open } = activeMac.store.getState()
    const stores = open
      ? [macStore, open.connectionStore, open.builds.store, open.chat.activityStore]
      : []
    subscriptions = stores.map((store) => store.subscribe(showIfChanged))
    showIfChanged()
  }

  watchOpenMac()
  const stopWatchingSwitches = activeMac.store.subscribe(watchOpenMac)

  return () => {
    stopWatchingSwitches()
    stopWatchingMac()
  }
}
