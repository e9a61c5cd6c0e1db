import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Block } from '../../services/chat/transcript/blocks'
import { space, tones } from '../../theme'
import { FoundWords } from '../ui/Highlight'
import { BlockView } from './BlockView'
import { Fold } from './Fold'

interface Props {
  block: Block
  /** Absent until the user has opened or closed this block's card. */
  isOpen?: boolean
  /** The words of the search that led to this block, if one did. */
  foundWords?: string[]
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
  foundWords,
  onFold,
  onLongPress,
}: Props) {
  return (
    <View style={[styles.row, gapAbove(block)]}>
      {foundWords && <View testID="found" style={styles.foundMark} />}
      <Fold value={{ isOpen, setIsOpen: (next) => onFold(block.key, next) }}>
        <FoundWords value={foundWords}>
          <BlockView
            key={isPlainText(block) ? undefined : block.key}
            block={block}
            onLongPress={() => onLongPress(block)}
          />
        </FoundWords>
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
    top: 6,
    bottom: 0,
    left: 6,
    width: 3,
    backgroundColor: tones.warning,
  },
})
