import { toFarperchError } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { useMac } from '../common/useMac'

/** Opens the current chat on the Mac, and follows what its agent can do. */
export function useChatCapabilities() {
  const { chatOptions, chatOptionStore } = useMac().composer
  const { sessionId, agentId, projectPath } = chatOptions.currentChat()
  const opened = useQuery({
    queryKey: ['chatCapabilities', sessionId, agentId, projectPath],
    queryFn: chatOptions.open,
  })
  const capabilities = useStore(chatOptionStore, (state) => state.capabilities)
  const error = opened.error && !opened.isFetching ? toFarperchError(opened.error) : undefined

  return { capabilities, error, reload: () => void opened.refetch() }
}
