import type { Database } from '../device/database'
import type { Device } from '../device/device'
import type { PlayHaptic } from '../device/haptics'
import type { ConnectionStore } from '../stores/connectionStore'
import type { SettingsStore } from '../stores/settingsStore'
import type { OnClose } from './cleanUps'
import type { Connection } from './connection/connection'
import type { CallEventually } from './connection/owedCalls'
import type { RunInBackground } from './toasts'

/** What the app hands to each of its features. */
export interface AppContext {
  device: Device
  database: Database
  settingsStore: SettingsStore
  /** Silent when the user has turned haptics off. */
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
  /** A new UUID. */
  createId: () => string
  /** Registers work for when the app closes or, in a Mac's context, that Mac does. */
  onClose: OnClose
}

/** The same, for the features of the Mac that is open. */
export interface MacContext extends AppContext {
  macId: string
  connection: Connection
  connectionStore: ConnectionStore
  callEventually: CallEventually
}
