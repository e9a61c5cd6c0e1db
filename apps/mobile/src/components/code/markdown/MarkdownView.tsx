import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { StyleSheet, View } from 'react-native'

import { useTextScale } from '../../../hooks/common/useTextScale'
import type { MarkdownBlock } from '../../../services/code/markdown/blocks'
import type { Container } from '../../../services/code/markdown/containers'
import { readRuns } from '../../../services/code/markdown/inline'
import { colors, space } from '../../../theme'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { CodeCard } from '../CodeCard'
import { Runs } from './Runs'
import { Table } from './Table'

const DEEPEST_SERIF_HEADING = 3
const BLOCK_GAP = 10
const ITEM_GAP = 6
const DIGIT_WIDTH = 10
const MARKER_PADDING = 6

function ItemMarker({ item: { number, isChecked } }: { item: Container }) {
  if (isChecked === undefined) {
    return <Text tone="faint">{number === undefined ? '•' : `${number}.`}</Text>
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

/** Renders a list item's marker, or a blockquote's bar, which spans the gaps between its blocks. */
function Gutter({ container, gap }: { container: Container; gap: number }) {
  const textScale = useTextScale()
  const { type, startsHere, number } = container
  const marginTop = startsHere ? gap : 0
  if (type === 'quote') return <View style={[styles.quoteBar, { marginTop }]} />

  // A number has room for two digits, so that item 10 starts where item 9 does.
  const digits = number === undefined ? 1 : Math.max(2, String(number).length)
  const width = (digits * DIGIT_WIDTH + MARKER_PADDING) * textScale
  return (
    <View style={[number === undefined ? styles.bullet : styles.number, { width, marginTop }]}>
      {startsHere && <ItemMarker item={container} />}
    </View>
  )
}

function LeafView({ block }: { block: MarkdownBlock }) {
  switch (block.type) {
    case 'paragraph':
      return (
        <Text>
          <Runs runs={block.content} />
        </Text>
      )
    case 'heading':
      return (
        <Text
          role="heading"
          variant={block.depth <= DEEPEST_SERIF_HEADING ? 'heading' : 'strong'}
          style={styles.heading}
        >
          <Runs runs={block.content} />
        </Text>
      )
    case 'definition':
      return (
        <Text variant="small" tone="faint">
          <Runs runs={readRuns(block.text)} />
        </Text>
      )
    case 'code':
      return <CodeCard code={block} />
    case 'table':
      return <Table table={block} />
    case 'rule':
      return <View style={styles.rule} />
  }
}

/** Renders one block, including its top margin. */
export function MarkdownView({ block }: { block: MarkdownBlock }) {
  const gap = block.containers.some(({ type }) => type === 'item') ? ITEM_GAP : BLOCK_GAP

  return (
    <View style={styles.block}>
      {block.containers.map((container, depth) => (
        <Gutter key={depth} container={container} gap={gap} />
      ))}
      <View style={[styles.leaf, { paddingTop: gap }]}>
        <LeafView block={block} />
      </View>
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

const styles = StyleSheet.create({
  stack: { marginTop: -ITEM_GAP },
  block: { flexDirection: 'row' },
  leaf: { flex: 1 },
  heading: { paddingTop: space.xs },
  bullet: { alignItems: 'center', marginRight: space.sm },
  number: { alignItems: 'flex-end', marginLeft: -space.sm, marginRight: 6 },
  checkbox: { paddingTop: 3 },
  quoteBar: { width: 3, marginRight: space.md, backgroundColor: colors.borderTop },
  rule: { height: 1, marginVertical: space.xs, backgroundColor: colors.border },
})
