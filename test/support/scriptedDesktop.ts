import type { Desktop, DesktopSession, Layout } from '@farperch/bridge/src/mirror/desktop'
import type { MacInput, ScreenPermission } from '@farperch/protocol'

const DISPLAY = { x: 0, y: 0, width: 1280, height: 800 }
const PATCH = { x: 0, y: 0, width: 16, height: 16 }

/** A desktop whose "JPEG" is a word. Scrolling changes it, and so does `show`. */
export function createScriptedDesktop() {
  const editor = {
    id: 1,
    pid: 1,
    app: 'Xcode',
    title: 'Tides',
    bounds: { ...DISPLAY, width: 700 },
    isAppActive: false,
  }
  const simulator = {
    id: 2,
    pid: 2,
    app: 'Simulator',
    title: 'iPhone 17',
    bounds: { x: 800, y: 100, width: 301, height: 601 },
    isAppActive: true,
  }
  const layout: Layout = {
    displays: [{ id: 1, name: 'Studio Display', isMain: true, bounds: DISPLAY }],
    windows: [editor, simulator],
  }
  const cursor = { x: 640, y: 400 }
  const input: MacInput[] = []
  const missingPermissions: ScreenPermission[] = []
  let jpeg = 'desktop'
  let hasChanged = false

  function show(word: string): void {
    jpeg = word
    hasChanged = true
  }

  const session: DesktopSession = {
    findMissingPermissions: () => Promise.resolve([...missingPermissions]),
    requestPermissions: () => Promise.resolve(),
    readLayout: () => Promise.resolve(JSON.parse(JSON.stringify(layout)) as Layout),
    raise: () => Promise.resolve(),
    capture({ form, area: { width, height } }) {
      const isDue = hasChanged || form === 'whole'
      hasChanged = false
      const frame = form.startsWith('whole')
        ? { jpeg, width, height }
        : { patches: [{ ...PATCH, jpeg }] }
      return Promise.resolve(isDue ? frame : undefined)
    },
    snapshot: ({ area: { width, height } }) => Promise.resolve({ jpeg: btoa(jpeg), width, height }),
    findCursor: () => Promise.resolve({ ...cursor }),
    perform(event) {
      input.push(event)
      if (event.kind === 'scroll') show('scrolled')
      return Promise.resolve()
    },
    close: () => Promise.resolve(),
  }

  const desktop: Desktop = { needsPermissions: true, open: () => session }
  return { desktop, session, layout, simulator, cursor, input, missingPermissions, show }
}
