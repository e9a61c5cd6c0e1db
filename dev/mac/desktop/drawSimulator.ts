import { ALERT_BUTTONS, PHONE, type Scene } from './scene'
import { label, rect } from './svg'

const INK = '#14213d'
const BLUE = '#0a6cff'
const TIDES = [
  ['High', '4:12 AM'],
  ['Low', '10:31 AM'],
  ['High', '4:48 PM'],
  ['Low', '11:02 PM'],
] as const

const { x, y, width, height } = PHONE

function drawTide([kind, time]: (typeof TIDES)[number], index: number): string {
  const top = y + 310 + index * 56
  return [
    rect({ x: x + 24, y: top, width: width - 48, height: 48 }, '#ffffff', 12),
    label(kind, x + 40, top + 30, { size: 16, fill: INK, weight: 'bold' }),
    label(time, x + width - 40, top + 30, { size: 16, fill: INK, anchor: 'end' }),
  ].join('')
}

function drawAlert(): string {
  const middle = x + width / 2
  const words = { size: 15, fill: INK, weight: 'bold', anchor: 'middle' }
  const buttonsY = ALERT_BUTTONS.y

  return [
    rect({ x: x + 8, y: y + 8, width: width - 16, height: height - 16 }, '#00000055', 38),
    rect({ ...ALERT_BUTTONS, y: buttonsY - 80, height: 80 + ALERT_BUTTONS.height }, '#f4f4f7', 16),
    label('Allow “Tides” to use', middle, buttonsY - 46, words),
    label('your location?', middle, buttonsY - 25, words),
    rect({ ...ALERT_BUTTONS, height: 1 }, '#c9c9d0'),
    label('Don’t Allow', middle - 56, buttonsY + 27, { ...words, fill: BLUE, weight: 'normal' }),
    label('Allow', middle + 56, buttonsY + 27, { ...words, fill: BLUE }),
  ].join('')
}

export function drawSimulator({ isAskingForLocation }: Scene): string {
  return [
    rect(PHONE, '#0b0b0d', 46),
    rect({ x: x + 8, y: y + 8, width: width - 16, height: height - 16 }, '#e9eef8', 38),
    rect({ x: x + width / 2 - 42, y: y + 18, width: 84, height: 24 }, '#0b0b0d', 12),
    label('Tides', x + 26, y + 96, { size: 30, fill: INK, weight: 'bold' }),
    rect({ x: x + 24, y: y + 120, width: width - 48, height: 170 }, '#ffffff', 16),
    `<path d="M${x + 40} ${y + 205} q25 -110 51 0 t51 0 t51 0 t51 0" fill="none" stroke="${BLUE}" stroke-width="4"/>`,
    ...TIDES.map(drawTide),
    isAskingForLocation ? drawAlert() : '',
  ].join('')
}
