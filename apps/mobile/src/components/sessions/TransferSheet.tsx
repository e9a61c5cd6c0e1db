import { useEffect, useEffectEvent } from 'react'

import { useLoad } from '../../hooks/useLoad'
import { useShowTab } from '../../hooks/useShowTab'
import { Sheet } from '../ui/Sheet'
import { SheetWork } from './SheetWork'

export interface Transfer {
  title: string
  /** Runs when the sheet opens, and again if it changes, so keep it the same between renders. */
  transfer: () => Promise<void>
}

/** Waits while a chat's history comes from the Mac, then goes to the chat. */
export function TransferSheet({ title, transfer, onClose }: Transfer & { onClose: () => void }) {
  const loaded = useLoad(transfer)
  const showTab = useShowTab()

  const showChat = useEffectEvent(() => {
    onClose()
    showTab('Chat')
  })
  useEffect(() => {
    if (loaded.status === 'ready') showChat()
  }, [loaded.status])

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetWork loaded={loaded} label="Fetching the chat from your Mac" />
    </Sheet>
  )
}
