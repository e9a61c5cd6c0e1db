import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { useMac } from '../common/useMac'

/** The Mac's scaled copy of an image. If it has none yet, it makes one from the file at `path`. */
export function useReplyImage(imageId: string, path?: string) {
  const { connection, chat } = useMac()
  const sessionId = useStore(chat.transcriptStore, (state) => state.sessionId ?? '')

  return useQuery({
    queryKey: ['replyImage', sessionId, imageId, path],
    queryFn: () => connection.call('agent.image', { sessionId, imageId, path }),
    // A copy never changes, so only a failure is worth asking about again.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  })
}
