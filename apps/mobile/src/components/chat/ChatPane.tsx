import { useStore } from 'zustand'

import { useKeepAwake } from '../../hooks/common/useKeepAwake'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { Composer } from '../composer/Composer'
import { FirstPrompts } from '../composer/FirstPrompts'
import { NewBranchOffer } from '../git/NewBranchOffer'
import { PairAgainBar } from '../macs/PairAgainBar'
import { AgentChips } from '../sessions/AgentChips'
import { ChatHeader } from './ChatHeader'
import { PinnedRequest } from './PinnedRequest'
import { QueuedMessages } from './QueuedMessages'
import { Transcript } from './Transcript'

/** The current chat, from its header to its composer. It fills its parent's column. */
export function ChatPane({ onShowSessions }: { onShowSessions?: () => void }) {
  const { sessions, chat } = useMac()
  const sessionId = useStore(sessions.store, ({ current }) => current.id)
  const isWorking = useStore(
    chat.activityStore,
    ({ bySession }) => bySession[sessionId] === 'working',
  )
  const { offlineReason } = useConnection()
  useKeepAwake(isWorking && !offlineReason)

  return (
    <>
      <ChatHeader onShowSessions={onShowSessions} />
      <PairAgainBar />
      <Transcript
        header={<AgentChips />}
        whenEmpty={<FirstPrompts branchOffer={<NewBranchOffer />} />}
      />
      <QueuedMessages />
      <PinnedRequest />
      <Composer />
    </>
  )
}
