import { useState } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { useScaledSize } from '../../hooks/common/useScaledSize'
import { joinQuotes, splitQuotes } from '../../services/code/quotes'
import { space } from '../../theme'
import type { QueuedMessage } from '../../types/chat'
import { TextInputSheet } from '../ui/TextInputSheet'
import { QueuedCard, QueueSummary } from './QueuedCard'

/** Fits four and a half cards. The clipped card shows that the list scrolls. */
const MAX_LIST_HEIGHT = 262
const MIN_HEIGHT_FOR_TWO_CARDS = 700

function EditSheet({ message, onClose }: { message: QueuedMessage; onClose: () => void }) {
  const { queue } = useMac().chat
  const { toasts } = useApp()
  const { text: body, quotes } = splitQuotes(message.prompt.text)

  async function save(text: string): Promise<void> {
    const { isTooLate } = await queue.edit(message, joinQuotes({ text, quotes }))
    if (isTooLate) toasts.show('The agent already had that message. Your edit is in the draft.')
  }

  return (
    <TextInputSheet
      title="Edit queued message"
      field={{
        label: 'Queued message',
        multiline: true,
        onSubmitEditing: undefined,
        style: styles.field,
      }}
      initialText={body}
      submitLabel="Save"
      onSubmit={save}
      onClose={onClose}
    />
  )
}

/** The current chat's queue, shown above the composer. */
export function QueuedMessages() {
  const { sessions, chat } = useMac()
  const currentId = useStore(sessions.store, ({ current }) => current.id)
  const queued = useStore(
    chat.queue.store,
    useShallow(({ messages }) =>
      messages.filter(({ sessionId, status }) => sessionId === currentId && status !== 'joined'),
    ),
  )
  // Held here and not in the card, so that an edit survives if the agent takes the message.
  const [edited, setEdited] = useState<QueuedMessage>()
  const [isOpen, setIsOpen] = useState(false)
  const isLong = queued.length > (useScaledSize().height < MIN_HEIGHT_FOR_TWO_CARDS ? 1 : 2)
  if (isOpen && !isLong) setIsOpen(false)

  function toggle(): void {
    Keyboard.dismiss()
    setIsOpen(!isOpen)
  }

  function edit(message: QueuedMessage): void {
    Keyboard.dismiss()
    setEdited(message)
  }

  return (
    <>
      {queued.length > 0 && (
        <View style={styles.queue}>
          {isLong && <QueueSummary messages={queued} isOpen={isOpen} onPress={toggle} />}
          {(isOpen || !isLong) && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.list}
              contentContainerStyle={styles.cards}
            >
              {queued.map((message, position) => (
                <QueuedCard
                  // A card remounts when it moves up, so it ignores taps meant for the one before.
                  key={`${position} ${message.id}`}
                  message={message}
                  messages={queued}
                  onEdit={() => edit(message)}
                />
              ))}
            </ScrollView>
          )}
        </View>
      )}
      {edited && <EditSheet message={edited} onClose={() => setEdited(undefined)} />}
    </>
  )
}

const styles = StyleSheet.create({
  // When the keyboard is open, the queue shrinks before the composer does.
  queue: { flexShrink: 1000, marginBottom: space.sm, overflow: 'hidden' },
  list: { flexGrow: 0, maxHeight: MAX_LIST_HEIGHT },
  cards: { gap: 6, paddingHorizontal: space.md },
  field: { minHeight: 96, maxHeight: 176, textAlignVertical: 'top' },
})
