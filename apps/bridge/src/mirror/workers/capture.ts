// A worker process. The bridge imports only its types. The capture libraries are imported lazily,
// so that screenshot files can still be read if they fail to load.
import type { Rect } from '@farperch/protocol'
import sharp from 'sharp'

import { createCaptureAhead } from '../captureAhead'
import type { CaptureArea, CaptureRequest, Display } from '../desktop'
import { createFrameEncoder, encodeSnapshot } from '../frameEncoder'
import { type Pixels, scaleRect } from '../pixels'
import { answerRequests } from './answerRequests'
import { isDisplayUnchanged, readLayout } from './readLayout'

/** With a `path`, the area has been captured already, into that file. */
type Captured<Request> = Request & { path?: string }

const MAX_STREAM_GAP_MS = 50
const CAPTURES_PER_COLLECTION = 3

const encoder = createFrameEncoder()
const takeDisplayImage = createCaptureAhead(captureDisplay)
let displayCaptureCount = 0
let framesInARow = 0
let lastFrameAt = -Infinity
let lastSample: Buffer | undefined

/** The screen keeps changing, and the phone asks again soon enough to use a capture made ahead. */
const isStreaming = () => framesInARow > 1

/** robotjs captures just a region, but on a Retina display it drops three pixels in four. */
const canCaptureRegion = (display: Display) => display.pixelsPerPoint === 1

const offsetRect = (rect: Rect, x: number, y: number) => ({ ...rect, x: rect.x + x, y: rect.y + y })

/** Without this, V8 lets gigabytes of dead captures pile up. A minor collection frees buffers. */
function freeBuffersSoon(): void {
  setImmediate(() => globalThis.gc?.(true))
}

async function captureRegion({ x, y, width, height }: Rect): Promise<Pixels> {
  const { default: robot } = await import('robotjs')
  freeBuffersSoon()
  return { bytes: robot.screen.capture(x, y, width, height).image, width, height, order: 'bgra' }
}

async function captureDisplay(displayId: number) {
  const { Monitor } = await import('node-screenshots')
  const monitor = Monitor.all().find((each) => each.id() === displayId)
  if (!monitor) throw new Error('no display is on')

  // Only a full collection frees this library's images. It is slow, so it runs during the capture.
  displayCaptureCount += 1
  if (displayCaptureCount % CAPTURES_PER_COLLECTION === 0) setImmediate(() => globalThis.gc?.())
  return monitor.captureImage()
}

/** `part` is in the area's pixels. */
async function captureAndCrop({ display, area }: CaptureArea, part?: Rect): Promise<Pixels> {
  const { id, bounds } = display
  const whole = await takeDisplayImage(id, { expectsMore: isStreaming() })

  const areaPixels = scaleRect(offsetRect(area, -bounds.x, -bounds.y), whole.width / bounds.width)
  const { x, y, width, height } = part ? offsetRect(part, areaPixels.x, areaPixels.y) : areaPixels
  const isWholeDisplay = width === whole.width && height === whole.height
  const image = isWholeDisplay ? whole : whole.cropSync(x, y, width, height)
  return { bytes: image.toRawSync(), width: image.width, height: image.height, order: 'rgba' }
}

async function readScreenshot(path: string): Promise<Pixels> {
  const { data, info } = await sharp(path).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  freeBuffersSoon()
  return { bytes: data, width: info.width, height: info.height, order: 'rgba' }
}

function captureArea({ display, area, path }: Captured<CaptureArea>): Promise<Pixels> {
  if (path) return readScreenshot(path)

  return canCaptureRegion(display) ? captureRegion(area) : captureAndCrop({ display, area })
}

/** robotjs's quick, low-resolution capture shows whether the slow Retina one is needed. */
async function mayHaveChanged({ display, area }: CaptureArea, part: Rect): Promise<boolean> {
  const { pixelsPerPoint = 1 } = display
  const points = offsetRect(scaleRect(part, 1 / pixelsPerPoint), area.x, area.y)
  // robotjs measures in points on macOS, and in pixels on X11.
  const region = process.platform === 'darwin' ? points : scaleRect(points, pixelsPerPoint)

  const before = lastSample
  lastSample = (await captureRegion(region).catch(() => undefined))?.bytes
  return !lastSample || !before?.equals(lastSample)
}

async function captureChanges(request: Captured<CaptureRequest>) {
  const { display, area, path, scope, form } = request
  // The area may now be off the display. The next layout will bring the right one.
  if (!path && !(await isDisplayUnchanged(display))) return undefined

  const part = scope === 'recent' && !path ? encoder.findRecentArea(form) : undefined
  if (!part) return encoder.encode(await captureArea(request), request)
  if (canCaptureRegion(display)) {
    return encoder.encodePart(await captureRegion(offsetRect(part, area.x, area.y)), part, form)
  }
  if (!isStreaming() && !(await mayHaveChanged(request, part))) return encoder.encodeUnsent(form)

  return encoder.encodePart(await captureAndCrop(request, part), part, form)
}

async function captureFrame(request: Captured<CaptureRequest>) {
  if (performance.now() - lastFrameAt > MAX_STREAM_GAP_MS) framesInARow = 0

  const frame = await captureChanges(request)
  if (frame) lastFrameAt = performance.now()
  framesInARow = frame ? framesInARow + 1 : 0
  return frame
}

const snapshot = (request: Captured<CaptureArea>) => captureArea(request).then(encodeSnapshot)

const methods = { captureFrame, snapshot, readLayout }
export type CaptureMethods = typeof methods

// sharp's cache would retain old frames, and return stale results for overwritten pixels.
sharp.cache(false)
void answerRequests(methods)
