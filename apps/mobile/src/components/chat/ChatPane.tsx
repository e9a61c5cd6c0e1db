import { Composer } from '../composer/Composer'
import { FirstPrompts } from '../composer/FirstPrompts'
import { NewBranchOffer } from '../git/NewBranchOffer'
import { PairAgainBar } from '../macs/PairAgainBar'
import { AgentChips } from '../sessions/AgentChips'
import { ChatHeader } from './ChatHeader'
import { PinnedRequest } from './PinnedRequest'
import { Transcript } from './Transcript'

/** The current chat, from its header to its composer. It fills its parent's column. */
export function ChatPane({ onShowSessions }: { onShowSessions?: () => void }) {
  return (
    <>
      <ChatHeader onShowSessions={onShowSessions} />
      <PairAgainBar />
      <Transcript
        header={<AgentChips />}
        whenEmpty={<FirstPrompts branchOffer={<NewBranchOffer />} />}
      />
      <PinnedRequest />
      <Composer />
    </>
  )
}
