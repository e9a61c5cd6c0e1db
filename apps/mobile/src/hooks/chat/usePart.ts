import { useSyncExternalStore } from 'react'

import { findPart } from '../../db/partList'
import type { OpenMac } from '../../services/openMac'
import type { Part } from '../../types/chat'
import { useMac } from '../common/useMac'

export function readPart(chat: OpenMac['chat'], turnId: string, partKey: string): Part | undefined {
  const turn =
    chat.liveTurns.find(turnId) ??
    chat.transcriptStore.getState().turns.find(({ id }) => id === turnId)
  return turn && findPart(turn.reply.parts, partKey)
}

/** Subscribes to one tool call or request of the current chat. */
export function usePart(turnId: string, partKey: string): Part | undefined {
  const { chat } = useMac()
  return useSyncExternalStore(chat.liveTurns.onFrame, () => readPart(chat, turnId, partKey))
}
