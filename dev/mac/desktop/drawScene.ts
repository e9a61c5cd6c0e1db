import { drawEditor } from './drawEditor'
import { drawSimulator } from './drawSimulator'
import {
  type Box,
  LINE_HEIGHT,
  MAC_APP,
  MENU_BAR_HEIGHT,
  type Scene,
  SCREEN,
  TERMINAL,
  VOYAGE_LIST,
  VOYAGE_ROW_HEIGHT,
  windowsIn,
} from './scene'
import { escapeText, label, MONO, rect, windowFrame } from './svg'

const WHOLE_SCREEN = { x: 0, y: 0, ...SCREEN }
const WALLPAPER = `<linearGradient id="wallpaper" x2="1" y2="1"><stop stop-color="#27408f"/><stop offset="1" stop-color="#963c52"/></linearGradient>`
const MENUS = ['File', 'Edit', 'View', 'Window', 'Help']
const DOCK_APPS = [
  ['#3d9bf5', '◐'],
  ['#1f6fe5', '{ }'],
  ['#16161a', '>_'],
  ['#35b8a6', '≈'],
  ['#f0b429', '≡'],
  ['#e5533d', '@'],
] as const
const TERMINAL_ROWS = 16
const VOYAGES = [
  ['Harbour to the point', '4 nm'],
  ['Round the island', '18 nm'],
  ['Up the estuary', '7 nm'],
  ['Night crossing', '42 nm'],
  ['Home on the flood', '11 nm'],
] as const

function drawTerminal({ terminalLines }: Scene): string {
  const lines = terminalLines.slice(-TERMINAL_ROWS).map((line, row, shown) => {
    const caret = row === shown.length - 1 ? '▌' : ''
    const place = `x="${TERMINAL.x + 18}" y="${TERMINAL.y + 68 + row * LINE_HEIGHT}"`
    return `<text ${place} fill="#e8e8ed" ${MONO}><tspan fill="#56cf8a">Tides %</tspan> ${escapeText(line)}${caret}</text>`
  })
  return windowFrame(TERMINAL, 'Tides — zsh') + lines.join('')
}

function drawMacApp({ macAppName = '', chosenVoyage }: Scene): string {
  const rows = VOYAGES.map(([route, distance], index) => {
    const { x, width } = VOYAGE_LIST
    const y = VOYAGE_LIST.y + index * VOYAGE_ROW_HEIGHT
    return [
      rect({ x, y, width, height: 58 }, index === chosenVoyage ? '#2f62d8' : '#2c2b33', 9),
      label(route, x + 16, y + 35, { size: 17, weight: 'bold' }),
      label(distance, x + width - 16, y + 35, { size: 17, anchor: 'end' }),
    ].join('')
  })
  return windowFrame(MAC_APP, macAppName) + rows.join('')
}

function drawSpace(scene: Scene, space: Scene['space']): string {
  const draw = {
    editor: drawEditor,
    simulator: drawSimulator,
    macApp: drawMacApp,
    terminal: drawTerminal,
  }
  const windows = windowsIn(scene, space).map((name) => draw[name](scene))

  return rect(WHOLE_SCREEN, 'url(#wallpaper)') + windows.reverse().join('')
}

function drawOverview(scene: Scene): string {
  const spaces = (['editor', 'terminal'] as const).map((space, index) => {
    const x = 43 + index * 619
    const outline = space === scene.space ? '#4f8dff' : '#ffffff30'
    return [
      rect({ x: x - 5, y: 185, width: 586, height: 370 }, outline, 6),
      `<g transform="translate(${x} 190) scale(0.45)">${drawSpace(scene, space)}</g>`,
      label(`Desktop ${index + 1}`, x + 288, 592, { size: 20, anchor: 'middle' }),
    ].join('')
  })
  return rect(WHOLE_SCREEN, '#241f3a') + spaces.join('')
}

function drawMenuBar({ space, lastShortcut }: Scene): string {
  return [
    rect({ ...WHOLE_SCREEN, height: MENU_BAR_HEIGHT }, '#00000050'),
    label(space === 'editor' ? 'Editor' : 'Terminal', 22, 19, { weight: 'bold' }),
    label(MENUS.join('      '), 104, 19),
    label(`${lastShortcut}      Demo Mac      9:41`, SCREEN.width - 20, 19, { anchor: 'end' }),
  ].join('')
}

function drawDock(): string {
  const width = DOCK_APPS.length * 62 + 10
  const x = (SCREEN.width - width) / 2
  const icons = DOCK_APPS.map(([fill, mark], index) => {
    const left = x + 10 + index * 62
    const tile = rect({ x: left, y: 730, width: 52, height: 52 }, fill, 13)
    return tile + label(mark, left + 26, 764, { size: 24, weight: 'bold', anchor: 'middle' })
  })
  return rect({ x, y: 720, width, height: 72 }, '#ffffff30', 20) + icons.join('')
}

/** Returns an SVG of part of the screen. As on a real Mac, it omits the cursor. */
export function drawScene(scene: Scene, { x, y, width, height }: Box): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" xml:space="preserve" width="${width}" height="${height}" viewBox="${x} ${y} ${width} ${height}">`,
    WALLPAPER,
    scene.showsOverview ? drawOverview(scene) : drawSpace(scene, scene.space),
    drawMenuBar(scene),
    drawDock(),
    '</svg>',
  ].join('')
}
