// A worker process. The bridge imports only its types.
import type { ScreenQuality } from '@farperch/protocol'
import sharp from 'sharp'

import { createCaptureAhead } from '../captureAhead'
import { createFrameEncoder } from '../frameEncoder'
import { answerRequests } from './answerRequests'

const encodeIfChanged = createFrameEncoder()
const takeImage = createCaptureAhead(captureMainDisplay)
let isScreenMoving = false

async function captureMainDisplay() {
  // Loaded here, so that `readScreenshot` still works where this library does not.
  const { Monitor } = await import('node-screenshots')

  // Listed anew each time, so that a change of display or resolution is followed.
  const monitors = Monitor.all()
  const monitor = monitors.find((each) => each.isPrimary()) ?? monitors[0]
  if (!monitor) throw new Error('no display is on')

  return monitor.captureImage()
}

async function captureFrame(quality: ScreenQuality) {
  const image = await takeImage({ expectsMore: isScreenMoving })
  const { width, height } = image

  const frame = await encodeIfChanged({ bytes: image.toRawSync(), width, height }, quality)
  isScreenMoving = frame !== undefined
  return frame
}

async function readScreenshot(path: string, quality: ScreenQuality) {
  const { data, info } = await sharp(path).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return encodeIfChanged({ bytes: data, width: info.width, height: info.height }, quality)
}

const methods = { captureFrame, readScreenshot }
export type CaptureMethods = typeof methods

// Its cache would hold old frames, and would answer for a screenshot that has since been replaced.
sharp.cache(false)
void answerRequests(methods)
