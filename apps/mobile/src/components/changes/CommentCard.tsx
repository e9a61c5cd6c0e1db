import FileCode from 'lucide-react-native/icons/file-code'
import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, type TextInput, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { colors, radius, space, tones, TOUCH_TARGET } from '../../theme'
import type { ReviewComment } from '../../types/changes'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { IconButton } from '../ui/IconButton'
import { Input } from '../ui/Input'
import { Text } from '../ui/Text'

interface Props {
  comment: ReviewComment
  /** True when the comment's line is not in this diff. The card then quotes the line. */
  isOrphaned: boolean
  isEditing: boolean
  onEditingChange: (isEditing: boolean) => void
  /** Undefined when the line does not belong to the file's current version. */
  onOpenLine?: () => void
}

/** A comment under its line. It is saved as it is typed. */
export function CommentCard({
  comment,
  isOrphaned,
  isEditing,
  onEditingChange,
  onOpenLine,
}: Props) {
  const { toasts } = useApp()
  const { review } = useMac()
  const input = useRef<TextInput>(null)
  const remove = useAction(() => review.remove(comment))
  const [isConfirming, setIsConfirming] = useState(false)
  const [wasFocused, setWasFocused] = useState(false)

  const isEmpty = comment.text.trim() === ''
  const lineName = `${comment.isRemoved ? 'removed line' : 'line'} ${comment.line}`

  useEffect(() => {
    if (isEditing) input.current?.focus()
  }, [isEditing])

  function handleFocus(): void {
    setWasFocused(true)
    onEditingChange(true)
  }

  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <Text variant="label" tone="accent">
          {isOrphaned ? 'On a line that isn’t in this diff' : 'Your comment'}
        </Text>
        {isOrphaned && (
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
          // Rotation remounts the field, so this puts the cursor back at the end.
          selection={wasFocused ? undefined : { start: comment.text.length }}
          onFocus={handleFocus}
          onBlur={() => onEditingChange(false)}
          style={styles.input}
        />
      </View>
      {onOpenLine && isEmpty && (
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
        icon={isEmpty ? X : Trash}
        onPress={isEmpty ? remove.run : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this comment?"
          message={comment.text}
          confirmLabel="Delete"
          onConfirm={() => review.remove(comment)}
          onClose={() => setIsConfirming(false)}
        />
      )}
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
  text: { flex: 1, paddingLeft: 10, paddingTop: space.sm },
  code: { paddingBottom: space.sm },
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 160,
    paddingTop: space.xs,
    textAlignVertical: 'top',
  },
})
