import { isDeepStrictEqual } from 'node:util'

import type { Monitor, Window } from 'node-screenshots'

import type { DesktopWindow, Display, Layout } from '../desktop'

/** Anything smaller is a menu bar item, a tooltip or the like. */
const LEAST_WINDOW_SIDE = 64
/** These draw parts of macOS itself, some in clear windows that cover a whole display. */
const SYSTEM_APPS = /^(Dock|Window ?Server|WindowManager|Notification Cent(er|re))$/

const readBounds = (item: Monitor | Window) => ({
  x: item.x(),
  y: item.y(),
  width: item.width(),
  height: item.height(),
})

/** On macOS each getter lists all windows again, so the cheapest tests come first. */
function describeWindow(window: Window): DesktopWindow[] {
  try {
    if (window.height() < LEAST_WINDOW_SIDE) return []

    const app = window.appName()
    if (SYSTEM_APPS.test(app)) return []

    const bounds = readBounds(window)
    if (bounds.width < LEAST_WINDOW_SIDE) return []

    return [{ id: window.id(), pid: window.pid(), app, title: window.title(), bounds }]
  } catch {
    // The window has closed since it was listed.
    return []
  }
}

/** Gives nothing if the display has gone, moved or changed its size since it was listed. */
export async function findMonitor({ id, bounds }: Display): Promise<Monitor | undefined> {
  const { Monitor } = await import('node-screenshots')
  return Monitor.all().find(
    (each) => each.id() === id && isDeepStrictEqual(readBounds(each), bounds),
  )
}

export async function readLayout(): Promise<Layout> {
  const { Monitor, Window } = await import('node-screenshots')
  const monitors = Monitor.all()
  const main = monitors.find((monitor) => monitor.isPrimary()) ?? monitors[0]
  if (!main) throw new Error('no display is on')

  const displays = monitors.map((monitor) => ({
    id: monitor.id(),
    name: monitor.name(),
    isMain: monitor === main,
    bounds: readBounds(monitor),
    pixelsPerPoint: monitor.scaleFactor(),
  }))

  try {
    return { displays, windows: Window.all().flatMap(describeWindow) }
  } catch {
    // X11 has no list of windows without a window manager.
    return { displays, windows: [] }
  }
}
