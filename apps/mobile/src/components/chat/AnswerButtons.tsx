import MessageSquareX from 'lucide-react-native/icons/message-square-x'
import PenLine from 'lucide-react-native/icons/pen-line'
import { Keyboard, StyleSheet, View } from 'react-native'

import type { AnswerForm } from '../../hooks/chat/useAnswer'
import { useAction } from '../../hooks/common/useAction'
import { useConnection } from '../../hooks/connection/useConnection'
import { centered, maxTextScales, TOUCH_TARGET } from '../../theme'
import type { ApprovalPart, RequestPart } from '../../types/chat'
import { Button, type ButtonProps } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { ErrorText } from '../ui/ErrorText'
import { IconButton } from '../ui/IconButton'
import { Sheet } from '../ui/Sheet'
import { TextInputSheet } from '../ui/TextInputSheet'
import { TextWithCode } from '../ui/TextWithCode'

interface Props {
  request: RequestPart
  form: AnswerForm
}

function sortOptions({ options }: ApprovalPart) {
  const allow = options.find(({ kind }) => kind === 'allow_once')
  const deny = options.find(({ kind }) => kind === 'reject_once')
  return { allow, deny, others: options.filter((option) => option !== allow && option !== deny) }
}

function labelAnswers(approval: ApprovalPart) {
  if (approval.isPlan) return { allow: 'Approve', deny: 'Reject', others: 'More' }

  const isAlways = sortOptions(approval).others.every(({ kind }) => kind === 'allow_always')
  return { allow: 'Allow once', deny: 'Deny', others: isAlways ? 'Always' : 'More' }
}

function RowButton(props: ButtonProps) {
  const width = props.kind === 'primary' ? buttonRow.wideButton : buttonRow.button
  return <Button {...props} style={[width, styles.button]} />
}

export function AnswerButtons({ request, form }: Props) {
  const { offlineReason } = useConnection()
  const answer = useAction((optionIds: string[]) => form.send({ optionIds }))
  const disabled = answer.isRunning
  const write = () => form.setSheet('note')

  function showOthers(): void {
    Keyboard.dismiss()
    form.setSheet('otherAnswers')
  }

  if (offlineReason) {
    return (
      <View style={[centered, styles.button]}>
        <TextWithCode variant="small" maxFontSizeMultiplier={maxTextScales.tight}>
          {`Can’t answer: ${offlineReason}`}
        </TextWithCode>
      </View>
    )
  }

  if (request.kind === 'question') {
    const hasOptions = request.options.length > 0
    return (
      <View style={[buttonRow.row, styles.row]}>
        <RowButton label="Skip" disabled={disabled} onPress={() => answer.run([])} />
        {request.allowsNote && (
          <RowButton
            kind={hasOptions ? 'secondary' : 'primary'}
            label="Write"
            icon={PenLine}
            disabled={disabled}
            onPress={write}
          />
        )}
        {hasOptions && (
          <RowButton
            kind="primary"
            label="Answer"
            disabled={disabled || form.pickedIds.length === 0}
            onPress={() => answer.run(form.pickedIds)}
          />
        )}
      </View>
    )
  }

  const { allow, deny, others } = sortOptions(request)
  const labels = labelAnswers(request)
  return (
    <View style={[buttonRow.row, styles.row]}>
      {deny && (
        <>
          <IconButton
            label={`${labels.deny} with a reason`}
            icon={MessageSquareX}
            disabled={disabled}
            onPress={write}
          />
          <RowButton
            label={labels.deny}
            accessibilityHint={deny.label}
            disabled={disabled}
            onPress={() => answer.run([deny.id])}
          />
        </>
      )}
      {others.length > 0 && (
        <RowButton label={labels.others} disabled={disabled} onPress={showOthers} />
      )}
      {allow && (
        <RowButton
          kind="primary"
          label={labels.allow}
          accessibilityHint={allow.label}
          disabled={disabled}
          onPress={() => answer.run([allow.id])}
        />
      )}
    </View>
  )
}

/** Options that also cover later requests. Only the agent's own labels describe their scope. */
function OtherAnswersSheet({ approval, form }: { approval: ApprovalPart; form: AnswerForm }) {
  const answer = useAction((id: string) => form.send({ optionIds: [id] }), { showsOwnError: true })

  return (
    <Sheet title="Answer from now on" onClose={() => form.setSheet(undefined)}>
      <ErrorText error={answer.error} />
      {sortOptions(approval).others.map(({ id, label }) => (
        <Button key={id} label={label} onPress={() => answer.run(id)} />
      ))}
    </Sheet>
  )
}

/** Render this apart from AnswerButtons, which can unmount when the sheet's keyboard opens. */
export function AnswerSheet({ request, form }: Props) {
  if (!form.sheet) return null
  if (form.sheet === 'otherAnswers' && request.kind === 'approval') {
    return <OtherAnswersSheet approval={request} form={form} />
  }

  const { label, optionIds, ...sheet } = describeNote(request, form.pickedIds)
  return (
    <TextInputSheet
      {...sheet}
      initialText={form.note}
      field={{
        label,
        multiline: true,
        onChange: ({ nativeEvent }) => form.setNote(nativeEvent.text),
      }}
      onSubmit={(note) => form.send({ optionIds, note: note.trim() || undefined })}
      onClose={() => form.setSheet(undefined)}
    />
  )
}

/** Returns the labels of the note sheet, and the option ids to send with the note. */
function describeNote(request: RequestPart, pickedIds: string[]) {
  if (request.kind === 'question') {
    return {
      title: 'Your answer',
      explanation: request.text,
      label: 'In your own words',
      submitLabel: 'Send answer',
      optionIds: pickedIds,
    }
  }

  const { deny } = sortOptions(request)
  const verb = labelAnswers(request).deny
  return {
    title: `${verb} with a reason`,
    label: 'What should the agent do instead?',
    submitLabel: `${verb} and send`,
    optionIds: deny ? [deny.id] : [],
  }
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  button: { minHeight: TOUCH_TARGET },
})
