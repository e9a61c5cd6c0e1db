import type { ByteTools } from '@farperch/protocol'
import type { ComponentType } from 'react'

import type { Clipboard } from './clipboard'
import type { Database } from './database'
import type { Dictation } from './dictation'
import type { Files } from './files'
import type { PlayHaptic } from './haptics'
import type { Keychain } from './keychain'
import type { Lifecycle } from './lifecycle'
import type { Links } from './links'
import type { Photos } from './photos'
import type { Preferences } from './preferences'
import type { QrCameraProps } from './qrCamera'
import type { ServiceBrowser } from './serviceBrowser'
import type { OpenSocket } from './sockets'
import type { Widget } from './widget'

/** All that only a phone has. The preview and the tests hand in their own. */
export interface Device {
  /** How the bridge lists this phone. */
  phoneName: string
  byteTools: ByteTools
  openSocket: OpenSocket
  openDatabase: () => Promise<Database>
  keychain: Keychain
  preferences: Preferences
  serviceBrowser: ServiceBrowser
  photos: Photos
  files: Files
  dictation: Dictation
  playHaptic: PlayHaptic
  /** Keeps the screen on until the function that it returns is called. */
  keepAwake: () => () => void
  clipboard: Clipboard
  share: (text: string) => Promise<void>
  links: Links
  lifecycle: Lifecycle
  widget: Widget
  QrCamera: ComponentType<QrCameraProps>
  /** Fills its parent, and blurs what is behind it. */
  Blur: ComponentType
}
