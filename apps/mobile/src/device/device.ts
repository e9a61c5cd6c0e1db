import type { ByteTools } from '@farperch/protocol'
import type { ComponentType } from 'react'

import type { Database } from './database'
import type { Dictation } from './dictation'
import type { Files } from './files'
import type { PlayHaptic } from './haptics'
import type { Photos } from './photos'
import type { ServiceBrowser } from './serviceBrowser'
import type { OpenSocket } from './sockets'
import type { Widget } from './widget'

export interface Keychain {
  read: (name: string) => Promise<string | undefined>
  write: (name: string, secret: string) => Promise<void>
  remove: (name: string) => Promise<void>
}

/** For small settings only. */
export interface Preferences {
  read: (name: string) => string | undefined
  write: (name: string, value: string) => void
}

export interface Clipboard {
  read: () => Promise<string>
  write: (text: string) => void
}

export interface Links {
  open: (url: string) => Promise<void>
  /** The system's settings page for this app. */
  openSettings: () => Promise<void>
  /** Hears the link that launched the app, and each later one. Gives back the function that stops. */
  onReceive: (listener: (url: string) => void) => () => void
}

export interface Lifecycle {
  isInForeground: () => boolean
  /** Gives back the function that stops listening. */
  onChange: (listener: (isInForeground: boolean) => void) => () => void
}

export type CameraProblem = 'denied' | 'unavailable'

/** The camera fills its parent, and asks for permission when it mounts. */
export interface QrCameraProps {
  /** Called again and again while a code is in view. */
  onScan: (text: string) => void
  /** Called with nothing once the problem has passed. */
  onProblem: (problem: CameraProblem | undefined) => void
}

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
