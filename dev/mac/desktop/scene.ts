import { readFileSync } from 'node:fs'
import { join } from 'node:path'

export const SCREEN = { width: 1280, height: 800 }
export const MENU_BAR_HEIGHT = 28
const TITLE_HEIGHT = 40
export const SIDEBAR_WIDTH = 190
export const LINE_HEIGHT = 26
export const ROW_HEIGHT = 30

export const MENU_ITEMS = ['Jump to Top', 'Jump to End']
const FILES = ['TideTable.swift', 'main.swift', 'Station.swift', 'Tide.swift']

export interface Point {
  x: number
  y: number
}

export interface Box extends Point {
  width: number
  height: number
}

interface OpenFile {
  name: string
  text: string
}

export type WindowName = 'editor' | 'simulator' | 'macApp' | 'terminal'

export type Scene = ReturnType<typeof createScene>

function openFile(name: string): OpenFile {
  return { name, text: readFileSync(join(__dirname, '../projects/Tides/Sources', name), 'utf8') }
}

/** The simulated Mac's state: an editor and a simulator on one desktop, a terminal on the next. */
export function createScene() {
  return {
    space: 'editor' as 'editor' | 'terminal',
    showsOverview: false,
    window: { x: 48, y: 64, width: 860, height: 620 },
    files: FILES.map(openFile),
    fileIndex: 0,
    caret: 0,
    selectedLength: 0,
    scrolled: 0,
    menuAt: undefined as Point | undefined,
    simulatorName: 'iPhone 17',
    /** Set once a Run has launched an app on the Mac itself. */
    macAppName: undefined as string | undefined,
    chosenVoyage: 0,
    /** Front to back. */
    windowOrder: ['editor', 'simulator'] as WindowName[],
    isAskingForLocation: true,
    stationSearch: '',
    /** How far a drag has moved the app's list up. */
    tidesScrolled: 0,
    chosenTide: undefined as number | undefined,
    /** Where the button is down in the simulator, which draws a finger there. */
    fingerAt: undefined as Point | undefined,
    terminalLines: [''],
    lastShortcut: '',
  }
}

export const textOf = (scene: Scene) => scene.files[scene.fileIndex]?.text ?? ''

export function isInside({ x, y }: Point, box: Box): boolean {
  return x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height
}

export const TERMINAL: Box = { x: 220, y: 130, width: 840, height: 480 }
export const PHONE: Box = { x: 950, y: 74, width: 284, height: 600 }
export const ALERT_BUTTONS: Box = { x: PHONE.x + 30, y: PHONE.y + 330, width: 224, height: 44 }

export const MAC_APP: Box = { x: 420, y: 170, width: 460, height: 400 }
export const VOYAGE_LIST: Box = { x: MAC_APP.x + 16, y: MAC_APP.y + 52, width: 428, height: 330 }
export const VOYAGE_ROW_HEIGHT = 66

export const windowsIn = (scene: Scene, space = scene.space): WindowName[] =>
  space === 'editor' ? scene.windowOrder : ['terminal']

export const boxOf = (scene: Scene, name: WindowName): Box =>
  ({ editor: { ...scene.window }, simulator: PHONE, macApp: MAC_APP, terminal: TERMINAL })[name]

export function raise(scene: Scene, name: WindowName): void {
  if (name !== 'terminal') scene.windowOrder = [...new Set([name, ...scene.windowOrder])]
}

export const TIDE_ROW_HEIGHT = 56
export const TIDE_LIST: Box = { x: PHONE.x + 24, y: PHONE.y + 304, width: 236, height: 262 }
export const TIDES = ['04:12', '10:31', '16:48', '23:02', '05:01', '11:19', '17:36', '23:50']

/** Computes the editor's layout, for both drawing and hit testing. */
export function layOut({ window: { x, y, width, height }, files, menuAt }: Scene) {
  const top = y + TITLE_HEIGHT
  return {
    fileList: { x, y: top + 38, width: SIDEBAR_WIDTH, height: files.length * ROW_HEIGHT },
    code: {
      x: x + SIDEBAR_WIDTH,
      y: top,
      width: width - SIDEBAR_WIDTH,
      height: height - TITLE_HEIGHT - 8,
    },
    menu: menuAt && { ...menuAt, width: 170, height: MENU_ITEMS.length * ROW_HEIGHT },
  }
}
