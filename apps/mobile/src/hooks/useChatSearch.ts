import type { AgentId } from '@farperch/protocol'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import type { SearchResult } from '../services/history/chatSearch'
import { useApp } from './useApp'
import { useMac } from './useMac'

/** The database runs one query at a time, so a scan for every key would queue up. */
const TYPING_PAUSE_MS = 120

/** The last result stays until the next has come, so that the list does not flash. */
export function useChatSearch(query: string, agentId?: AgentId): SearchResult | undefined {
  const { toasts } = useApp()
  const { chatSearch, sessionStore } = useMac()
  // Deleting a session searches again, so that its messages go too.
  const sessionCount = useStore(sessionStore, ({ sessions }) => sessions.length)
  const [result, setResult] = useState<SearchResult>()

  useEffect(() => {
    const search = () => toasts.runInBackground(chatSearch.find(query, agentId).then(setResult))
    const timer = setTimeout(search, TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [toasts, chatSearch, query, agentId, sessionCount])

  return result
}
