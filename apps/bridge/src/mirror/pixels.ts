import { bottomOf, type Rect, rightOf } from '@farperch/protocol'

import type { Point } from './desktop'

/** Rows of four-byte pixels, with no padding between them. */
export interface Pixels {
  bytes: Buffer
  width: number
  height: number
  order: 'rgba' | 'bgra'
}

/** Three-byte pixels, since sharp would spend most of its time on an alpha channel. */
export type RgbPixels = Omit<Pixels, 'order'>

/** Changes are found in squares of this many pixels. */
export const CELL_PX = 8

const ALL_BUT_EACH_LOWEST_BIT = 0xfefefe

const asWords = ({ bytes, width, height }: Pixels) =>
  new Int32Array(bytes.buffer, bytes.byteOffset, width * height)

export const boundsOf = ({ width, height }: Pick<Rect, 'width' | 'height'>): Rect => ({
  x: 0,
  y: 0,
  width,
  height,
})

export const scaleRect = ({ x, y, width, height }: Rect, factor: number): Rect => ({
  x: Math.floor(x * factor),
  y: Math.floor(y * factor),
  width: Math.floor(width * factor),
  height: Math.floor(height * factor),
})

/** Averages red, green and blue at once. The mask keeps one channel from spilling into the next. */
function blend(one = 0, other = 0): number {
  return (one & other) + (((one ^ other) & ALL_BUT_EACH_LOWEST_BIT) >> 1)
}

/** `rgb` has the source's size, or half of it. Halving averages four pixels, to keep text smooth. */
export function copyToRgb(source: Pixels, rgb: RgbPixels, rects: Rect[]): void {
  const words = asWords(source)
  const { bytes } = rgb
  const halvings = rgb.width < source.width ? 1 : 0
  const red = source.order === 'rgba' ? 0 : 2
  const blue = 2 - red

  for (const rect of rects) {
    const left = rect.x >> halvings
    const right = rightOf(rect) >> halvings

    for (let row = rect.y >> halvings; row < bottomOf(rect) >> halvings; row += 1) {
      let written = (row * rgb.width + left) * 3
      for (let column = left; column < right; column += 1) {
        const upper = (row * source.width + column) << halvings
        const lower = upper + source.width
        const pixel = halvings
          ? blend(blend(words[upper], words[upper + 1]), blend(words[lower], words[lower + 1]))
          : (words[upper] ?? 0)
        bytes[written + red] = pixel
        bytes[written + 1] = pixel >> 8
        bytes[written + blue] = pixel >> 16
        written += 3
      }
    }
  }
}

/** Halves the size if that leaves at least `leastSide`, since sharp is slow at Retina sizes. */
export function toRgb(source: Pixels, leastSide: number): RgbPixels {
  const divisor = Math.max(source.width, source.height) >= 2 * leastSide ? 2 : 1
  const width = Math.floor(source.width / divisor)
  const height = Math.floor(source.height / divisor)
  const rgb = { bytes: Buffer.allocUnsafe(width * height * 3), width, height }

  copyToRgb(source, rgb, [boundsOf(source)])
  return rgb
}

function markChangedCells(before: Int32Array, after: Int32Array, cells: Uint8Array): void {
  for (let cell = 0; cell < cells.length; cell += 1) {
    const end = Math.min((cell + 1) * CELL_PX, after.length)
    for (let column = cell * CELL_PX; column < end && !cells[cell]; column += 1) {
      if (before[column] !== after[column]) cells[cell] = 1
    }
  }
}

/** Yields each run of marked cells as `[start, end)`. */
function* runsOf(cells: Uint8Array): Generator<[number, number]> {
  let start = cells.indexOf(1)
  while (start !== -1) {
    const gap = cells.indexOf(0, start)
    const end = gap === -1 ? cells.length : gap
    yield [start, end]
    start = cells.indexOf(1, end)
  }
}

/** Writes `part` into `canvas` at a cell's corner, and returns the rects that changed. */
export function overwrite(canvas: Pixels, part: Pixels, at: Point): Rect[] {
  const canvasWords = asWords(canvas)
  const partWords = asWords(part)
  const changes: Rect[] = []

  function overwriteRow(row: number, changedCells: Uint8Array): void {
    const from = row * part.width
    const to = (at.y + row) * canvas.width + at.x
    const [fromEnd, toEnd] = [from + part.width, to + part.width]
    if (part.bytes.compare(canvas.bytes, 4 * to, 4 * toEnd, 4 * from, 4 * fromEnd) === 0) return

    const after = partWords.subarray(from, fromEnd)
    markChangedCells(canvasWords.subarray(to, toEnd), after, changedCells)
    canvasWords.set(after, to)
  }

  for (let top = 0; top < part.height; top += CELL_PX) {
    const height = Math.min(CELL_PX, part.height - top)
    const changedCells = new Uint8Array(Math.ceil(part.width / CELL_PX))
    for (let row = top; row < top + height; row += 1) overwriteRow(row, changedCells)

    for (const [start, end] of runsOf(changedCells)) {
      const width = Math.min(end * CELL_PX, part.width) - start * CELL_PX
      changes.push({ x: at.x + start * CELL_PX, y: at.y + top, width, height })
    }
  }
  return changes
}
