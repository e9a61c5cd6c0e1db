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

/** A synchronous key-value store, for small settings only. */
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
  /** Opens this app's page in the system's settings. */
  openSettings: () => Promise<void>
  /** Reports the URL that launched the app, and each later one. Returns an unsubscribe. */
  onReceive: (listener: (url: string) => void) => () => void
}

export interface Lifecycle {
  isInForeground: () => boolean
  /** Returns an unsubscribe function. */
  onChange: (listener: (isInForeground: boolean) => void) => () => void
}

export type CameraProblem = 'denied' | 'unavailable'

/** The camera fills its parent, and asks for permission when it mounts. */
export interface QrCameraProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void
  /** Called with undefined once the problem has cleared. */
  onProblem: (problem: CameraProblem | undefined) => void
}

/** Every native capability that the app uses. The preview and the tests pass in stand-ins. */
export interface Device {
  /** The name that the bridge shows for this phone. */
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
