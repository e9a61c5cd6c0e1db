import { useEffect, useEffectEvent } from 'react'

import { useLoad } from '../../hooks/useLoad'
import { useOpenSession } from '../../hooks/useOpenSession'
import { Sheet } from '../ui/Sheet'
import { SheetWork } from './SheetWork'

export interface Transfer {
  title: string
  /** Gives the session's id. It runs whenever it changes, so keep it the same between renders. */
  transfer: () => Promise<string>
}

/** Waits while a chat's history comes from the Mac, then goes to the chat. */
export function TransferSheet({ title, transfer, onClose }: Transfer & { onClose: () => void }) {
  const loaded = useLoad(transfer)
  const openSession = useOpenSession()
  const arrivedId = loaded.status === 'ready' ? loaded.data : undefined

  const showChat = useEffectEvent((sessionId: string) => {
    onClose()
    openSession(sessionId)
  })
  useEffect(() => {
    if (arrivedId) showChat(arrivedId)
  }, [arrivedId])

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetWork loaded={loaded} label="Fetching the chat from your Mac" />
    </Sheet>
  )
}
