import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import type { Session } from '../../db/sessionTable'
import { previewDraft, previewMessage } from '../../services/sessions/previews'
import { useMac } from '../common/useMac'

/** One line for a session's row: what it asks, or else its draft, or else its last message. */
export function useSessionPreview({ id, updatedAt, isUnread }: Session): string {
  const { sessions, composer, chat } = useMac()
  const activity = useStore(chat.activityStore, ({ bySession }) => bySession[id])
  const ask = useStore(chat.activityStore, ({ asks }) => asks[id])
  const draft = useStore(composer.draftStore, (drafts) => drafts[id])

  const { data: lastMessage = '' } = useQuery({
    // A new prompt or the end of a reply changes one of these, and so reads the message again.
    queryKey: ['lastMessage', id, updatedAt, isUnread, activity],
    async queryFn() {
      const message = await sessions.readLastMessage(id)
      return message ? previewMessage(message) : 'No messages yet'
    },
    placeholderData: (before, query) => (query?.queryKey[1] === id ? before : undefined),
  })

  return ask ?? (draft ? `Draft: ${previewDraft(draft)}` : lastMessage)
}
