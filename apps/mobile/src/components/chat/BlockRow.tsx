import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Block } from '../../services/chat/transcript/blocks'
import { radius, space, wash } from '../../theme'
import { BlockView } from './BlockView'
import { Fold } from './Fold'

interface Props {
  block: Block
  /** Absent until the user has opened or closed this block's card. */
  isOpen?: boolean
  /** Whether a search led to this block. */
  isFound: boolean
  onFold: (key: string, isOpen: boolean) => void
  onLongPress: (block: Block) => void
}

/** Only these are safe to recycle. Others hold state: a sideways scroll, an answer half given. */
const isPlainText = (block: Block) => block.kind === 'prose' && 'content' in block.markdown

function gapAbove(block: Block) {
  if (block.kind === 'prompt') return styles.newTurn

  // Markdown draws its own gaps.
  return block.kind === 'prose' ? undefined : styles.card
}

export const BlockRow = memo(function BlockRow({
  block,
  isOpen,
  isFound,
  onFold,
  onLongPress,
}: Props) {
  return (
    <View style={[styles.row, gapAbove(block)]}>
      {isFound && <View testID="found" style={styles.foundMark} />}
      <Fold value={{ isOpen, setIsOpen: (next) => onFold(block.key, next) }}>
        <BlockView
          key={isPlainText(block) ? undefined : block.key}
          block={block}
          onLongPress={() => onLongPress(block)}
        />
      </Fold>
    </View>
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg },
  newTurn: { paddingTop: space.lg },
  card: { paddingTop: 10 },
  foundMark: {
    position: 'absolute',
    top: space.xs,
    bottom: -space.xs,
    left: space.sm,
    right: space.sm,
    borderRadius: radius.chip,
    backgroundColor: wash('warning'),
  },
})
