import { v4 as createUuid } from 'uuid'

import { openStorage } from '../db/openStorage'
import type { Device } from '../device/device'
import { createToastStore } from '../stores/toastStore'
import { type OnClose, openWithCleanUps } from './cleanUps'
import type { AppContext } from './contexts'
import { createHistoryEraser } from './history/historyEraser'
import { openMacs } from './macs/openMacs'
import { openSettings } from './settings/openSettings'
import { createToasts } from './toasts'
import { openWidget } from './widget/openWidget'

const UUID_BYTES = 16

export type App = Awaited<ReturnType<typeof createApp>>

async function openFeatures(device: Device, onClose: OnClose) {
  const database = await openStorage(device.openDatabase)
  onClose(database.close)

  const settings = openSettings(device)
  const toastStore = createToastStore()
  const toasts = createToasts(toastStore)

  const context: AppContext = {
    ...settings,
    device,
    database,
    onClose,
    runInBackground: toasts.runInBackground,
    createId: () => createUuid({ random: device.byteTools.randomBytes(UUID_BYTES) }),
  }
  const macs = await openMacs(context)
  const historyEraser = createHistoryEraser({ ...context, ...macs })
  const widget = openWidget({ ...context, ...macs, toasts })

  return {
    device,
    toastStore,
    toasts,
    historyEraser,
    ...settings,
    ...macs,
    ...widget,
  }
}

export function createApp(device: Device) {
  return openWithCleanUps((onClose) => openFeatures(device, onClose))
}
