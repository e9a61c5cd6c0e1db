import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { StyleSheet, View } from 'react-native'

import type { ItemBlock, MarkdownBlock } from '../../../services/code/markdown/blocks'
import { colors, space } from '../../../theme'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { CodeCard } from '../CodeCard'
import { Runs } from './Runs'
import { Table } from './Table'

const DEEPEST_SERIF_HEADING = 3

function ItemMarker({ item: { number, isChecked } }: { item: ItemBlock }) {
  if (isChecked === undefined) {
    return (
      <Text tone="faint" style={styles.bullet}>
        {number === undefined ? '•' : `${number}.`}
      </Text>
    )
  }

  return (
    <View
      accessible
      role="img"
      aria-label={isChecked ? 'Done' : 'Not done'}
      style={styles.checkbox}
    >
      <Icon
        glyph={isChecked ? SquareCheck : Square}
        size={16}
        tone={isChecked ? 'good' : 'faint'}
      />
    </View>
  )
}

export function MarkdownStack({ blocks }: { blocks: MarkdownBlock[] }) {
  return (
    <View style={styles.stack}>
      {blocks.map((block, index) => (
        <MarkdownView key={index} block={block} />
      ))}
    </View>
  )
}

export function MarkdownView({ block }: { block: MarkdownBlock }) {
  switch (block.type) {
    case 'paragraph':
      return (
        <Text>
          <Runs runs={block.runs} />
        </Text>
      )
    case 'heading':
      return (
        <Text
          role="heading"
          variant={block.depth <= DEEPEST_SERIF_HEADING ? 'heading' : 'strong'}
          style={styles.heading}
        >
          <Runs runs={block.runs} />
        </Text>
      )
    case 'item':
      return (
        <View style={styles.item}>
          <ItemMarker item={block} />
          <View style={styles.itemContent}>
            <MarkdownStack blocks={block.children} />
          </View>
        </View>
      )
    case 'quote':
      return (
        <View style={styles.quote}>
          <MarkdownStack blocks={block.children} />
        </View>
      )
    case 'code':
      return <CodeCard code={block} />
    case 'table':
      return <Table table={block} />
    case 'rule':
      return <View style={styles.rule} />
  }
}

const styles = StyleSheet.create({
  stack: { gap: 6 },
  heading: { paddingTop: space.xs },
  item: { flexDirection: 'row', gap: space.sm },
  itemContent: { flex: 1 },
  bullet: { minWidth: 16, textAlign: 'center' },
  checkbox: { paddingTop: 3 },
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.borderTop },
  rule: { height: 1, marginVertical: space.xs, backgroundColor: colors.border },
})
