import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { listWaiting } from '../../services/chat/applyChunk'
import type { TranscriptState } from '../../stores/transcriptStore'
import { useMac } from '../common/useMac'

function findWaiting({ turns }: TranscriptState) {
  const turn = turns.at(-1)
  const waiting = listWaiting(turn?.reply.parts ?? [])
  const [request] = waiting

  return turn && request && { turnId: turn.id, request, count: waiting.length }
}

/** The oldest request that waits in the current chat, and how many wait in all. */
export function useWaitingRequest() {
  return useStore(useMac().chat.transcriptStore, useShallow(findWaiting))
}
