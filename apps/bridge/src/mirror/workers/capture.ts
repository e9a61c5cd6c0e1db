// A worker process. The bridge imports only its types. The capture libraries are loaded where they
// are used, so that a screenshot's file can still be read where they do not load.
import type { Rect } from '@farperch/protocol'
import sharp from 'sharp'

import { createCaptureAhead } from '../captureAhead'
import type { CaptureArea, CaptureRequest, Display } from '../desktop'
import { createFrameEncoder, encodeSnapshot } from '../frameEncoder'
import type { Pixels } from '../pixels'
import { answerRequests } from './answerRequests'
import { findMonitor, readLayout } from './readLayout'

/** With a `path`, the area has been captured already, into that file. */
type Captured<Request> = Request & { path?: string }

const encoder = createFrameEncoder()
const takeDisplayImage = createCaptureAhead(captureDisplay)
let isScreenMoving = false

/** Left to itself, V8 lets gigabytes of dead captures pile up. This runs while sharp encodes. */
function collectGarbageSoon(type: 'minor' | 'major'): void {
  setImmediate(() => (type === 'minor' ? globalThis.gc?.(true) : globalThis.gc?.()))
}

/** robotjs captures just a region, but on a Retina display it drops three pixels in four. */
const canCaptureRegion = (display: Display) => display.pixelsPerPoint === 1

async function captureRegion({ x, y, width, height }: Rect): Promise<Pixels> {
  const { default: robot } = await import('robotjs')
  collectGarbageSoon('minor')
  return { bytes: robot.screen.capture(x, y, width, height).image, width, height, order: 'bgra' }
}

async function captureDisplay(displayId: number) {
  const { Monitor } = await import('node-screenshots')
  const monitor = Monitor.all().find((each) => each.id() === displayId)
  if (!monitor) throw new Error('no display is on')

  return monitor.captureImage()
}

async function captureAndCrop({ display: { id, bounds }, area }: CaptureArea): Promise<Pixels> {
  const whole = await takeDisplayImage(id, { expectsMore: isScreenMoving })
  // Only a full collection frees this library's native images.
  collectGarbageSoon('major')

  const toPixels = (points: number) => Math.round((points * whole.width) / bounds.width)
  const isWholeDisplay = area.width === bounds.width && area.height === bounds.height
  const image = isWholeDisplay
    ? whole
    : whole.cropSync(
        toPixels(area.x - bounds.x),
        toPixels(area.y - bounds.y),
        toPixels(area.width),
        toPixels(area.height),
      )
  return { bytes: image.toRawSync(), width: image.width, height: image.height, order: 'rgba' }
}

async function readScreenshot(path: string): Promise<Pixels> {
  const { data, info } = await sharp(path).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  collectGarbageSoon('minor')
  return { bytes: data, width: info.width, height: info.height, order: 'rgba' }
}

function capturePixels({ display, area, path }: Captured<CaptureArea>): Promise<Pixels> {
  if (path) return readScreenshot(path)

  return canCaptureRegion(display) ? captureRegion(area) : captureAndCrop({ display, area })
}

async function captureChanges(request: Captured<CaptureRequest>) {
  const { display, area, path, scope, form } = request
  // The area may now be off the display. The next layout will bring the right one.
  if (!path && !(await findMonitor(display))) return undefined

  const mayCapturePart = scope === 'recent' && canCaptureRegion(display) && !path
  const recent = mayCapturePart ? encoder.findRecentArea() : undefined
  if (!recent) return encoder.encode(await capturePixels(request), request)

  const part = await captureRegion({ ...recent, x: area.x + recent.x, y: area.y + recent.y })
  return encoder.encodePart(part, recent, form)
}

async function captureFrame(request: Captured<CaptureRequest>) {
  const frame = await captureChanges(request)
  isScreenMoving = frame !== undefined
  return frame
}

const snapshot = (request: Captured<CaptureArea>) => capturePixels(request).then(encodeSnapshot)

const methods = { captureFrame, snapshot, readLayout }
export type CaptureMethods = typeof methods

// sharp's cache would hold old frames, and would answer for pixels that have since been replaced.
sharp.cache(false)
void answerRequests(methods)
