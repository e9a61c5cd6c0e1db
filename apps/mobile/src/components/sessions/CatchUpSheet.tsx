import { countOf } from '@farperch/protocol'
import { useCallback } from 'react'

import { useApp } from '../../hooks/useApp'
import { useMac } from '../../hooks/useMac'
import type { SharedSession } from '../../services/history/deskChatService'
import { TransferSheet } from './TransferSheet'

interface Props {
  session: SharedSession
  onClose: () => void
}

export function CatchUpSheet({ session, onClose }: Props) {
  const { toasts } = useApp()
  const { deskChats } = useMac()

  const catchUp = useCallback(async () => {
    const count = await deskChats.catchUp(session)
    const news = count === 0 ? 'Nothing new' : countOf(count, 'new reply', 'new replies')
    toasts.show(`${news} from your Mac`)
    return session.id
  }, [toasts, deskChats, session])

  return <TransferSheet title={session.title} transfer={catchUp} onClose={onClose} />
}
