import { isDeepStrictEqual } from 'node:util'

import type { Monitor, Window } from 'node-screenshots'

import type { DesktopWindow, Display, Layout } from '../desktop'

/** Anything smaller is a menu bar item, a tooltip or the like. */
const MIN_WINDOW_SIDE = 64
/** Parts of macOS itself, some with transparent windows that cover a whole display. */
const SYSTEM_APPS = /^(Dock|Window ?Server|WindowManager|Notification Cent(er|re))$/

/** `ids` also includes the windows that were filtered out. */
let lastList: { ids: number[]; windows: DesktopWindow[] } = { ids: [], windows: [] }

const readBounds = (item: Monitor | Window) => ({
  x: item.x(),
  y: item.y(),
  width: item.width(),
  height: item.height(),
})

/** On macOS each getter but `id` lists all windows again, so the cheapest checks come first. */
function describeWindow(window: Window): DesktopWindow[] {
  try {
    if (window.height() < MIN_WINDOW_SIDE) return []

    const app = window.appName()
    if (SYSTEM_APPS.test(app)) return []

    const bounds = readBounds(window)
    if (bounds.width < MIN_WINDOW_SIDE) return []

    const isAppActive = window.isFocused()
    return [{ id: window.id(), pid: window.pid(), app, title: window.title(), bounds, isAppActive }]
  } catch {
    // The window has closed since it was listed.
    return []
  }
}

function describeWindows(listed: Window[], onlyIds?: number[]): DesktopWindow[] {
  const ids = listed.map((window) => window.id())
  const known = lastList.windows
  const idsToRead =
    onlyIds && isDeepStrictEqual(ids, lastList.ids) ? [...onlyIds, known[0]?.id] : ids

  const windows = listed.flatMap((window) =>
    idsToRead.includes(window.id())
      ? describeWindow(window)
      : known.filter(({ id }) => id === window.id()),
  )
  lastList = { ids, windows }
  return windows
}

async function listMonitors(): Promise<Monitor[]> {
  const { Monitor } = await import('node-screenshots')
  const monitors = Monitor.all()
  if (monitors.length === 0) throw new Error('no display is on')

  return monitors
}

/** False if the display has gone, moved or changed its size since it was listed. */
export async function isDisplayUnchanged({ id, bounds }: Display): Promise<boolean> {
  const monitors = await listMonitors()
  return monitors.some((each) => each.id() === id && isDeepStrictEqual(readBounds(each), bounds))
}

export async function readLayout(onlyIds?: number[]): Promise<Layout> {
  const { Window } = await import('node-screenshots')
  const monitors = await listMonitors()
  const main = monitors.find((monitor) => monitor.isPrimary()) ?? monitors[0]

  const displays = monitors.map((monitor) => ({
    id: monitor.id(),
    name: monitor.name(),
    isMain: monitor === main,
    bounds: readBounds(monitor),
    pixelsPerPoint: monitor.scaleFactor(),
  }))

  try {
    return { displays, windows: describeWindows(Window.all(), onlyIds) }
  } catch {
    // X11 has no list of windows without a window manager.
    return { displays, windows: [] }
  }
}
