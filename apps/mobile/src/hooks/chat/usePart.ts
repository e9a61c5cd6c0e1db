import { useStore } from 'zustand'

import { findPart } from '../../db/partList'
import type { Part } from '../../types/chat'
import { useMac } from '../common/useMac'

/** A tool call or a request of the current chat, as it changes. */
export function usePart(turnId: string, partKey: string): Part | undefined {
  return useStore(useMac().chat.transcriptStore, ({ turns }) => {
    const turn = turns.findLast(({ id }) => id === turnId)
    return turn && findPart(turn.reply.parts, partKey)
  })
}
