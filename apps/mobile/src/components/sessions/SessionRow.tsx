import { useQuery } from '@tanstack/react-query'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Trash from 'lucide-react-native/icons/trash'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { Session } from '../../db/sessionTable'
import { useMac } from '../../hooks/common/useMac'
import { useProjectName } from '../../hooks/projects/useProjectName'
import { useAgentLabel } from '../../hooks/sessions/useAgentLabel'
import { useOpenSession } from '../../hooks/sessions/useOpenSession'
import {
  describeSessionState,
  previewDraft,
  previewMessage,
} from '../../services/sessions/previews'
import { row, space, textVariants, wash } from '../../theme'
import { IconButton } from '../ui/IconButton'
import { Status } from '../ui/Status'
import { SwipeRow } from '../ui/SwipeRow'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

export interface SessionTask {
  name: 'menu' | 'rename' | 'delete'
  session: Session
}

interface Props {
  session: Session
  /** The formatted time or day of the session's last use. */
  when: string
  onTask: (task: SessionTask) => void
}

/** Returns the session's pending request, or else its draft, or else its last message. */
function useSessionPreview({ id, updatedAt, isUnread }: Session): string {
  const { sessions, composer, chat } = useMac()
  const activity = useStore(chat.activityStore, ({ bySession }) => bySession[id])
  const request = useStore(chat.activityStore, ({ pendingRequests }) => pendingRequests[id])
  const draft = useStore(composer.draftStore, (drafts) => drafts[id])

  const { data: lastMessage = '' } = useQuery({
    // A new prompt or a finished reply changes this key, which refetches the message.
    queryKey: ['lastMessage', id, updatedAt, isUnread, activity],
    async queryFn() {
      const message = await sessions.readLastMessage(id)
      return message ? previewMessage(message) : 'No messages yet'
    },
    placeholderData: (before, query) => (query?.queryKey[1] === id ? before : undefined),
  })

  return request ?? (draft ? `Draft: ${previewDraft(draft)}` : lastMessage)
}

export function SessionRow({ session, when, onTask }: Props) {
  const { activityStore } = useMac().chat
  const activity = useStore(activityStore, ({ bySession }) => bySession[session.id])
  const agentLabel = useAgentLabel(session.agentId)
  const projectName = useProjectName(session.projectPath)
  const preview = useSessionPreview(session)
  const isCurrent = useStore(useMac().sessions.store, ({ current }) => current.id === session.id)
  const openSession = useOpenSession()

  const showMenu = () => onTask({ name: 'menu', session })
  const askToDelete = () => onTask({ name: 'delete', session })

  const state = describeSessionState(session, activity)
  const byline = projectName ? `${agentLabel} · ${projectName}` : agentLabel

  // The list recycles rows. The key keeps a row's swipe state from passing to another session.
  return (
    <SwipeRow key={session.id} action={{ label: 'Delete', icon: Trash, onPress: askToDelete }}>
      <View style={[row, isCurrent && styles.current]}>
        <Touchable
          aria-label={`${session.title}, ${byline}, ${state?.label ?? when}`}
          aria-selected={isCurrent}
          accessibilityHint={preview}
          onPress={() => openSession(session.id)}
          onLongPress={showMenu}
          style={styles.session}
        >
          <Text variant="strong" numberOfLines={2}>
            {session.title}
          </Text>
          <Text
            variant="small"
            tone={activity === 'waiting' ? 'warning' : 'secondary'}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview}
          </Text>
          <View style={styles.details}>
            <Text variant="small" tone="faint" numberOfLines={1} style={styles.byline}>
              {byline}
            </Text>
            {state ? (
              <Status {...state} />
            ) : (
              <Text variant="small" tone="faint">
                {when}
              </Text>
            )}
          </View>
        </Touchable>
        <IconButton
          label={`Options for ${session.title}`}
          icon={Ellipsis}
          kind="quiet"
          tone="faint"
          onPress={showMenu}
          style={styles.options}
        />
      </View>
    </SwipeRow>
  )
}

const styles = StyleSheet.create({
  current: { backgroundColor: wash('accent') },
  session: { flex: 1, paddingLeft: space.inset, paddingVertical: space.md - 1 },
  // The row keeps its height while its last message loads.
  preview: { minHeight: textVariants.small.lineHeight, marginBottom: 2 },
  details: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  byline: { flexShrink: 1 },
  options: { alignSelf: 'stretch' },
})
