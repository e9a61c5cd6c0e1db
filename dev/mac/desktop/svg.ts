import type { Box } from './scene'

export const MONO = `font-family="Menlo, 'DejaVu Sans Mono', monospace" font-size="16"`
export const MONO_CHARACTER_WIDTH = 9.63
const SANS = `font-family="'Helvetica Neue', 'Liberation Sans', sans-serif"`

export const escapeText = (text: string) =>
  text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)

export function rect({ x, y, width, height }: Box, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`
}

export function label(
  text: string,
  x: number,
  y: number,
  { size = 14, fill = '#e8e8ed', weight = 'normal', anchor = 'start' } = {},
): string {
  const style = `${SANS} font-size="${size}" font-weight="${weight}" text-anchor="${anchor}"`
  return `<text x="${x}" y="${y}" fill="${fill}" ${style}>${escapeText(text)}</text>`
}

export function windowFrame(box: Box, title: string): string {
  const { x, y, width, height } = box
  const lights = ['#ff5f57', '#febc2e', '#28c840'].map(
    (fill, index) => `<circle cx="${x + 22 + index * 21}" cy="${y + 20}" r="6.5" fill="${fill}"/>`,
  )

  return [
    rect({ x: x - 4, y: y + 2, width: width + 8, height: height + 8 }, '#00000030', 16),
    rect({ x: x - 1, y: y - 1, width: width + 2, height: height + 2 }, '#55555e', 13),
    rect(box, '#1f1f24', 12),
    ...lights,
    label(title, x + width / 2, y + 25, { weight: 'bold', anchor: 'middle' }),
  ].join('')
}
