import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { FarperchError, type Rect } from '@farperch/protocol'

import type { Program } from '../system/processes'
import type { CaptureArea, CaptureRequest, Machine } from './desktop'
import { createWorker } from './worker'
import type { CaptureMethods } from './workers/capture'

const WAKE_AND_KEEP_DISPLAY_ON = ['-u', '-d']
const SILENT_JPEG = ['-x', '-t', 'jpg']
const WAKING_MS = 3000
const ERROR_PREFIX = 'The screen couldn’t be captured'

/** tsx's CommonJS hook takes 20 MB less than its full loader. */
const WORKER_PROGRAM: Program = {
  command: process.execPath,
  args: [
    '--expose-gc',
    '--require',
    require.resolve('tsx/cjs'),
    require.resolve('./workers/capture'),
  ],
}
/** One thread captures and one encodes. Each extra thread's allocator would hold freed captures. */
const WORKER_ENV = { UV_THREADPOOL_SIZE: '2' }

/** Captures with the libraries, or with macOS's own slower tool where they fail. */
export function createScreenCapture({ processes, findProgram }: Machine) {
  const worker = createWorker<CaptureMethods>({
    processes,
    program: WORKER_PROGRAM,
    env: WORKER_ENV,
    errorPrefix: ERROR_PREFIX,
  })
  const lifetime = new AbortController()
  let waking: Promise<number> | undefined
  let fallback: Program | undefined

  async function wakeDisplay(): Promise<number> {
    const caffeinate = await findProgram('caffeinate')
    const options = [...WAKE_AND_KEEP_DISPLAY_ON, '-w', String(process.pid)]
    if (caffeinate) processes.start(caffeinate, options, { signal: lifetime.signal })

    return performance.now()
  }

  async function captureWithTool<Result>(
    screencapture: Program,
    { x, y, width, height }: Rect,
    encode: (path: string) => Promise<Result>,
  ): Promise<Result> {
    const folder = await mkdtemp(join(tmpdir(), 'farperch-screen-'))
    const path = join(folder, 'screen.jpg')
    try {
      const options = [...SILENT_JPEG, `-R${x},${y},${width},${height}`]
      const { exitCode } = await processes.run(screencapture, [...options, path])
      if (exitCode !== 0) {
        throw new FarperchError('unavailable', `${ERROR_PREFIX}. Is the Mac’s display on?`)
      }
      return await encode(path)
    } finally {
      await rm(folder, { recursive: true, force: true })
    }
  }

  /** `encode` makes its own capture, unless it is given a screenshot's path. */
  async function withFallback<Result>(area: Rect, encode: (path?: string) => Promise<Result>) {
    const wokenAt = await (waking ??= wakeDisplay())
    if (fallback) return captureWithTool(fallback, area, encode)

    try {
      return await encode()
    } catch (error) {
      const screencapture = await findProgram('screencapture')
      if (!screencapture || lifetime.signal.aborted) throw error

      // A failure while the display is still waking does not disable the library.
      if (performance.now() - wokenAt > WAKING_MS) fallback = screencapture
      return captureWithTool(screencapture, area, encode)
    }
  }

  const capture = (request: CaptureRequest) =>
    withFallback(request.area, (path) => worker.ask('captureFrame', { ...request, path }))

  const snapshot = (request: CaptureArea) =>
    withFallback(request.area, (path) => worker.ask('snapshot', { ...request, path }))

  async function readLayout(onlyIds?: number[]) {
    // A sleeping display is not listed.
    await (waking ??= wakeDisplay())
    return worker.ask('readLayout', onlyIds)
  }

  function close(): Promise<void> {
    lifetime.abort()
    return worker.close()
  }

  return { capture, snapshot, readLayout, close }
}
