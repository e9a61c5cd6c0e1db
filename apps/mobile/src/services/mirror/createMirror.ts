import type { ScreenQuality } from '@farperch/protocol'

import type { Device } from '../../device/device'
import type { PlayHaptic } from '../../device/haptics'
import { createMacKeyboardStore } from '../../stores/macKeyboardStore'
import { createMirrorStore } from '../../stores/mirrorStore'
import { createPointerStore } from '../../stores/pointerStore'
import { createViewportStore } from '../../stores/viewportStore'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import { createInputSender } from './inputSender'
import { createMacKeyboard } from './macKeyboard'
import { createMacPointer } from './macPointer'
import { createMirrorFeed } from './mirrorFeed'
import { createPictureStack } from './pictureStack'
import { createTouchscreen } from './touchscreen'
import { createTrackpad } from './trackpad'
import { createViewport } from './viewport'

interface Dependencies {
  connection: Connection
  lifecycle: Device['lifecycle']
  quality: ScreenQuality
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
  onClose: OnClose
}

export function createMirror(dependencies: Dependencies) {
  const { connection, lifecycle, quality, playHaptic, runInBackground, onClose } = dependencies
  const mirrorStore = createMirrorStore(quality)
  const pointerStore = createPointerStore()
  const viewportStore = createViewportStore()
  const macKeyboardStore = createMacKeyboardStore()

  const pictures = createPictureStack(mirrorStore)
  const viewport = createViewport({ viewportStore, pointerStore })
  const feed = createMirrorFeed({
    connection,
    lifecycle,
    mirrorStore,
    pictures,
    viewport,
    runInBackground,
  })

  const input = createInputSender({ connection, mirrorStore, macKeyboardStore, runInBackground })
  const macKeyboard = createMacKeyboard({ macKeyboardStore, sendInput: input.send })
  const macPointer = createMacPointer({
    pointerStore,
    sendInput: input.send,
    takeModifiers: macKeyboard.takeModifiers,
  })
  const trackpad = createTrackpad({ viewport, macPointer, macKeyboard, playHaptic })
  const touchscreen = createTouchscreen({ mirrorStore, viewport, macPointer, playHaptic })

  connection.on('screen.frame', feed.receive)
  connection.on('screen.cursor', macPointer.followMac)
  connection.onConnect(feed.startOrStop)
  connection.onDisconnect(feed.startOrStop)
  onClose(pointerStore.subscribe(viewport.followCursor))
  onClose(viewportStore.subscribe(feed.followViewport))
  onClose(lifecycle.onChange(feed.startOrStop))
  onClose(feed.close)

  return {
    store: mirrorStore,
    feed,
    pictures,
    viewport,
    input,
    pointer: macPointer,
    keyboard: macKeyboard,
    trackpad,
    touchscreen,
  }
}
