import { countOf, shorten } from '@farperch/protocol'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { splitQuotes } from '../../services/code/quotes'
import { centered, colors, maxTextScales, radius, row, space, type Tone, tones } from '../../theme'
import type { Prompt, QueuedMessage } from '../../types/chat'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** Enough characters to fill the card's two lines, even on a tablet. */
const MAX_SHOWN_LENGTH = 300

interface Props {
  message: QueuedMessage
  /** The chat's whole queue, this message included. */
  messages: QueuedMessage[]
  onEdit: () => void
}

interface State {
  label: string
  tone: Tone
}

function Heading({ label, tone }: State) {
  return (
    <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={maxTextScales.bar}>
      {label}
    </Text>
  )
}

function describeState({ message, messages }: Props, isOffline: boolean): State {
  const isNext = message === messages.find(({ status }) => status === 'waiting')

  switch (message.status) {
    case 'sending':
      return isOffline
        ? { label: 'Not confirmed', tone: 'warning' }
        : { label: 'Sending', tone: 'faint' }
    case 'paused':
      return { label: 'Paused', tone: 'warning' }
    case 'unsent':
      return { label: 'Not sent', tone: 'failed' }
    default:
      return { label: isNext ? 'Next' : 'Then', tone: 'faint' }
  }
}

function describePrompt(prompt: Prompt): { preview: string; extras: string[] } {
  const { text, quotes } = splitQuotes(prompt.text)
  const extras = [
    ...(prompt.images.length > 0 ? [countOf(prompt.images.length, 'image')] : []),
    ...(quotes.length > 0 ? [countOf(quotes.length, 'quote')] : []),
  ]
  return { preview: shorten(text, MAX_SHOWN_LENGTH).replace(/\s+/g, ' '), extras }
}

export function QueuedCard(props: Props) {
  const { message, messages, onEdit } = props
  const { queue } = useMac().chat
  const { offlineReason } = useConnection()
  const isUnsent = message.status === 'unsent'
  const send = useAction(() => (isUnsent ? queue.retry(message) : queue.sendNow(message)))
  const remove = useAction(() => queue.remove(message))

  const isOffline = offlineReason !== undefined
  const isLocked = message.status === 'sending' || (isOffline && !isUnsent)
  const { label, tone } = describeState(props, isOffline)
  const { preview, extras } = describePrompt(message.prompt)
  const heading = [label, ...extras].join(' · ')
  const isFirstWithReason = message === messages.find(({ reason }) => reason === message.reason)
  const sendLabel = isUnsent ? 'Retry' : 'Send now'

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`Edit queued message. ${heading}. ${message.reason ?? ''} ${preview}`}
        disabled={message.status === 'sending'}
        onPress={onEdit}
        style={styles.message}
      >
        <Heading label={heading} tone={tone} />
        {preview !== '' && (
          <Text
            numberOfLines={messages.length === 1 ? 2 : 1}
            maxFontSizeMultiplier={maxTextScales.bar}
          >
            {preview}
          </Text>
        )}
        {message.reason !== null && isFirstWithReason && (
          <Text variant="small" tone="faint" maxFontSizeMultiplier={maxTextScales.bar}>
            {message.reason}
          </Text>
        )}
      </Touchable>
      <Touchable
        aria-label={sendLabel}
        disabled={isLocked || isOffline || send.isRunning}
        onPress={send.run}
        style={centered}
      >
        <Text variant="smallStrong" tone="accent" maxFontSizeMultiplier={maxTextScales.tight}>
          {sendLabel}
        </Text>
      </Touchable>
      <IconButton
        kind="quiet"
        label="Remove queued message"
        icon={X}
        tone="faint"
        disabled={isLocked}
        onPress={remove.run}
      />
    </View>
  )
}

function describeQueue(messages: QueuedMessage[]): State {
  const count = (wanted: QueuedMessage['status']) =>
    messages.filter(({ status }) => status === wanted).length
  const [paused, unsent] = [count('paused'), count('unsent')]
  const label = Object.entries({
    queued: messages.length - paused - unsent,
    paused,
    'not sent': unsent,
  })
    .flatMap(([state, number]) => (number > 0 ? `${number} ${state}` : []))
    .join(' · ')

  if (unsent > 0) return { label, tone: 'failed' }
  return { label, tone: paused > 0 ? 'warning' : 'faint' }
}

interface SummaryProps {
  messages: QueuedMessage[]
  isOpen: boolean
  onPress: () => void
}

/** Summarises a long queue in one card, which expands to show the messages. */
export function QueueSummary({ messages, isOpen, onPress }: SummaryProps) {
  const { label, tone } = describeQueue(messages)
  const Chevron = isOpen ? ChevronDown : ChevronUp

  return (
    <Touchable
      aria-label={label}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[isOpen ? row : styles.card, styles.summary]}
    >
      <View style={styles.message}>
        <Heading label={label} tone={tone} />
        {!isOpen && (
          <Text numberOfLines={1} maxFontSizeMultiplier={maxTextScales.bar}>
            {messages.flatMap(({ prompt }) => describePrompt(prompt).preview || []).join(' · ')}
          </Text>
        )}
      </View>
      <Chevron size={18} color={tones.faint} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    ...row,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderTop,
    borderRadius: radius.card,
  },
  summary: { marginHorizontal: space.md, paddingRight: space.md },
  message: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: space.inset,
    paddingRight: space.sm,
    paddingVertical: 6,
  },
})
