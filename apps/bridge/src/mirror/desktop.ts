import type {
  MacInput,
  Rect,
  ScreenImage,
  ScreenPatch,
  ScreenPermission,
  ScreenQuality,
} from '@farperch/protocol'

import type { Host } from '../host'
import type { Processes } from '../system/processes'

/** Places and bounds on the desktop are in points, from the main display's top left corner. */
export interface Point {
  x: number
  y: number
}

export interface Display {
  id: number
  name: string
  isMain: boolean
  bounds: Rect
  /** 2 on a Retina display. Absent when it could not be read. */
  pixelsPerPoint?: number
}

export interface DesktopWindow {
  id: number
  pid: number
  app: string
  title: string
  bounds: Rect
  /** Keys go to the active app. */
  isAppActive: boolean
}

export interface Layout {
  displays: Display[]
  /** Front to back. */
  windows: DesktopWindow[]
}

export interface CaptureArea {
  display: Display
  /** Lies inside the display. */
  area: Rect
}

export interface EncodeRequest {
  quality: ScreenQuality
  /**
   * `patches` gives a whole frame instead when most of the picture has changed. `smallPatchesFirst`
   * is the same, but if there are small changes it leaves the large ones for the next frame.
   */
  form: 'patches' | 'smallPatchesFirst' | 'wholeIfChanged' | 'whole'
}

export interface CaptureRequest extends CaptureArea, EncodeRequest {
  /** With `recent`, it is enough to capture around the latest changes. */
  scope: 'all' | 'recent'
}

export type EncodedFrame = ScreenImage | { patches: ScreenPatch[] }

/** The displays, the windows, the pointer and the keys, for as long as one phone uses them. */
export interface DesktopSession {
  findMissingPermissions: () => Promise<ScreenPermission[]>
  /** Makes macOS ask the user at the desk. */
  requestPermissions: () => Promise<void>
  /**
   * Reading every window is slow on macOS. With `onlyIds`, it reads just those and the front one,
   * unless a window has opened, closed or changed its place in the order.
   */
  readLayout: (onlyIds?: number[]) => Promise<Layout>
  raise: (window: DesktopWindow) => Promise<void>
  /** Gives nothing while the picture is as it was at the last capture. */
  capture: (request: CaptureRequest) => Promise<EncodedFrame | undefined>
  snapshot: (area: CaptureArea) => Promise<ScreenImage>
  findCursor: () => Promise<Point>
  /** The event's places and distances are fractions of `bounds`. */
  perform: (event: MacInput, bounds: Rect) => Promise<void>
  close: () => Promise<void>
}

export interface Desktop {
  /** Only macOS has the two permissions. */
  needsPermissions: boolean
  open: () => DesktopSession
}

/** What the real desktop needs of the computer that it runs on. */
export interface Machine {
  processes: Processes
  findProgram: Host['findProgram']
}
