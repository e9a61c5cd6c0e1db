import type { Desktop, DesktopSession, Layout } from '@farperch/bridge/src/mirror/desktop'
import { isSimulator, toDesktopPoint } from '@farperch/bridge/src/mirror/sources'
import { type MacInput, SCREEN_PERMISSIONS, type ScreenPermission } from '@farperch/protocol'

import { edit, pressKey } from './keys'
import type { createPainter } from './painter'
import { createPointer } from './pointer'
import { type Box, createScene, PHONE, type Scene, SCREEN, TERMINAL } from './scene'

function readLayout(scene: Scene): Layout {
  const file = scene.files[scene.fileIndex]?.name
  const editor = { id: 1, app: 'Editor', title: `Tides — ${file}`, bounds: { ...scene.window } }
  const simulator = { id: 2, app: 'Simulator', title: scene.simulatorName, bounds: PHONE }
  const terminal = { id: 3, app: 'Terminal', title: 'Tides — zsh', bounds: TERMINAL }
  const windows = scene.space === 'editor' ? [editor, simulator] : [terminal]
  if (scene.isSimulatorInFront) windows.reverse()

  return {
    displays: [
      { id: 1, name: 'Built-in Retina Display', isMain: true, bounds: { x: 0, y: 0, ...SCREEN } },
    ],
    windows: windows.map((window) => ({ ...window, pid: window.id })),
  }
}

function switchOn() {
  const scene = createScene()
  const pointer = createPointer(scene)

  function react(event: MacInput, bounds: Box): void {
    if (event.kind === 'move') pointer.moveTo(toDesktopPoint(event, bounds))
    else if (event.kind === 'scroll') pointer.scroll(event.dy * bounds.height)
    else if (event.kind === 'key') pressKey(scene, event.key, event.modifiers)
    else if (event.kind === 'text') edit(scene, 0, event.text)
    else pointer.buttons[event.kind]()
  }

  return { scene, pointer, react }
}

/** A drawn Mac. Nothing is read or loaded until a phone looks at it. */
export function createDemoDesktop() {
  const denied = new Set<ScreenPermission>()
  let running: ReturnType<typeof switchOn> | undefined
  const mac = () => (running ??= switchOn())

  function open(): DesktopSession {
    let painter: ReturnType<typeof createPainter> | undefined
    const loadPainter = async () =>
      (painter ??= (await import('./painter')).createPainter(mac().scene))

    return {
      findMissingPermissions: () => Promise.resolve([...denied]),
      requestPermissions: () => Promise.resolve(),
      readLayout: () => Promise.resolve(readLayout(mac().scene)),
      raise(window) {
        mac().scene.isSimulatorInFront = isSimulator(window)
        return Promise.resolve()
      },
      capture: async (request) => (await loadPainter()).capture(request),
      snapshot: async (area) => (await loadPainter()).snapshot(area),
      findCursor: () => Promise.resolve(mac().pointer.cursor()),
      perform: (event, bounds) => Promise.resolve(mac().react(event, bounds)),
      close: () => Promise.resolve(),
    }
  }

  const controls: Record<string, () => unknown> = {
    desktop: () => ({ ...mac().scene, cursor: mac().pointer.cursor() }),
    'denied-permissions': () => [...denied],
  }
  for (const permission of SCREEN_PERMISSIONS) {
    controls[`deny-${permission}`] = () => [...denied.add(permission)]
    controls[`grant-${permission}`] = () => denied.delete(permission)
  }

  const desktop: Desktop = { needsPermissions: true, open }
  return { desktop, controls }
}
