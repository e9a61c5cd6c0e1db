import FileCode from 'lucide-react-native/icons/file-code'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef } from 'react'
import { StyleSheet, type TextInput, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { colors, radius, space, tones, TOUCH_TARGET } from '../../theme'
import type { ReviewComment } from '../../types/changes'
import { IconButton } from '../ui/IconButton'
import { Input } from '../ui/Input'
import { Text } from '../ui/Text'

interface Props {
  comment: ReviewComment
  /** Its line is not in this diff, so the card quotes it. */
  isAdrift: boolean
  isEditing: boolean
  onEditingChange: (isEditing: boolean) => void
  /** Absent where the line is not one of today's file. */
  onOpenLine?: () => void
}

/** A comment under its line. It is saved as it is typed. */
export function CommentCard({ comment, isAdrift, isEditing, onEditingChange, onOpenLine }: Props) {
  const { toasts } = useApp()
  const { review } = useMac()
  const input = useRef<TextInput>(null)
  const remove = useAction(() => review.remove(comment))
  const lineName = `${comment.isRemoved ? 'removed line' : 'line'} ${comment.line}`

  useEffect(() => {
    if (isEditing) input.current?.focus()
  }, [isEditing])

  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Text variant="label" tone="accent">
          {isAdrift ? 'On a line that isn’t in this diff' : 'Your comment'}
        </Text>
        {isAdrift && (
          <Text variant="code" tone="faint" numberOfLines={2} style={styles.code}>
            {comment.code.trim()}
          </Text>
        )}
        <Input
          ref={input}
          multiline
          aria-label={`Comment on ${lineName}`}
          placeholder="What should change?"
          value={comment.text}
          onChangeText={(text) => toasts.runInBackground(review.write(comment, text))}
          onFocus={() => onEditingChange(true)}
          onBlur={() => onEditingChange(false)}
          style={styles.input}
        />
      </View>
      {onOpenLine && comment.text === '' && (
        <IconButton
          kind="quiet"
          label={`Open the file at ${lineName}`}
          icon={FileCode}
          onPress={onOpenLine}
        />
      )}
      <IconButton
        kind="quiet"
        label={`Delete the comment on ${lineName}`}
        icon={X}
        onPress={remove.run}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: space.md,
    marginVertical: space.sm,
    borderLeftWidth: 3,
    borderColor: tones.accent,
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
  },
  words: { flex: 1, paddingLeft: 10, paddingTop: space.sm },
  code: { paddingBottom: space.sm },
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 160,
    paddingTop: space.xs,
    textAlignVertical: 'top',
  },
})
