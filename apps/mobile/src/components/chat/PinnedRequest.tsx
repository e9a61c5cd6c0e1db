import { useNavigation } from '@react-navigation/native'
import Maximize2 from 'lucide-react-native/icons/maximize-2'

import { useWaitingRequest } from '../../hooks/chat/useWaitingRequest'
import { requestKey } from '../../db/partList'
import { countChanges, titleApproval } from '../../services/chat/transcript/stepWords'
import type { ApprovalPart } from '../../types/chat'
import { DiffCounts } from '../code/DiffCounts'
import { IconButton } from '../ui/IconButton'
import { ApprovalBody } from './ApprovalBody'
import { AnswerNote, ApprovalButtons } from './ApprovalButtons'
import { QuestionCard } from './QuestionCard'
import { WaitingCard } from './WaitingCard'

interface Props {
  turnId: string
  approval: ApprovalPart
  count: number
}

function ApprovalCard({ turnId, approval, count }: Props) {
  const navigation = useNavigation()
  const partKey = requestKey(approval.requestId)

  return (
    <WaitingCard
      status="Needs your approval"
      count={count}
      title={titleApproval(approval)}
      gist={approval.command}
      trailing={
        <>
          {approval.diffs && <DiffCounts {...countChanges(approval.diffs)} />}
          <IconButton
            label="Read it full screen"
            icon={Maximize2}
            kind="quiet"
            onPress={() => navigation.navigate('Step', { turnId, partKey })}
          />
        </>
      }
      note={<AnswerNote options={approval.options} />}
      buttons={<ApprovalButtons turnId={turnId} approval={approval} />}
    >
      <ApprovalBody turnId={turnId} approval={approval} />
    </WaitingCard>
  )
}

/** The oldest request that waits in this chat. It stands above the composer, so nothing buries it. */
export function PinnedRequest() {
  const waiting = useWaitingRequest()
  if (!waiting) return null

  // Each request has buttons of its own, so that none takes a touch meant for the one before.
  const { turnId, request, count } = waiting
  return request.kind === 'approval' ? (
    <ApprovalCard key={request.requestId} turnId={turnId} approval={request} count={count} />
  ) : (
    <QuestionCard key={request.requestId} turnId={turnId} question={request} count={count} />
  )
}
