import { useState } from 'react'
import { Keyboard, ScrollView, StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { joinQuotes, splitQuotes } from '../../services/code/quotes'
import { space } from '../../theme'
import type { QueuedMessage } from '../../types/chat'
import { EntrySheet } from '../ui/EntrySheet'
import { QueuedCard } from './QueuedCard'

/** Two and a half cards, so that the cut one shows that the list scrolls. */
const MAX_LIST_HEIGHT = 148

function EditSheet({ message, onClose }: { message: QueuedMessage; onClose: () => void }) {
  const { queue } = useMac().chat
  const { toasts } = useApp()
  const { text: words, quotes } = splitQuotes(message.prompt.text)

  async function save(text: string): Promise<void> {
    const { isTooLate } = await queue.edit(message, joinQuotes({ text, quotes }))
    if (isTooLate) toasts.show('The agent already had that message. Your edit is in the draft.')
  }

  return (
    <EntrySheet
      title="Edit queued message"
      field={{
        label: 'Queued message',
        multiline: true,
        onSubmitEditing: undefined,
        style: styles.field,
      }}
      initialText={words}
      submitLabel="Save"
      onSubmit={save}
      onClose={onClose}
    />
  )
}

/** The current chat's messages that wait for the agent. They stand above the composer. */
export function QueuedMessages() {
  const { sessions, chat } = useMac()
  const currentId = useStore(sessions.store, ({ current }) => current.id)
  const queued = useStore(
    chat.queue.store,
    useShallow(({ messages }) =>
      messages.filter(({ sessionId, status }) => sessionId === currentId && status !== 'joined'),
    ),
  )
  // The sheet outlives its card, so that a message that starts meanwhile does not take the edit with it.
  const [edited, setEdited] = useState<QueuedMessage>()

  function edit(message: QueuedMessage): void {
    Keyboard.dismiss()
    setEdited(message)
  }

  return (
    <>
      {queued.length > 0 && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          contentContainerStyle={styles.cards}
        >
          {queued.map((message, position) => (
            <QueuedCard
              // A card that moves up is a new control, so it ignores a touch meant for the last one.
              key={`${position} ${message.id}`}
              message={message}
              isNext={message === queued.find(({ status }) => status === 'waiting')}
              onEdit={() => edit(message)}
            />
          ))}
        </ScrollView>
      )}
      {edited && <EditSheet message={edited} onClose={() => setEdited(undefined)} />}
    </>
  )
}

const styles = StyleSheet.create({
  // Above a keyboard, the queue gives way long before an approval or the composer does.
  list: { flexGrow: 0, flexShrink: 1000, maxHeight: MAX_LIST_HEIGHT, marginBottom: space.sm },
  cards: { gap: 6, paddingHorizontal: space.md },
  field: { minHeight: 96, maxHeight: 176, textAlignVertical: 'top' },
})
