import { createFrameEncoder, FRAME_SETTINGS } from '@farperch/bridge/src/mirror/frameEncoder'
import type { ScreenQuality } from '@farperch/protocol'
import sharp from 'sharp'

import { drawScene } from './drawScene'
import { type Scene, SCREEN } from './scene'

const SVG_DOTS_PER_INCH = 72

/** Paints a scene as a frame, unless it looks as it did the last time. */
export function createPainter() {
  const encodeIfChanged = createFrameEncoder()
  let last = ''

  return async (scene: Scene, quality: ScreenQuality) => {
    const svg = drawScene(scene)
    if (last === quality + svg) return undefined
    last = quality + svg

    const density = (SVG_DOTS_PER_INCH * FRAME_SETTINGS[quality].maxSide) / SCREEN.width
    const { data, info } = await sharp(Buffer.from(svg), { density })
      .raw()
      .toBuffer({ resolveWithObject: true })
    return encodeIfChanged({ bytes: data, width: info.width, height: info.height }, quality)
  }
}
