import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { listWaiting } from '../../services/chat/applyChunk'
import { readActivity } from '../../services/chat/replyStates'
import type { Turn } from '../../types/chat'
import { useMac } from '../common/useMac'

function findWaiting(turns: Turn[]) {
  const turn = turns.find(({ reply }) => readActivity(reply) === 'waiting')
  const waiting = turn ? listWaiting(turn.reply.parts) : []
  const [request] = waiting

  return turn && request && { turnId: turn.id, request, count: waiting.length }
}

/**
 * The oldest request that waits in the current chat, and how many wait in all. It reads the live
 * turns, because the transcript may be showing an earlier stretch of the chat.
 */
export function useWaitingRequest() {
  const { sessions, chat } = useMac()
  const { onFrame, listIn } = chat.liveTurns
  const sessionId = useStore(sessions.store, ({ current }) => current.id)
  const select = useShallow(findWaiting)

  return useSyncExternalStore(onFrame, () => select(listIn(sessionId)))
}
