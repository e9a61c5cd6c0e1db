import type { AgentId } from '@farperch/protocol'
import { useCallback, useEffect } from 'react'

import type { SearchResult } from '../services/history/chatSearch'
import { type Loaded, useLoad } from './useLoad'
import { useMac } from './useMac'
import { usePausedText } from './usePausedText'

export function useChatSearch(typed: string, agentId?: AgentId): Loaded<SearchResult> {
  const { chatSearch, sessionStore } = useMac()
  const query = usePausedText(typed)
  const loaded = useLoad(
    useCallback(() => chatSearch.find(query, agentId), [chatSearch, query, agentId]),
  )
  const { reload } = loaded

  // A session that is deleted makes room for older messages.
  useEffect(
    () =>
      sessionStore.subscribe(({ sessions }, before) => {
        if (sessions.length < before.sessions.length) reload()
      }),
    [sessionStore, reload],
  )

  return loaded
}
