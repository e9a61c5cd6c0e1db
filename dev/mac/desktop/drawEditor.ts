import {
  type Box,
  layOut,
  LINE_HEIGHT,
  MENU_ITEMS,
  ROW_HEIGHT,
  type Scene,
  SIDEBAR_WIDTH,
  textOf,
} from './scene'
import { escapeText, label, MONO, MONO_CHARACTER_WIDTH, rect, windowFrame } from './svg'

const GUTTER_WIDTH = 52
const TOKEN = /\/\/.*|"[^"]*"|\w+|[^\w"/]+|./gu
const TOKEN_COLORS: [RegExp, string][] = [
  [/^\/\//, '#7f8c98'],
  [/^"/, '#fc6a5d'],
  [/^(import|struct|let|var|func|init|private|guard|else|return|try|throws|self)$/, '#fc5fa3'],
  [/^[A-Z]/, '#5dd8ff'],
  [/^\d/, '#d0bf69'],
]

function drawToken(token: string): string {
  const fill = TOKEN_COLORS.find(([pattern]) => pattern.test(token))?.[1] ?? '#e8e8ed'
  return `<tspan fill="${fill}">${escapeText(token)}</tspan>`
}

function drawLine(line: string, index: number): string {
  const y = index * LINE_HEIGHT + 19
  const number = label(String(index + 1), 36, y, { size: 13, fill: '#6c6c76', anchor: 'end' })
  return `${number}<text x="${GUTTER_WIDTH}" y="${y}" ${MONO}>${line.replace(TOKEN, drawToken)}</text>`
}

function drawCaret(scene: Scene, width: number): string {
  const linesAbove = textOf(scene).slice(0, scene.caret).split('\n')
  const x = GUTTER_WIDTH + (linesAbove.pop()?.length ?? 0) * MONO_CHARACTER_WIDTH
  const line = { y: linesAbove.length * LINE_HEIGHT, height: LINE_HEIGHT }
  const selected = scene.selectedLength * MONO_CHARACTER_WIDTH

  return [
    rect({ ...line, x: 0, width }, '#2b2d36'),
    rect({ ...line, x: x - selected, width: selected }, '#3f638b'),
    rect({ ...line, x, width: 2 }, '#ffffff'),
  ].join('')
}

function drawRows(names: string[], { x, y }: Box): string {
  return names.map((name, row) => label(name, x + 24, y + row * ROW_HEIGHT + 20)).join('')
}

export function drawEditor(scene: Scene): string {
  const { fileList, code, menu } = layOut(scene)
  const names = scene.files.map(({ name }) => name)
  const chosenY = fileList.y + scene.fileIndex * ROW_HEIGHT
  const chosen = { x: fileList.x + 10, y: chosenY, width: SIDEBAR_WIDTH - 20, height: ROW_HEIGHT }

  return [
    windowFrame(scene.window, `Tides — ${names[scene.fileIndex]}`),
    rect({ ...code, x: fileList.x + 4, width: SIDEBAR_WIDTH - 8 }, '#2c2b33', 9),
    label('Sources', fileList.x + 16, fileList.y - 12, { fill: '#9a9aa5', weight: 'bold' }),
    rect(chosen, '#2f62d8', 6),
    drawRows(names, fileList),
    `<svg x="${code.x}" y="${code.y}" width="${code.width}" height="${code.height}">`,
    `<g transform="translate(0 ${-scene.scrolled})">`,
    drawCaret(scene, code.width),
    ...textOf(scene).split('\n').map(drawLine),
    '</g></svg>',
    menu ? rect(menu, '#4a4a53', 8) + drawRows(MENU_ITEMS, menu) : '',
  ].join('')
}
