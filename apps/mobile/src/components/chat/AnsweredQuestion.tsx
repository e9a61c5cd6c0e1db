import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark'
import { use } from 'react'

import type { QuestionPart } from '../../types/chat'
import { Text } from '../ui/Text'
import { Fold } from './Fold'
import { StepLine } from './StepLine'

function describeOutcome({ outcome, options, text }: QuestionPart) {
  if (!outcome || outcome === 'withdrawn') return { verb: 'Withdrawn:', subject: text }

  const picked = options.filter(({ id }) => outcome.optionIds.includes(id))
  const answer = [...picked.map(({ label }) => label), outcome.note].filter(Boolean).join(', ')
  return answer ? { verb: 'Answered:', subject: answer } : { verb: 'Skipped:', subject: text }
}

export function AnsweredQuestion({ question }: { question: QuestionPart }) {
  const fold = use(Fold)
  const { verb, subject } = describeOutcome(question)

  return (
    <StepLine
      icon={MessageCircleQuestionMark}
      tone="secondary"
      verb={verb}
      subject={subject}
      {...fold}
    >
      <Text variant="smallStrong">{question.text}</Text>
      {subject !== question.text && <Text variant="small">{subject}</Text>}
    </StepLine>
  )
}
