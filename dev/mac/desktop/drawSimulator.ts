import { ALERT_BUTTONS, PHONE, type Scene, TIDE_LIST, TIDE_ROW_HEIGHT, TIDES } from './scene'
import { label, rect } from './svg'

const INK = '#14213d'
const BLUE = '#0a6cff'
const SEARCH_FIELD_LENGTH = 22

const { x, y, width, height } = PHONE

function drawTides({ tidesScrolled, chosenTide }: Scene): string {
  const rows = TIDES.map((time, index) => {
    const top = index * TIDE_ROW_HEIGHT - tidesScrolled
    const [background, fill] = index === chosenTide ? [BLUE, '#ffffff'] : ['#ffffff', INK]
    return [
      rect({ x: 0, y: top, width: TIDE_LIST.width, height: 48 }, background, 12),
      label(index % 2 === 0 ? 'High' : 'Low', 16, top + 30, { size: 16, fill, weight: 'bold' }),
      label(time, TIDE_LIST.width - 16, top + 30, { size: 16, fill, anchor: 'end' }),
    ].join('')
  })
  return `<svg x="${TIDE_LIST.x}" y="${TIDE_LIST.y}" width="${TIDE_LIST.width}" height="${TIDE_LIST.height}">${rows.join('')}</svg>`
}

function drawSearchField({ stationSearch }: Scene): string {
  const shown = Array.from(stationSearch).slice(-SEARCH_FIELD_LENGTH).join('')
  return [
    rect({ x: x + 24, y: y + 112, width: width - 48, height: 36 }, '#d9e0ee', 10),
    label(shown || 'Search stations', x + 36, y + 135, { size: 15, fill: shown ? INK : '#5c6880' }),
  ].join('')
}

function drawAlert(): string {
  const middle = x + width / 2
  const textStyle = { size: 15, fill: INK, weight: 'bold', anchor: 'middle' }
  const buttonsY = ALERT_BUTTONS.y

  return [
    rect({ x: x + 8, y: y + 8, width: width - 16, height: height - 16 }, '#00000055', 38),
    rect({ ...ALERT_BUTTONS, y: buttonsY - 80, height: 80 + ALERT_BUTTONS.height }, '#f4f4f7', 16),
    label('Allow “Tides” to use', middle, buttonsY - 46, textStyle),
    label('your location?', middle, buttonsY - 25, textStyle),
    rect({ ...ALERT_BUTTONS, height: 1 }, '#c9c9d0'),
    label('Don’t Allow', middle - 56, buttonsY + 27, {
      ...textStyle,
      fill: BLUE,
      weight: 'normal',
    }),
    label('Allow', middle + 56, buttonsY + 27, { ...textStyle, fill: BLUE }),
  ].join('')
}

export function drawSimulator(scene: Scene): string {
  const { isAskingForLocation, fingerAt } = scene

  return [
    rect(PHONE, '#17161a', 11),
    rect(PHONE, '#000000', 46),
    rect({ x: x + 8, y: y + 8, width: width - 16, height: height - 16 }, '#e9eef8', 38),
    rect({ x: x + width / 2 - 42, y: y + 18, width: 84, height: 24 }, '#0b0b0d', 12),
    label('Tides', x + 26, y + 96, { size: 30, fill: INK, weight: 'bold' }),
    drawSearchField(scene),
    rect({ x: x + 24, y: y + 160, width: width - 48, height: 132 }, '#ffffff', 16),
    `<path d="M${x + 40} ${y + 226} q25 -90 51 0 t51 0 t51 0 t51 0" fill="none" stroke="${BLUE}" stroke-width="4"/>`,
    drawTides(scene),
    isAskingForLocation ? drawAlert() : '',
    fingerAt ? `<circle cx="${fingerAt.x}" cy="${fingerAt.y}" r="18" fill="#00000040"/>` : '',
  ].join('')
}
