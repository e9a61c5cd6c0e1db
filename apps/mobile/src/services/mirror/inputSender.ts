import { createInputQueue, hasCode, type MacInput } from '@farperch/protocol'

import type { MacKeyboardStore } from '../../stores/macKeyboardStore'
import type { MirrorStore } from '../../stores/mirrorStore'
import type { RunInBackground } from '../common/toasts'
import { type Connection, offlineError } from '../connection/connection'
import { applyTyping } from './typing'

const INPUT_LATE_MS = 1000

export type SendInput = (event: MacInput) => void

interface Dependencies {
  connection: Connection
  mirrorStore: MirrorStore
  macKeyboardStore: MacKeyboardStore
  runInBackground: RunInBackground
}

export function createInputSender(dependencies: Dependencies) {
  const { connection, mirrorStore, macKeyboardStore, runInBackground } = dependencies
  const queue = createInputQueue(deliver)

  function updateLateness(): void {
    mirrorStore.setState({ isInputLate: true })
    connection.tryIfAllowed()
  }

  function recordFailure(events: MacInput[], error: unknown): void {
    // Clear the field, because the Mac may not have received its text.
    macKeyboardStore.setState({ typed: '' })
    if (!hasCode(error, 'offline')) return

    const unconfirmedText = events.reduce(applyTyping, mirrorStore.getState().unconfirmedText)
    mirrorStore.setState({ unconfirmedText })
  }

  async function deliver(events: MacInput[]): Promise<void> {
    const lateTimer = setTimeout(updateLateness, INPUT_LATE_MS)
    try {
      // Input is never queued while offline, because the screen may have changed by then.
      if (mirrorStore.getState().feed.status !== 'live') throw offlineError()
      await connection.call('input.event', { events })
    } catch (error) {
      recordFailure(events, error)
      throw error
    } finally {
      clearTimeout(lateTimer)
      mirrorStore.setState({ isInputLate: false })
    }
  }

  const send: SendInput = (event) => runInBackground(queue.add(event))

  return { send, dismissUnconfirmed: () => mirrorStore.setState({ unconfirmedText: '' }) }
}
