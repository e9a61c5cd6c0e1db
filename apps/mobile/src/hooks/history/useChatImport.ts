import { useMutation } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'

import { useOpenSession } from '../sessions/useOpenSession'

/** Fetches a chat's history from the Mac and opens it, unless the user closed the sheet first. */
export function useChatImport<Input>(fetchChat: (input: Input) => Promise<string>) {
  const openSession = useOpenSession()
  const chatImport = useMutation({ mutationFn: fetchChat })
  const sessionId = chatImport.data

  const showChat = useEffectEvent((importedId: string) => {
    chatImport.reset()
    openSession(importedId)
  })
  useEffect(() => {
    if (sessionId) showChat(sessionId)
  }, [sessionId])

  return chatImport
}
