import Pencil from 'lucide-react-native/icons/pencil'
import { View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import type { Failure } from '../../types/chat'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { Card } from '../ui/Card'
import { RetryButton } from '../ui/RetryButton'
import { Status } from '../ui/Status'
import { TextWithCode } from '../ui/TextWithCode'

const HEADLINES: Record<Failure['cause'], string> = {
  link: 'Connection lost',
  unconfirmed: 'Connection lost',
  unsent: 'Not sent',
  agent: 'Failed',
}

const CONNECTION_SENTENCES = {
  link: 'Your Mac has this prompt. The reply continues when you reconnect.',
  unconfirmed: 'This prompt may not have reached your Mac. You’ll know when you reconnect.',
}

interface Props {
  turnId: string
  failure: Failure
  canRetry: boolean
}

export function FailureCard({ turnId, failure, canRetry }: Props) {
  const { turns, editUnsent } = useMac().chat
  const retry = useAction(() => turns.retry(turnId))
  const edit = useAction(() => editUnsent(turnId))
  const canEdit = failure.cause === 'unsent'

  return (
    <Card bracketTone={canRetry ? 'failed' : undefined}>
      <Status label={HEADLINES[failure.cause]} tone="failed" />
      <TextWithCode>
        {'reason' in failure ? failure.reason : CONNECTION_SENTENCES[failure.cause]}
      </TextWithCode>
      {(canRetry || canEdit) && (
        <View style={buttonRow.row}>
          {canEdit && (
            <Button label="Edit" icon={Pencil} onPress={edit.run} style={buttonRow.button} />
          )}
          {canRetry && <RetryButton onPress={retry.run} style={buttonRow.button} />}
        </View>
      )}
    </Card>
  )
}
