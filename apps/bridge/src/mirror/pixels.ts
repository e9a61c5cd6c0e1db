/** Rows of pixels, with no padding between them. */
export interface Pixels {
  bytes: Buffer
  width: number
  height: number
}

const ALL_BUT_EACH_LOWEST_BIT = 0xfefefe

/** Averages red, green and blue at once. The mask keeps one channel from spilling into the next. */
function blend(one = 0, other = 0): number {
  return (one & other) + (((one ^ other) & ALL_BUT_EACH_LOWEST_BIT) >> 1)
}

/** From RGBA to RGB at half the size. Each pixel is the average of four, which keeps text smooth. */
export function halveToRgb({ bytes, width, height }: Pixels): Pixels {
  const source = new Int32Array(bytes.buffer, bytes.byteOffset, width * height)
  const half = { width: Math.floor(width / 2), height: Math.floor(height / 2) }
  const rgb = Buffer.allocUnsafe(half.width * half.height * 3)
  let written = 0

  for (let row = 0; row < half.height; row += 1) {
    for (let column = 0; column < half.width; column += 1) {
      const upper = 2 * (row * width + column)
      const lower = upper + width
      const pixel = blend(
        blend(source[upper], source[upper + 1]),
        blend(source[lower], source[lower + 1]),
      )
      rgb[written] = pixel
      rgb[written + 1] = pixel >> 8
      rgb[written + 2] = pixel >> 16
      written += 3
    }
  }
  return { bytes: rgb, ...half }
}

/** From RGBA to RGB. */
export function dropAlpha({ bytes, width, height }: Pixels): Pixels {
  const source = new Int32Array(bytes.buffer, bytes.byteOffset, width * height)
  const rgb = Buffer.allocUnsafe(source.length * 3)

  for (let index = 0; index < source.length; index += 1) {
    const pixel = source[index] ?? 0
    rgb[3 * index] = pixel
    rgb[3 * index + 1] = pixel >> 8
    rgb[3 * index + 2] = pixel >> 16
  }
  return { bytes: rgb, width, height }
}
