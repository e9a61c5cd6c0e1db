import { setTimeout as sleep } from 'node:timers/promises'

import {
  areaOf,
  containsRect,
  FarperchError,
  intersectRects,
  type Rect,
  type ScreenSource,
} from '@farperch/protocol'

import type { CaptureArea, DesktopSession, DesktopWindow, Layout, Point } from './desktop'

/** Xcode 27 renamed the app. */
const SIMULATOR_NAME = /^(Simulator|Device ?Hub)$/
/** A simulator's title may end in its system, as in "iPhone 17 – iOS 26.0". */
const TITLE_SUFFIX = / [–—-] [^–—-]*$/

/** An app that has only just been launched has no window yet. */
const LAUNCH_WAIT_MS = 5000
const LAUNCH_POLL_MS = 250
const MIN_AREA_SIDE = 16

type WindowSource = Extract<ScreenSource, { kind: 'window' }>

/** A view's current position on the desktop. */
export interface PlacedView extends CaptureArea {
  /** The source's bounds, clipped to its display. */
  bounds: Rect
  /** `area`, as fractions of `bounds`. */
  region: Rect
}

export const isSimulator = ({ app }: DesktopWindow) => SIMULATOR_NAME.test(app)

/** macOS names a window's owner by the app's display name, so "TideTable.app" may be "Tide Table". */
const toNameKey = (name: string) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s_-]/g, '')
const isSameName = (one: string, other: string) => toNameKey(one) === toNameKey(other)

function findWindow({ windows }: Layout, { id, app, title }: WindowSource) {
  const isOfApp = (window: DesktopWindow) =>
    SIMULATOR_NAME.test(app) ? isSimulator(window) : isSameName(window.app, app)
  const hasTitle = (window: DesktopWindow) =>
    title === undefined ||
    isSameName(window.title, title) ||
    isSameName(window.title.replace(TITLE_SUFFIX, ''), title)

  const ofApp = windows.filter(isOfApp)
  return ofApp.find((window) => window.id === id) ?? ofApp.find(hasTitle)
}

function refuseMissing({ app, title = app }: WindowSource): never {
  throw new FarperchError(
    'not_found',
    `“${title}” isn’t on the Mac’s screen. It may be closed, minimised or on another desktop.`,
  )
}

/** Brings a window's app to the front, and pins the source to that window's id. */
export async function openSource(
  session: DesktopSession,
  source: ScreenSource,
  signal: AbortSignal,
): Promise<ScreenSource> {
  if (source.kind === 'display') return source

  const giveUpAt = performance.now() + (source.id === undefined ? LAUNCH_WAIT_MS : 0)
  while (!signal.aborted) {
    const window = findWindow(await session.readLayout(), source)
    if (window) {
      await session.raise(window)
      return { ...source, id: window.id }
    }
    if (performance.now() >= giveUpAt) refuseMissing(source)
    await sleep(LAUNCH_POLL_MS)
  }
  return source
}

function locateDisplay({ displays }: Layout, id: number | undefined) {
  const display = displays.find((each) => (id === undefined ? each.isMain : each.id === id))
  if (!display) throw new FarperchError('not_found', 'That display is no longer connected.')

  return { display, bounds: display.bounds }
}

function locateWindow(layout: Layout, source: WindowSource) {
  const window = findWindow(layout, source) ?? refuseMissing(source)
  const [largestPart] = layout.displays
    .map((display) => ({ display, bounds: intersectRects(display.bounds, window.bounds) }))
    .filter(({ bounds }) => areaOf(bounds) > 0)
    .sort((one, other) => areaOf(other.bounds) - areaOf(one.bounds))

  return largestPart ?? refuseMissing(source)
}

/** Converts a span from fractions of `total` to whole points inside it. */
function toSpan(start: number, length: number, total: number): [number, number] {
  const points = Math.min(Math.max(Math.round(length * total), MIN_AREA_SIDE), total)
  return [Math.min(Math.round(start * total), total - points), points]
}

export function placeView(layout: Layout, source: ScreenSource, region: Rect): PlacedView {
  const { display, bounds } =
    source.kind === 'display' ? locateDisplay(layout, source.id) : locateWindow(layout, source)
  const [x, width] = toSpan(region.x, region.width, bounds.width)
  const [y, height] = toSpan(region.y, region.height, bounds.height)

  return {
    display,
    bounds,
    area: { x: bounds.x + x, y: bounds.y + y, width, height },
    region: {
      x: x / bounds.width,
      y: y / bounds.height,
      width: width / bounds.width,
      height: height / bounds.height,
    },
  }
}

/** Lists the windows under the point, with their bounds, front to back. */
export function findWindowsAt({ windows }: Layout, point: Point) {
  return windows
    .filter(({ bounds }) => containsRect(bounds, { ...point, width: 1, height: 1 }))
    .map(({ id, bounds }) => ({ id, bounds }))
}

/** Returns the active app if none of its windows is within the bounds. */
export function findHiddenActiveApp({ windows }: Layout, bounds: Rect): string | undefined {
  const active = windows.filter(({ isAppActive }) => isAppActive)
  const isInView = active.some((window) => areaOf(intersectRects(window.bounds, bounds)) > 0)
  return isInView ? undefined : active[0]?.app
}

export function toDesktopPoint(fraction: Point, { x, y, width, height }: Rect): Point {
  return {
    x: x + Math.round(fraction.x * (width - 1)),
    y: y + Math.round(fraction.y * (height - 1)),
  }
}

export function toFractions(point: Point, { x, y, width, height }: Rect): Point {
  const toFraction = (place: number, length: number) =>
    Math.min(Math.max(place / Math.max(length - 1, 1), 0), 1)

  return { x: toFraction(point.x - x, width), y: toFraction(point.y - y, height) }
}
