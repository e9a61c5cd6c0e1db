import { useSyncExternalStore } from 'react'

import { findPart } from '../../db/partList'
import type { Part } from '../../types/chat'
import { useMac } from '../common/useMac'

/** A tool call or a request of the current chat, as it changes. */
export function usePart(turnId: string, partKey: string): Part | undefined {
  const { liveTurns, transcriptStore } = useMac().chat

  return useSyncExternalStore(liveTurns.onFrame, () => {
    const turn =
      liveTurns.find(turnId) ?? transcriptStore.getState().turns.find(({ id }) => id === turnId)
    return turn && findPart(turn.reply.parts, partKey)
  })
}
