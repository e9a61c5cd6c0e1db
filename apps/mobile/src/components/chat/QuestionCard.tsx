import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark'
import { useState } from 'react'
import { View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import type { Answer, QuestionPart } from '../../types/chat'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { ChoiceRows } from '../ui/ChoiceRows'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { FoldCard } from './FoldCard'
import { WaitingCard } from './WaitingCard'

interface Props {
  turnId: string
  question: QuestionPart
}

function describeOutcome({ outcome, options, text }: QuestionPart): {
  label: string
  summary: string
} {
  if (!outcome || outcome === 'withdrawn') return { label: 'Withdrawn', summary: text }

  const picked = options
    .filter(({ id }) => outcome.optionIds.includes(id))
    .map(({ label }) => label)
  const summary = [...picked, outcome.note].filter(Boolean).join(', ')
  return summary ? { label: 'Answered', summary } : { label: 'Skipped', summary: text }
}

function OpenQuestion({ turnId, question }: Props) {
  const { requestId, text, options, allowsSeveral, allowsNote } = question
  const { turns } = useMac().chat
  const { offlineReason } = useConnection()
  const [optionIds, setOptionIds] = useState<string[]>([])
  const [note, setNote] = useState('')
  const send = useAction((answer: Answer) => turns.choose(turnId, requestId, answer))

  const cannotSend = send.isRunning || offlineReason !== undefined
  const isUnanswered = optionIds.length === 0 && note.trim() === ''

  function toggle(id: string): void {
    const kept = allowsSeveral ? optionIds.filter((other) => other !== id) : []
    setOptionIds(optionIds.includes(id) ? kept : [...kept, id])
  }

  return (
    <WaitingCard status="Needs your answer" title={text}>
      <ChoiceRows
        choices={options}
        selectedIds={optionIds}
        allowsSeveral={allowsSeveral}
        onPick={toggle}
      />
      {allowsNote && <TextField label="In your own words" value={note} onChangeText={setNote} />}
      <View style={buttonRow.row}>
        <Button
          label="Skip"
          disabled={cannotSend}
          onPress={() => send.run({ optionIds: [] })}
          style={buttonRow.button}
        />
        <Button
          kind="primary"
          label="Answer"
          disabled={cannotSend || isUnanswered}
          onPress={() => send.run({ optionIds, note: note.trim() || undefined })}
          style={buttonRow.wideButton}
        />
      </View>
    </WaitingCard>
  )
}

export function QuestionCard({ turnId, question }: Props) {
  if (!question.outcome) return <OpenQuestion turnId={turnId} question={question} />

  const outcome = describeOutcome(question)
  return (
    <FoldCard {...outcome} icon={MessageCircleQuestionMark} tone="secondary">
      <Text variant="smallStrong">{question.text}</Text>
      {outcome.summary !== question.text && <Text variant="small">{outcome.summary}</Text>}
    </FoldCard>
  )
}
