import type { OpenMac } from '@farperch/mobile/src/services/openMac'

import { until } from './until'

/** The Chat tab's own steps, for a test that has no screens. */
export function chatOn({ sessionStore, transcriptStore, turns }: OpenMac) {
  const lastTurn = () => transcriptStore.getState().turns.at(-1)

  return {
    lastTurn,
    send: (text: string) =>
      turns.send(sessionStore.getState().current, { text, images: [], filePaths: [] }),
    stop: () => turns.stop(sessionStore.getState().current.id),
    retry: () => turns.retry(lastTurn()?.id ?? ''),
    /** Waits for the last reply to have this status. */
    reply: (status: string) =>
      until(() => (lastTurn()?.reply.status === status ? lastTurn()?.reply : undefined)),
  }
}
