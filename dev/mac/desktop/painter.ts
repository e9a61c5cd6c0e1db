import type { CaptureArea, CaptureRequest } from '@farperch/bridge/src/mirror/desktop'
import {
  createFrameEncoder,
  encodeSnapshot,
  FRAME_SETTINGS,
} from '@farperch/bridge/src/mirror/frameEncoder'
import type { Pixels } from '@farperch/bridge/src/mirror/pixels'
import sharp from 'sharp'

import { drawScene } from './drawScene'
import type { Scene } from './scene'

const SVG_DOTS_PER_INCH = 72
const PIXELS_PER_POINT = 2

async function render(svg: string, pixelsPerPoint: number): Promise<Pixels> {
  const density = SVG_DOTS_PER_INCH * pixelsPerPoint
  const { data, info } = await sharp(Buffer.from(svg), { density })
    .raw()
    .toBuffer({ resolveWithObject: true })
  return { bytes: data, width: info.width, height: info.height, order: 'rgba' }
}

/** Renders the scene to pixels, and passes them to the bridge's real encoder. */
export function createPainter(scene: Scene) {
  const encoder = createFrameEncoder()
  let last = ''

  async function capture({ area, quality, form }: CaptureRequest) {
    const svg = drawScene(scene, area)
    if (form !== 'whole' && last === quality + svg) return undefined
    last = quality + svg

    const neededScale = FRAME_SETTINGS[quality].maxSide / Math.max(area.width, area.height)
    const pixels = await render(svg, Math.min(neededScale, PIXELS_PER_POINT))
    return encoder.encode(pixels, { quality, form })
  }

  const snapshot = ({ area }: CaptureArea) =>
    render(drawScene(scene, area), PIXELS_PER_POINT).then(encodeSnapshot)

  return { capture, snapshot }
}
