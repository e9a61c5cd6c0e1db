import { countOf } from '@farperch/protocol'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Send from 'lucide-react-native/icons/send'
import SquarePen from 'lucide-react-native/icons/square-pen'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useWrittenComments } from '../../hooks/changes/useWrittenComments'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useNow } from '../../hooks/common/useNow'
import { useScaledSize } from '../../hooks/common/useScaledSize'
import { useShowTab } from '../../hooks/common/useShowTab'
import { toQuote } from '../../services/changes/reviewService'
import { labelOfQuote } from '../../services/code/quotes'
import { formatAgo } from '../../services/common/format'
import { row, space } from '../../theme'
import type { ReviewComment } from '../../types/changes'
import { Button, type ButtonProps } from '../ui/Button'
import { ErrorText } from '../ui/ErrorText'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

const MAX_OFFERED_CHATS = 8
/** Below this width, the icon is hidden so that the label fits. */
const MIN_WIDTH_FOR_ICON = 375

interface SheetProps {
  projectPath: string
  /** Called without an id to send to a new chat. */
  onSend: (sessionId?: string) => Promise<void>
  onClose: () => void
}

/** Picks the chat to send comments to. It lists them too, as some may no longer be in any diff. */
function SendCommentsSheet({ projectPath, onSend, onClose }: SheetProps) {
  const { review, sessions } = useMac()
  const comments = useWrittenComments(projectPath)
  const now = useNow()
  const send = useAction(onSend, { showsOwnError: true })
  const remove = useAction(
    async (comment: ReviewComment) => {
      await review.remove(comment)
      if (comments.length === 1) onClose()
    },
    { showsOwnError: true },
  )

  const chats = useStore(sessions.store)
    .sessions.filter((session) => session.projectPath === projectPath && !session.isEmpty)
    .slice(0, MAX_OFFERED_CHATS)

  return (
    <Sheet title="Send to which chat?" onClose={onClose}>
      <ErrorText error={send.error ?? remove.error} />
      <RowGroup>
        {chats.map(({ id, title, updatedAt }) => (
          <Row
            key={id}
            aria-label={`Send to ${title}`}
            title={title}
            subtitle={formatAgo(updatedAt, now)}
            leading={<Icon glyph={MessageSquare} size={18} tone="faint" />}
            onPress={() => send.run(id)}
          />
        ))}
        <Row
          aria-label="Send to a new chat"
          title="New chat"
          leading={<Icon glyph={SquarePen} size={18} tone="accent" />}
          onPress={() => send.run()}
        />
      </RowGroup>
      {comments.map((comment) => {
        const label = labelOfQuote(toQuote(comment))

        return (
          <View key={comment.id} style={row}>
            <View style={styles.text}>
              <Text variant="smallStrong" tone="accent">
                {label}
              </Text>
              <Text tone="secondary" numberOfLines={3}>
                {comment.text}
              </Text>
            </View>
            <IconButton
              kind="quiet"
              label={`Delete the comment on ${label}`}
              icon={Trash}
              onPress={() => remove.run(comment)}
            />
          </View>
        )
      })}
    </Sheet>
  )
}

interface Props extends Pick<ButtonProps, 'kind' | 'style'> {
  projectPath: string
  /** The chat that the review started from. If undefined, the user picks one. */
  sessionId?: string
}

/** Renders nothing while the project has no unsent comments. */
export function SendCommentsButton({ projectPath, sessionId, ...button }: Props) {
  const { review } = useMac()
  const comments = useWrittenComments(projectPath)
  const hasRoomForIcon = useScaledSize().width >= MIN_WIDTH_FOR_ICON
  const showTab = useShowTab()
  const [isChoosing, setIsChoosing] = useState(false)

  async function sendTo(chosenId?: string): Promise<void> {
    await review.send(projectPath, chosenId)
    setIsChoosing(false)
    showTab('Chat')
  }
  const send = useAction(sendTo)

  return (
    <>
      {comments.length > 0 && (
        <Button
          label={`Send ${countOf(comments.length, 'comment')}`}
          icon={hasRoomForIcon ? Send : undefined}
          isBusy={send.isRunning}
          onPress={() => (sessionId ? send.run(sessionId) : setIsChoosing(true))}
          {...button}
        />
      )}
      {isChoosing && (
        <SendCommentsSheet
          projectPath={projectPath}
          onSend={sendTo}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingLeft: space.xs },
})
