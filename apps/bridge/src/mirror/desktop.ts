import type {
  MacInput,
  ScreenFrame,
  ScreenPermission,
  ScreenPoint,
  ScreenQuality,
} from '@farperch/protocol'

/** The main display, the pointer and the keys, for as long as one phone watches. */
export interface DesktopSession {
  findMissingPermissions: () => Promise<ScreenPermission[]>
  /** Gives nothing while the screen and the quality are as they were at the last capture. */
  capture: (quality: ScreenQuality) => Promise<ScreenFrame | undefined>
  findCursor: () => Promise<ScreenPoint>
  perform: (events: MacInput[]) => Promise<void>
  close: () => Promise<void>
}

export interface Desktop {
  /** Only macOS has the two permissions. */
  needsPermissions: boolean
  open: () => DesktopSession
}
