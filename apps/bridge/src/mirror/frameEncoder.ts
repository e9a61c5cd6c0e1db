import type { ScreenFrame, ScreenQuality } from '@farperch/protocol'
import sharp from 'sharp'

import { dropAlpha, halveToRgb, type Pixels } from './pixels'

export const FRAME_SETTINGS: Record<ScreenQuality, { maxSide: number; jpegQuality: number }> = {
  low: { maxSide: 900, jpegQuality: 50 },
  medium: { maxSide: 1280, jpegQuality: 70 },
  high: { maxSide: 2304, jpegQuality: 75 },
}

async function encode(rgba: Pixels, quality: ScreenQuality): Promise<ScreenFrame> {
  const { maxSide, jpegQuality } = FRAME_SETTINGS[quality]

  // sharp spends most of its time on the alpha channel and on a Retina display's extra pixels.
  const { bytes, ...size } = rgba.width >= 2 * maxSide ? halveToRgb(rgba) : dropAlpha(rgba)
  const { data, info } = await sharp(bytes, { raw: { ...size, channels: 3 } })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: jpegQuality })
    .toBuffer({ resolveWithObject: true })

  return { jpeg: data.toString('base64'), width: info.width, height: info.height }
}

/** The encoder gives nothing when it is handed the same pixels and quality as the last time. */
export function createFrameEncoder() {
  let last: { rgba: Pixels; quality: ScreenQuality } | undefined

  return async (rgba: Pixels, quality: ScreenQuality): Promise<ScreenFrame | undefined> => {
    const isUnchanged =
      last?.quality === quality &&
      last.rgba.width === rgba.width &&
      last.rgba.bytes.equals(rgba.bytes)
    if (isUnchanged) return undefined

    const frame = await encode(rgba, quality)
    last = { rgba, quality }
    return frame
  }
}
