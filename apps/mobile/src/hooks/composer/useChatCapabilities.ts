import { toFarperchError } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { useMac } from '../common/useMac'

/**
 * Opens the current chat on the Mac and returns its agent's capabilities. In a project that the
 * user has neither picked nor used, the agent starts only when `start` is called.
 */
export function useChatCapabilities() {
  const { sessions, composer } = useMac()
  const session = useStore(sessions.store, ({ current }) => current)
  const capabilities = useStore(composer.chatOptionStore, (state) => state.capabilities)

  const opened = useQuery({
    queryKey: ['chatCapabilities', session.id, session.agentId, sessions.projectPathOf(session)],
    queryFn: composer.chatOptions.open,
    enabled: sessions.isProjectTrusted(session),
  })

  return {
    capabilities,
    isStarting: opened.isFetching,
    error: opened.error && !opened.isFetching ? toFarperchError(opened.error) : undefined,
    start: () => void opened.refetch(),
  }
}
