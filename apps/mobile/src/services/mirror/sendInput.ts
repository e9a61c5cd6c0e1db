import { createInputQueue, type MacInput } from '@farperch/protocol'

import type { MirrorStore } from '../../stores/mirrorStore'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'

export type SendInput = (event: MacInput) => void

interface Dependencies {
  connection: Connection
  mirrorStore: MirrorStore
  runInBackground: RunInBackground
}

/** Input is dropped unless the mirror is live. Played later, it would land on some other screen. */
export function createSendInput(dependencies: Dependencies): SendInput {
  const { connection, mirrorStore, runInBackground } = dependencies

  const queue = createInputQueue(async (events) => {
    const isLive = mirrorStore.getState().feed.status === 'live'
    if (isLive) await connection.call('input.event', { events })
  })

  return (event) => runInBackground(queue.add(event))
}
