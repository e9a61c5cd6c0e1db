import type { Device } from '../../device/device'
import type { PlayHaptic } from '../../device/haptics'
import { createMacKeyboardStore } from '../../stores/macKeyboardStore'
import { createMirrorStore } from '../../stores/mirrorStore'
import { createPointerStore } from '../../stores/pointerStore'
import type { SettingsStore } from '../../stores/settingsStore'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import { createMacKeyboard } from './macKeyboard'
import { createMacPointer } from './macPointer'
import { createMirrorFeed } from './mirrorFeed'
import { createSendInput } from './sendInput'
import { createTrackpad } from './trackpad'

interface Dependencies {
  device: Device
  connection: Connection
  settingsStore: SettingsStore
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
  onClose: OnClose
}

export function createMirror(dependencies: Dependencies) {
  const { device, connection, settingsStore, playHaptic, runInBackground, onClose } = dependencies
  const mirrorStore = createMirrorStore(settingsStore.getState().screenQuality)
  const pointerStore = createPointerStore()
  const macKeyboardStore = createMacKeyboardStore()

  const mirrorFeed = createMirrorFeed({ connection, device, mirrorStore, runInBackground })
  const sendInput = createSendInput({ connection, mirrorStore, runInBackground })
  const macKeyboard = createMacKeyboard({ macKeyboardStore, sendInput })
  const macPointer = createMacPointer({
    pointerStore,
    sendInput,
    onButton: macKeyboard.forgetTyped,
  })
  const trackpad = createTrackpad({ pointerStore, macPointer, macKeyboard, playHaptic })

  connection.on('screen.frame', mirrorFeed.receive)
  connection.on('screen.cursor', macPointer.followMac)
  connection.onConnect(mirrorFeed.startOrStop)
  connection.onDisconnect(mirrorFeed.startOrStop)
  const stopWatchingSettings = settingsStore.subscribe(({ screenQuality }, before) => {
    if (screenQuality !== before.screenQuality) mirrorFeed.setQuality(screenQuality)
  })
  onClose(stopWatchingSettings)
  onClose(device.lifecycle.onChange(mirrorFeed.startOrStop))
  onClose(mirrorFeed.close)

  return {
    store: mirrorStore,
    pointerStore,
    keyboardStore: macKeyboardStore,
    feed: mirrorFeed,
    pointer: macPointer,
    keyboard: macKeyboard,
    trackpad,
  }
}
