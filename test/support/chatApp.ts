import type { OpenMac } from '@farperch/mobile/src/services/openMac'

import { until } from './until'

/** The Chat tab's actions, for a test that renders no screens. */
export function chatOn({ sessions, chat }: OpenMac) {
  const lastTurn = () => chat.transcriptStore.getState().turns.at(-1)

  return {
    lastTurn,
    send: (text: string) =>
      chat.turns.send(sessions.store.getState().current, { text, images: [], filePaths: [] }),
    stop: () => chat.turns.stop(sessions.store.getState().current.id),
    retry: () => chat.turns.retry(lastTurn()?.id ?? ''),
    reply: (status: string) =>
      until(() => (lastTurn()?.reply.status === status ? lastTurn()?.reply : undefined)),
  }
}
