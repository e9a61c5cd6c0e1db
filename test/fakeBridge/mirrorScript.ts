import type { HandlersFor } from '@farperch/bridge/src/server/handlers'
import type { MacInput, mirrorCalls, ScreenPermission, ScreenPoint } from '@farperch/protocol'

import type { Emit } from './script'

/** A screen whose "JPEG" is a word. Scrolling changes it, and so does `show`. */
export function createMirrorScript(emit: Emit) {
  const input: MacInput[] = []
  const missingPermissions: ScreenPermission[] = []
  let frame = { jpeg: 'desktop', width: 1280, height: 800 }
  let isUnsent = true
  let answer: (() => void) | undefined

  function stopWaiting(): void {
    answer?.()
    answer = undefined
  }

  function sendIfAsked(): void {
    if (!answer || !isUnsent) return

    isUnsent = false
    emit('screen.frame', frame)
    stopWaiting()
  }

  function show(jpeg: string, size = { width: frame.width, height: frame.height }): void {
    frame = { jpeg, ...size }
    isUnsent = true
    sendIfAsked()
  }

  const handlers: HandlersFor<typeof mirrorCalls> = {
    'screen.start'() {
      show(frame.jpeg)
      return { missingPermissions }
    },
    'screen.frame': () =>
      new Promise((resolve) => {
        answer = () => resolve({})
        sendIfAsked()
      }),
    'screen.stop'() {
      stopWaiting()
      return {}
    },
    'input.event'({ events }) {
      input.push(...events)
      if (events.some(({ kind }) => kind === 'scroll')) show('scrolled')
      return {}
    },
  }

  const moveCursor = (cursor: ScreenPoint) => emit('screen.cursor', cursor)

  return { handlers, input, missingPermissions, show, moveCursor }
}
