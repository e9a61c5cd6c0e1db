import { existsSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'

import type { Desktop, DesktopSession, Layout } from '@farperch/bridge/src/mirror/desktop'
import { toDesktopPoint } from '@farperch/bridge/src/mirror/sources'
import { type MacInput, SCREEN_PERMISSIONS, type ScreenPermission } from '@farperch/protocol'

import { edit, pressKey } from './keys'
import type { createPainter } from './painter'
import { createPointer } from './pointer'
import {
  type Box,
  boxOf,
  createScene,
  raise,
  type Scene,
  SCREEN,
  type WindowName,
  windowsIn,
} from './scene'

/** A window's id is its index in this list. */
const WINDOW_NAMES: WindowName[] = ['editor', 'simulator', 'macApp', 'terminal']

/** The stand-ins for Xcode's tools each write what they last launched to a file. */
function showLaunchedApps(scene: Scene, homeFolder: string): void {
  const read = (name: string) =>
    existsSync(join(homeFolder, name)) ? readFileSync(join(homeFolder, name), 'utf8') : ''
  const macApp = basename(read('.launched-app'), '.app')

  scene.simulatorName = read('.launched-simulator') || scene.simulatorName
  if (macApp && macApp !== scene.macAppName) {
    scene.macAppName = macApp
    raise(scene, 'macApp')
  }
}

function readLayout(scene: Scene): Layout {
  const { files, fileIndex, simulatorName, macAppName = '' } = scene
  const names = {
    editor: { app: 'Editor', title: `Tides — ${files[fileIndex]?.name}` },
    simulator: { app: 'Simulator', title: simulatorName },
    macApp: { app: macAppName, title: macAppName },
    terminal: { app: 'Terminal', title: 'Tides — zsh' },
  }

  return {
    displays: [
      { id: 1, name: 'Built-in Retina Display', isMain: true, bounds: { x: 0, y: 0, ...SCREEN } },
    ],
    windows: windowsIn(scene).map((name, index) => ({
      id: WINDOW_NAMES.indexOf(name),
      pid: 0,
      ...names[name],
      bounds: boxOf(scene, name),
      isAppActive: index === 0,
    })),
  }
}

function createDesktopState() {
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

/** A simulated desktop, drawn as SVG. Nothing is loaded until a phone views it. */
export function createDemoDesktop(homeFolder?: string) {
  const denied = new Set<ScreenPermission>()
  let running: ReturnType<typeof createDesktopState> | undefined
  const mac = () => (running ??= createDesktopState())

  function open(): DesktopSession {
    let painter: ReturnType<typeof createPainter> | undefined
    const loadPainter = async () =>
      (painter ??= (await import('./painter')).createPainter(mac().scene))

    return {
      findMissingPermissions: () => Promise.resolve([...denied]),
      requestPermissions: () => Promise.resolve(),
      readLayout() {
        if (homeFolder) showLaunchedApps(mac().scene, homeFolder)
        return Promise.resolve(readLayout(mac().scene))
      },
      raise: ({ id }) => Promise.resolve(raise(mac().scene, WINDOW_NAMES[id] ?? 'editor')),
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
