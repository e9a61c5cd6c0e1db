import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Block } from '../../services/chat/transcript/blocks'
import { space } from '../../theme'
import { BlockView } from './BlockView'
import { Fold } from './Fold'

interface Props {
  block: Block
  /** Absent until the user has opened or closed this block's card. */
  isOpen?: boolean
  onFold: (key: string, isOpen: boolean) => void
  onLongPress: (block: Block) => void
}

/** Only these are safe to recycle. Others hold state: a sideways scroll, an answer half given. */
const isPlainText = (block: Block) => block.kind === 'prose' && 'runs' in block.markdown

function gapAbove(block: Block) {
  if (block.kind === 'prompt') return styles.newTurn

  return block.kind === 'prose' && block.markdown.type === 'item' ? styles.listItem : undefined
}

export const BlockRow = memo(function BlockRow({ block, isOpen, onFold, onLongPress }: Props) {
  return (
    <View style={[styles.row, gapAbove(block)]}>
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
  row: { paddingHorizontal: space.lg, paddingTop: 10 },
  newTurn: { paddingTop: space.lg },
  listItem: { paddingTop: 6 },
})
