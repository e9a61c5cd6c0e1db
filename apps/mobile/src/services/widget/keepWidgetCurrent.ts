import { countOf } from '@farperch/protocol'

import type { Fact, Widget } from '../../device/widget'
import type { Activity } from '../../stores/activityStore'
import type { MacStore } from '../../stores/macStore'
import type { XcodeRun } from '../../types/builds'
import { describeStatus } from '../builds/describeRun'
import { isXcodeRun } from '../builds/runStates'
import { describeConnection } from '../connection/describeConnection'
import type { ActiveMac } from '../macs/activeMac'
import type { OpenMac } from '../openMac'
import type { WidgetUrls } from './deepLinks'

interface Dependencies {
  widget: Widget
  activeMac: ActiveMac
  macStore: MacStore
  widgetUrls: WidgetUrls
}

const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1)

function describeLastBuild(run: XcodeRun | undefined): Fact {
  if (!run) return { text: 'No builds yet', tone: 'faint' }

  const { label, tone } = describeStatus(run)
  const errors = run.status === 'failed' && run.errors > 0 ? [countOf(run.errors, 'error')] : []
  return { text: [run.request.scheme, label, ...errors].join(' · '), tone }
}

function describeReply(activities: (Activity | undefined)[]): Fact {
  if (activities.includes('waiting')) return { text: 'An agent needs you', tone: 'warning' }
  if (activities.includes('working')) return { text: 'Reply pending', tone: 'accent' }

  return { text: 'No reply pending', tone: 'faint' }
}

function describeMac(mac: OpenMac, macName: string) {
  const { summary, tone } = describeConnection(mac.connectionStore.getState(), macName)
  return {
    macName,
    connection: { text: capitalise(summary), tone },
    lastBuild: describeLastBuild(mac.builds.store.getState().runs.find(isXcodeRun)),
    reply: describeReply(Object.values(mac.chat.activityStore.getState().bySession)),
  }
}

/** Keeps the widget in sync with the open Mac. Returns an unsubscribe function. */
export function keepWidgetCurrent({ widget, activeMac, macStore, widgetUrls }: Dependencies) {
  let shownJson: string | undefined
  let subscriptions: (() => void)[] = []

  function describeOpenMac() {
    const { open } = activeMac.store.getState()
    const record = macStore.getState().macs.find(({ id }) => id === open?.macId)
    return open && record ? describeMac(open, record.name) : null
  }

  // iOS limits how often a widget reloads, so it is updated only when its content changes.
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
