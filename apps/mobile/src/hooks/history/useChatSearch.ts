import type { AgentId } from '@farperch/protocol'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { useDebouncedValue } from '../common/useDebouncedValue'
import { useMac } from '../common/useMac'

export function useChatSearch(typed: string, agentId?: AgentId) {
  const { history, sessions } = useMac()
  const query = useDebouncedValue(typed)
  // Deleting a session makes room for older matches, so the search runs again.
  const sessionCount = useStore(sessions.store, (state) => state.sessions.length)

  return useQuery({
    queryKey: ['chatSearch', query, agentId, sessionCount],
    queryFn: () => history.search.find(query, agentId),
    placeholderData: keepPreviousData,
  })
}
