import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark'
import { use } from 'react'
import { StyleSheet, View } from 'react-native'

import type { AnswerForm } from '../../hooks/chat/useAnswer'
import { colors, space } from '../../theme'
import type { QuestionPart } from '../../types/chat'
import { Icon } from '../ui/Icon'
import { LongText } from '../ui/LongText'
import { Row } from '../ui/Row'
import { Text } from '../ui/Text'
import { ExpansionContext } from './ExpansionContext'
import { StepLine } from './StepLine'

export function QuestionBody({ question, form }: { question: QuestionPart; form: AnswerForm }) {
  const { text, options, allowsSeveral } = question
  const { pickedIds, setPickedIds } = form

  function toggle(id: string): void {
    const kept = allowsSeveral ? pickedIds.filter((other) => other !== id) : []
    setPickedIds(pickedIds.includes(id) ? kept : [...kept, id])
  }

  return (
    <>
      <View style={styles.question}>
        <LongText role="heading" variant="strong" selectable>
          {text}
        </LongText>
      </View>
      {options.map(({ id, label, description }) => {
        const isPicked = pickedIds.includes(id)
        return (
          <View key={id} style={[styles.option, isPicked && styles.picked]}>
            <Row
              role={allowsSeveral ? 'checkbox' : 'radio'}
              aria-label={label}
              aria-checked={isPicked}
              accessibilityHint={description}
              title={label}
              subtitle={description}
              trailing={
                <Icon
                  glyph={isPicked ? CircleCheck : Circle}
                  tone={isPicked ? 'accent' : 'faint'}
                />
              }
              onPress={() => toggle(id)}
            />
          </View>
        )
      })}
    </>
  )
}

function describeOutcome({ outcome, options, text }: QuestionPart) {
  if (!outcome || outcome === 'withdrawn') return { verb: 'Withdrawn:', subject: text }

  const picked = options.filter(({ id }) => outcome.optionIds.includes(id))
  const answer = [...picked.map(({ label }) => label), outcome.note].filter(Boolean).join(', ')
  return answer ? { verb: 'Answered:', subject: answer } : { verb: 'Skipped:', subject: text }
}

export function AnsweredQuestion({ question }: { question: QuestionPart }) {
  const expansion = use(ExpansionContext)
  const { verb, subject } = describeOutcome(question)

  return (
    <StepLine
      icon={MessageCircleQuestionMark}
      tone="secondary"
      verb={verb}
      subject={subject}
      {...expansion}
    >
      <Text variant="smallStrong">{question.text}</Text>
      {subject !== question.text && <Text variant="small">{subject}</Text>}
    </StepLine>
  )
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.inset, paddingBottom: space.md },
  option: { borderTopWidth: 1, borderColor: colors.border },
  picked: { backgroundColor: colors.accentWash },
})
