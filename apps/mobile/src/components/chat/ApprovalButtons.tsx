import type { ApprovalOption } from '@farperch/protocol'
import MessageSquareX from 'lucide-react-native/icons/message-square-x'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { maxTextScales, TOUCH_TARGET } from '../../theme'
import type { ApprovalPart } from '../../types/chat'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { EntrySheet } from '../ui/EntrySheet'
import { IconButton } from '../ui/IconButton'
import { Sentence } from '../ui/Sentence'
import { Sheet } from '../ui/Sheet'

/** Only one row of buttons has room, so any answers past three go into a sheet. */
function sortOptions(options: ApprovalOption[]) {
  const allow = options.find(({ kind }) => kind === 'allow_once')
  const deny = options.find(({ kind }) => kind === 'reject_once')
  const others = options.filter((option) => option !== allow && option !== deny)
  const always =
    others.length === 1 ? others.find(({ kind }) => kind === 'allow_always') : undefined

  return { allow, deny, always, hasMore: others.length > 0 && !always }
}

/** Says why a request cannot be answered, or else what its Always button means. */
export function AnswerNote({ options = [] }: { options?: ApprovalOption[] }) {
  const { offlineReason } = useConnection()
  const { always } = sortOptions(options)
  const note = offlineReason
    ? `Can’t answer: ${offlineReason}`
    : always && `Always: ${always.label}`
  if (!note) return null

  return (
    <Sentence
      variant="small"
      tone="faint"
      maxFontSizeMultiplier={maxTextScales.tight}
      style={styles.note}
    >
      {note}
    </Sentence>
  )
}

export function ApprovalButtons({ turnId, approval }: { turnId: string; approval: ApprovalPart }) {
  const { requestId, options } = approval
  const { turns } = useMac().chat
  const { offlineReason } = useConnection()
  const [sheet, setSheet] = useState<'reason' | 'more'>()
  const answer = useAction((optionId: string) => turns.approve(turnId, requestId, optionId))

  const { allow, deny, always, hasMore } = sortOptions(options)
  const disabled = answer.isRunning || offlineReason !== undefined
  const closeSheet = () => setSheet(undefined)

  function renderButton(option: ApprovalOption, label = option.label) {
    return (
      <Button
        key={option.id}
        kind={option === allow ? 'primary' : 'secondary'}
        label={label}
        accessibilityHint={option.label}
        disabled={disabled}
        onPress={() => {
          closeSheet()
          answer.run(option.id)
        }}
        style={[option === allow ? buttonRow.wideButton : buttonRow.button, styles.button]}
      />
    )
  }

  return (
    <>
      <View style={[buttonRow.row, styles.row]}>
        {deny && (
          <IconButton
            label="Deny with a reason"
            icon={MessageSquareX}
            disabled={disabled}
            onPress={() => setSheet('reason')}
          />
        )}
        {deny && renderButton(deny, 'Deny')}
        {always && renderButton(always, 'Always')}
        {hasMore && (
          <Button
            label="More"
            disabled={disabled}
            onPress={() => setSheet('more')}
            style={[buttonRow.button, styles.button]}
          />
        )}
        {allow && renderButton(allow, 'Allow once')}
      </View>
      {sheet === 'more' && (
        <Sheet title="All answers" onClose={closeSheet}>
          {options.map((option) => renderButton(option))}
        </Sheet>
      )}
      {sheet === 'reason' && deny && (
        <EntrySheet
          title="Deny with a reason"
          field={{ label: 'What should the agent do instead?', multiline: true }}
          submitLabel="Deny and send"
          onSubmit={(reason) =>
            turns.approve(turnId, requestId, deny.id, reason.trim() || undefined)
          }
          onClose={closeSheet}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  button: { minHeight: TOUCH_TARGET },
  note: { paddingTop: 6 },
})
