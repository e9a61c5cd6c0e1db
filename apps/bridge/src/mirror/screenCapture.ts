import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { FarperchError, type ScreenQuality } from '@farperch/protocol'

import type { Program } from '../system/processes'
import { scriptProgram } from '../system/scriptProgram'
import type { Machine } from './machine'
import { createWorker } from './worker'
import type { CaptureMethods } from './workers/capture'

const WAKE_AND_KEEP_DISPLAY_ON = ['-u', '-d']
const SILENT_JPEG_OF_MAIN_DISPLAY = ['-x', '-m', '-t', 'jpg']
const WAKING_MS = 3000

/** Captures with the library, or with macOS's own slower tool where the library fails. */
export function createCamera({ processes, findProgram }: Machine) {
  const failureWords = 'The screen couldn’t be captured'
  const program = scriptProgram(require.resolve('./workers/capture'))
  const worker = createWorker<CaptureMethods>({ processes, program, failureWords })
  const lifetime = new AbortController()
  let wokenAt: number | undefined
  let fallback: Program | undefined

  async function wakeDisplay(): Promise<number> {
    const caffeinate = await findProgram('caffeinate')
    const args = [...WAKE_AND_KEEP_DISPLAY_ON, '-w', String(process.pid)]
    if (caffeinate) processes.start(caffeinate, args, { signal: lifetime.signal })

    return performance.now()
  }

  async function captureWithTool(screencapture: Program, quality: ScreenQuality) {
    const folder = await mkdtemp(join(tmpdir(), 'farperch-screen-'))
    const path = join(folder, 'screen.jpg')
    try {
      const args = [...SILENT_JPEG_OF_MAIN_DISPLAY, path]
      const { exitCode } = await processes.run(screencapture, args)
      if (exitCode !== 0) {
        throw new FarperchError('unavailable', `${failureWords}. Is the Mac’s display on?`)
      }
      return await worker.ask('readScreenshot', path, quality)
    } finally {
      await rm(folder, { recursive: true, force: true })
    }
  }

  async function capture(quality: ScreenQuality) {
    wokenAt ??= await wakeDisplay()
    if (fallback) return captureWithTool(fallback, quality)

    try {
      return await worker.ask('captureFrame', quality)
    } catch (error) {
      const screencapture = await findProgram('screencapture')
      if (!screencapture || lifetime.signal.aborted) throw error

      // A display that is still waking is no reason to give up on the library.
      if (performance.now() - wokenAt > WAKING_MS) fallback = screencapture
      return captureWithTool(screencapture, quality)
    }
  }

  function close(): Promise<void> {
    lifetime.abort()
    return worker.close()
  }

  return { capture, close }
}
