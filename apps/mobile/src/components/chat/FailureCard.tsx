import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import type { Failure } from '../../types/chat'
import { Card } from '../ui/Card'
import { RetryButton } from '../ui/RetryButton'
import { Sentence } from '../ui/Sentence'
import { Status } from '../ui/Status'

const HEADLINES: Record<Failure['cause'], string> = {
  link: 'Connection lost',
  unsent: 'Not sent',
  agent: 'Failed',
}

const LINK_LOST = 'The agent keeps working on your Mac. The rest arrives when you reconnect.'

interface Props {
  turnId: string
  failure: Failure
  canRetry: boolean
}

export function FailureCard({ turnId, failure, canRetry }: Props) {
  const { turns } = useMac().chat
  const retry = useAction(() => turns.retry(turnId))

  return (
    <Card attention={canRetry ? 'failed' : undefined}>
      <Status label={HEADLINES[failure.cause]} tone="failed" />
      <Sentence>{failure.cause === 'link' ? LINK_LOST : failure.reason}</Sentence>
      {canRetry && <RetryButton onPress={retry.run} />}
    </Card>
  )
}
