import { countOf, type ExplainedDiff } from '@farperch/protocol'
import type { FlashListRef } from '@shopify/flash-list'
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical'
import { memo, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useStore } from 'zustand'

import { useColumnWidth } from '../../hooks/code/useColumnWidth'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import {
  findCommentLine,
  listReviewLines,
  listReviewRows,
  toAnchor,
  type ReviewLine,
  type ReviewRow,
} from '../../services/changes/reviewRows'
import { expandTabs } from '../../services/code/lineLayout'
import { colors, row, space } from '../../theme'
import { DiffRowView } from '../code/DiffRowView'
import { CodePane } from '../projects/viewer/CodePane'
import { ReflowingList } from '../projects/viewer/ReflowingList'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { CommentCard } from './CommentCard'

/** iOS renders a very wide Text blank, so longer lines wrap even with wrapping off. */
const MAX_UNWRAPPED_COLUMNS = 500
/** Room for the line's number, its sign and the margins. */
const EXTRA_COLUMNS = 12

interface Props {
  projectPath: string
  diff: ExplainedDiff
  /** Undefined when the diff's line numbers may not match the file's current version. */
  onOpenLine?: (line: number) => void
}

interface LineProps {
  line: ReviewLine
  onPress: (line: ReviewLine) => void
}

/** A full-width Pressable and not a Touchable, whose 44 pt height would fit too few lines. */
const Line = memo(function Line({ line, onPress }: LineProps) {
  const { kind, text } = line.row

  return (
    <Pressable
      testID="code-line"
      role="button"
      aria-label={`${kind === 'context' ? `Line ${line.number}` : kind}: ${text}`}
      accessibilityHint="Adds a comment"
      onPress={() => onPress(line)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <DiffRowView row={line.row} />
    </Pressable>
  )
})

function ExpandButton({ count, onPress }: { count: number; onPress: () => void }) {
  const label = `Show ${countOf(count, 'more line')}`

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.fold}>
      <Icon glyph={UnfoldVertical} size={16} tone="accent" />
      <Text variant="small" tone="accent">
        {label}
      </Text>
    </Touchable>
  )
}

function countColumns(lines: ReviewLine[]): number {
  const widest = lines.reduce((most, { row }) => Math.max(most, expandTabs(row.text).length), 0)
  return Math.min(widest, MAX_UNWRAPPED_COLUMNS) + EXTRA_COLUMNS
}

/** A diff to review: a tap on any line opens a comment under it. */
export function DiffList({ projectPath, diff, onOpenLine }: Props) {
  const { path } = diff
  const { review } = useMac()
  const { wrapsLines } = useStore(useApp().settings.store)
  const { comments } = useStore(review.store)
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible)
  const columnWidth = useColumnWidth()
  const list = useRef<FlashListRef<ReviewRow>>(null)
  const scroller = useRef<ScrollView>(null)
  const window = useWindowDimensions()
  const [size, setSize] = useState<{ width: number; height: number }>(window)
  const [unfolded, setUnfolded] = useState(new Set<number>())
  const [editingId, setEditingId] = useState<string>()

  const lines = useMemo(() => listReviewLines(diff), [diff])
  const columns = useMemo(() => (wrapsLines ? 0 : countColumns(lines)), [lines, wrapsLines])
  const rows = listReviewRows(
    diff,
    lines,
    unfolded,
    comments.filter((each) => each.path === path),
  )

  const commentOn = useCallback(
    (line: ReviewLine) => {
      const existing = review.store
        .getState()
        .comments.find((each) => each.path === path && findCommentLine(lines, each) === line)
      setEditingId(existing?.id ?? review.begin(projectPath, toAnchor(path, line)))
      scroller.current?.scrollTo({ x: 0, animated: false })
    },
    [review, lines, projectPath, path],
  )

  const showEditedComment = useEffectEvent(() => {
    const index = rows.findIndex(({ key }) => key === editingId)
    if (index !== -1) {
      void list.current?.scrollToIndex({ index, viewPosition: 0.6, animated: false })
    }
  })
  // The keyboard covers the lower half of the list, which may hide the comment.
  useEffect(() => {
    if (isKeyboardOpen) showEditedComment()
  }, [isKeyboardOpen, editingId, size.height])
  useEffect(() => review.dropEmpty, [review])
  useEffect(() => {
    if (wrapsLines) scroller.current?.scrollTo({ x: 0, animated: false })
  }, [wrapsLines])

  function renderComment({ comment, isOrphaned }: Extract<ReviewRow, { type: 'comment' }>) {
    const canOpen = onOpenLine && !comment.isRemoved
    const setEditing = (isEditing: boolean) =>
      setEditingId((id) => {
        if (isEditing) return comment.id
        return id === comment.id ? undefined : id
      })

    return (
      <View style={{ width: size.width }}>
        <CommentCard
          key={comment.id}
          comment={comment}
          isOrphaned={isOrphaned}
          isEditing={comment.id === editingId}
          onEditingChange={setEditing}
          onOpenLine={canOpen ? () => onOpenLine(comment.line) : undefined}
        />
      </View>
    )
  }

  function renderRow({ item }: { item: ReviewRow }) {
    switch (item.type) {
      case 'line':
        return <Line line={item.line} onPress={commentOn} />
      case 'comment':
        return renderComment(item)
      case 'fold':
        return (
          <ExpandButton
            count={item.numbersToUnfold.length}
            onPress={() => setUnfolded(new Set([...unfolded, ...item.numbersToUnfold]))}
          />
        )
      case 'note':
        return (
          <Text variant="small" tone="secondary" style={[styles.note, { width: size.width }]}>
            {item.text}
          </Text>
        )
    }
  }

  return (
    <CodePane>
      <ScrollView
        ref={scroller}
        horizontal
        bounces={false}
        scrollEnabled={!wrapsLines}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <View style={{ width: Math.max(size.width, columns * columnWidth) }}>
          <ReflowingList
            ref={list}
            layoutKey={`${size.width} ${wrapsLines}`}
            data={rows}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            renderItem={renderRow}
            // Expanded lines should push the rest down, not grow upwards off the screen.
            maintainVisibleContentPosition={{ disabled: true }}
            // With "on-drag", scrolling the code would dismiss the keyboard mid-comment.
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            contentContainerStyle={styles.content}
          />
        </View>
      </ScrollView>
    </CodePane>
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.xs },
  pressed: { backgroundColor: colors.glassRaised },
  fold: { ...row, gap: 10, paddingHorizontal: space.inset },
  note: { paddingHorizontal: space.inset, paddingVertical: space.sm },
})
