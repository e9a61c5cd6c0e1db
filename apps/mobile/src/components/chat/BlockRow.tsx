import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Block } from '../../services/chat/transcript/blocks'
import { space, tones } from '../../theme'
import { FoundWords } from '../ui/Highlight'
import { BlockView } from './BlockView'
import { ExpansionContext } from './ExpansionContext'

interface Props {
  block: Block
  /** Undefined until the user has expanded or collapsed this block. */
  isOpen?: boolean
  /** The search words to highlight, if this block is the match that the user opened. */
  foundWords?: string[]
  onToggle: (key: string, isOpen: boolean) => void
  onLongPress: (block: Block) => void
}

/** Only plain text is safe to recycle. Other blocks hold state, such as a horizontal scroll. */
const isPlainText = (block: Block) => block.kind === 'prose' && 'content' in block.markdown

function gapAbove(block: Block) {
  if (block.kind === 'prompt') return styles.newTurn

  // Markdown blocks have their own margins.
  return block.kind === 'prose' ? undefined : styles.card
}

export const BlockRow = memo(function BlockRow({
  block,
  isOpen,
  foundWords,
  onToggle,
  onLongPress,
}: Props) {
  return (
    <View style={[styles.row, gapAbove(block)]}>
      {foundWords && <View testID="found" style={styles.foundMark} />}
      <ExpansionContext value={{ isOpen, setIsOpen: (next) => onToggle(block.key, next) }}>
        <FoundWords value={foundWords}>
          <BlockView
            key={isPlainText(block) ? undefined : block.key}
            block={block}
            onLongPress={() => onLongPress(block)}
          />
        </FoundWords>
      </ExpansionContext>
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
