import { createMacKeyboardStore } from '../../stores/macKeyboardStore'
import { createMirrorStore } from '../../stores/mirrorStore'
import { createPointerStore } from '../../stores/pointerStore'
import type { MacContext } from '../contexts'
import { createMacKeyboard } from './macKeyboard'
import { createMacPointer } from './macPointer'
import { createMirrorFeed } from './mirrorFeed'
import { createSendInput } from './sendInput'
import { createTrackpad } from './trackpad'

export function openMirror(context: MacContext) {
  const { connection, device, settingsStore, playHaptic, onClose } = context
  const mirrorStore = createMirrorStore(settingsStore.getState().screenQuality)
  const pointerStore = createPointerStore()
  const macKeyboardStore = createMacKeyboardStore()

  const mirrorFeed = createMirrorFeed({ ...context, mirrorStore })
  const sendInput = createSendInput({ ...context, mirrorStore })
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
    mirrorStore,
    pointerStore,
    macKeyboardStore,
    mirrorFeed,
    macPointer,
    macKeyboard,
    trackpad,
  }
}
