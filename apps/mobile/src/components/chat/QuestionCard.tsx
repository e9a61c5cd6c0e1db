import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import PenLine from 'lucide-react-native/icons/pen-line'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { colors, rowPadding, TOUCH_TARGET } from '../../theme'
import type { Answer, QuestionPart } from '../../types/chat'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { EntrySheet } from '../ui/EntrySheet'
import { Icon } from '../ui/Icon'
import { LongText } from '../ui/LongText'
import { Row } from '../ui/Row'
import { AnswerNote } from './ApprovalButtons'
import { WaitingCard } from './WaitingCard'

interface Props {
  turnId: string
  question: QuestionPart
  /** How many requests wait, with this one. */
  count: number
}

export function QuestionCard({ turnId, question, count }: Props) {
  const { requestId, text, options, allowsSeveral, allowsNote } = question
  const { turns } = useMac().chat
  const { offlineReason } = useConnection()
  const [optionIds, setOptionIds] = useState<string[]>([])
  const [isWriting, setIsWriting] = useState(false)
  const choose = (answer: Answer) => turns.choose(turnId, requestId, answer)
  const send = useAction(choose)
  const cannotSend = send.isRunning || offlineReason !== undefined

  function toggle(id: string): void {
    const kept = allowsSeveral ? optionIds.filter((other) => other !== id) : []
    setOptionIds(optionIds.includes(id) ? kept : [...kept, id])
  }

  const buttons = (
    <View style={buttonRow.row}>
      <Button
        label="Skip"
        disabled={cannotSend}
        onPress={() => send.run({ optionIds: [] })}
        style={[buttonRow.button, styles.button]}
      />
      {allowsNote && (
        <Button
          kind={options.length > 0 ? 'secondary' : 'primary'}
          label="Write"
          icon={PenLine}
          disabled={cannotSend}
          onPress={() => setIsWriting(true)}
          style={[buttonRow.button, styles.button]}
        />
      )}
      {options.length > 0 && (
        <Button
          kind="primary"
          label="Answer"
          disabled={cannotSend || optionIds.length === 0}
          onPress={() => send.run({ optionIds })}
          style={[buttonRow.wideButton, styles.button]}
        />
      )}
    </View>
  )

  return (
    <>
      <WaitingCard
        status="Needs your answer"
        count={count}
        gist={text}
        note={<AnswerNote />}
        buttons={buttons}
      >
        <View style={rowPadding}>
          <LongText role="heading" variant="strong" selectable>
            {text}
          </LongText>
        </View>
        {options.map(({ id, label, description }) => (
          <View key={id} style={[styles.option, optionIds.includes(id) && styles.picked]}>
            <Row
              role={allowsSeveral ? 'checkbox' : 'radio'}
              aria-label={label}
              aria-checked={optionIds.includes(id)}
              accessibilityHint={description}
              title={label}
              subtitle={description}
              trailing={
                optionIds.includes(id) ? (
                  <Icon glyph={CircleCheck} tone="accent" />
                ) : (
                  <Icon glyph={Circle} tone="faint" />
                )
              }
              onPress={() => toggle(id)}
            />
          </View>
        ))}
      </WaitingCard>
      {isWriting && (
        <EntrySheet
          title="Your answer"
          explanation={text}
          field={{ label: 'In your own words' }}
          submitLabel="Send answer"
          onSubmit={(note) => choose({ optionIds, note: note.trim() || undefined })}
          onClose={() => setIsWriting(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET },
  option: { borderTopWidth: 1, borderColor: colors.border },
  picked: { backgroundColor: colors.accentWash },
})
