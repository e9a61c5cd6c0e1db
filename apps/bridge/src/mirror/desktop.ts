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

/** Desktop coordinates are in points, from the main display's top left corner. */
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
  /** Always inside the display's bounds. */
  area: Rect
}

export interface EncodeRequest {
  quality: ScreenQuality
  /**
   * `patches` falls back to a whole frame when most of the picture has changed. `smallPatchesFirst`
   * also defers large changes to the next frame if there are small ones.
   */
  form: 'patches' | 'smallPatchesFirst' | 'wholeIfChanged' | 'whole'
}

export interface CaptureRequest extends CaptureArea, EncodeRequest {
  /** With `recent`, it is enough to capture around the latest changes. */
  scope: 'all' | 'recent'
}

export type EncodedFrame = ScreenImage | { patches: ScreenPatch[] }

/** Access to the displays, windows, pointer and keyboard, while one phone uses them. */
export interface DesktopSession {
  findMissingPermissions: () => Promise<ScreenPermission[]>
  /** Shows macOS's permission prompts. */
  requestPermissions: () => Promise<void>
  /**
   * Reading every window is slow on macOS. With `onlyIds`, only those and the front one are read,
   * unless a window has opened, closed or been reordered.
   */
  readLayout: (onlyIds?: number[]) => Promise<Layout>
  raise: (window: DesktopWindow) => Promise<void>
  /** Returns undefined if nothing has changed since the last capture. */
  capture: (request: CaptureRequest) => Promise<EncodedFrame | undefined>
  snapshot: (area: CaptureArea) => Promise<ScreenImage>
  findCursor: () => Promise<Point>
  /** The event's coordinates and distances are fractions of `bounds`. */
  perform: (event: MacInput, bounds: Rect) => Promise<void>
  close: () => Promise<void>
}

export interface Desktop {
  /** Only macOS has the two permissions. */
  needsPermissions: boolean
  open: () => DesktopSession
}

/** What the real desktop needs from its host. */
export interface Machine {
  processes: Processes
  findProgram: Host['findProgram']
}
