import type { CaptureRequest } from './desktop'

/** 30 frames a second. */
const MIN_FRAME_GAP_MS = 33

/** The waits between captures of the recent area and of the whole view, in force for `lastsMs`. */
const AFTER_INPUT = { lastsMs: 300, recentMs: 5, allMs: 50 }
const AFTER_CHANGE = { lastsMs: 2000, recentMs: 33, allMs: 250 }

/** A typed character usually appears next to the last, so only that area is captured at first. */
const ECHO_MS = 20

/** On a still screen, capturing takes about this share of the time, however slow it is. */
const STILL_CAPTURE_SHARE = 0.04
const MAX_STILL_WAIT_MS = 1500

/** Decides when to capture next, and how much. Capturing is most of the mirror's cost. */
export function createCapturePace() {
  let inputAt = -Infinity
  let changedAt = performance.now()
  let hasNewInput = false
  let isAllPostponed = false
  let nextFrameAt = -Infinity
  const dueAt = { recent: Infinity, all: -Infinity }

  function findWaits(now: number, captureMs: number) {
    if (now - inputAt < AFTER_INPUT.lastsMs) return AFTER_INPUT
    if (now - changedAt < AFTER_CHANGE.lastsMs) return AFTER_CHANGE

    const stillMs = Math.max(captureMs / STILL_CAPTURE_SHARE, AFTER_CHANGE.allMs)
    return { recentMs: Infinity, allMs: Math.min(stillMs, MAX_STILL_WAIT_MS) }
  }

  function planNext(): { waitMs: number; scope: CaptureRequest['scope'] } {
    const now = performance.now()
    // A full capture is postponed only once, or steady input would starve it.
    if (hasNewInput && !isAllPostponed) {
      dueAt.all = Math.max(nextFrameAt, now) + ECHO_MS
      isAllPostponed = true
    }
    hasNewInput = false

    const startAt = Math.max(Math.min(dueAt.recent, dueAt.all), nextFrameAt, now)
    return { waitMs: startAt - now, scope: dueAt.all <= startAt ? 'all' : 'recent' }
  }

  function recordCapture(scope: CaptureRequest['scope'], startedAt: number, hasChanged: boolean) {
    const now = performance.now()
    if (hasChanged) {
      changedAt = now
      nextFrameAt = startedAt + MIN_FRAME_GAP_MS
    }

    const { recentMs, allMs } = findWaits(now, now - startedAt)
    dueAt.recent = startedAt + recentMs
    if (scope === 'recent') return

    dueAt.all = now + allMs
    isAllPostponed = false
  }

  function recordInput(): void {
    inputAt = changedAt = dueAt.recent = performance.now()
    hasNewInput = true
  }

  function captureAllNext(): void {
    dueAt.all = -Infinity
  }

  return { planNext, recordCapture, recordInput, captureAllNext }
}
