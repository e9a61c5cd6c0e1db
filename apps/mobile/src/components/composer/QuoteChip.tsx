import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import SquareTerminal from 'lucide-react-native/icons/square-terminal'
import TextQuote from 'lucide-react-native/icons/text-quote'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { toCodeBlock } from '../../services/code/markdown/codeBlock'
import { isFromFile, labelOfQuote } from '../../services/code/quotes'
import { centered, colors, maxTextScales, outline, radius, row, space } from '../../theme'
import type { Quote } from '../../types/draft'
import { CodeCard } from '../code/CodeCard'
import { Icon } from '../ui/Icon'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** The vertical gap between the visible chip and the edge of its touch target. */
export const QUOTE_CHIP_INSET = 7

interface Props {
  quote: Quote
  onRemove?: () => void
  onLongPress?: () => void
}

function iconOf(quote: Quote) {
  if (quote.comment) return MessageSquareText

  return isFromFile(quote) ? TextQuote : SquareTerminal
}

function QuoteSheet({ quote, onClose }: { quote: Quote; onClose: () => void }) {
  const [code] = useState(() => toCodeBlock(quote.text, quote.language))

  return (
    <Sheet title={quote.comment ? 'Your comment' : 'Quote'} onClose={onClose}>
      <Text variant="small" tone="secondary">
        {quote.source}
      </Text>
      <CodeCard code={code} />
      {quote.comment ? <Text selectable>{quote.comment}</Text> : null}
    </Sheet>
  )
}

/** A tap shows the quoted text. */
export function QuoteChip({ quote, onRemove, onLongPress }: Props) {
  const [isOpen, setIsOpen] = useState(false)
  const label = labelOfQuote(quote)

  return (
    <View style={styles.chip}>
      <View style={styles.surface} />
      <Touchable
        aria-label={`${quote.comment ? 'Comment on' : 'Quote from'} ${label}`}
        onPress={() => setIsOpen(true)}
        onLongPress={onLongPress}
        style={[styles.open, onRemove && styles.besideRemove]}
      >
        <Icon glyph={iconOf(quote)} size={16} tone="accent" />
        <Text
          variant="smallStrong"
          tone="accent"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={maxTextScales.bar}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {onRemove && (
        <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={centered}>
          <Icon glyph={X} size={14} />
        </Touchable>
      )}
      {isOpen && <QuoteSheet quote={quote} onClose={() => setIsOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { ...row, flexShrink: 1, maxWidth: 280 },
  surface: {
    ...outline,
    position: 'absolute',
    top: QUOTE_CHIP_INSET,
    bottom: QUOTE_CHIP_INSET,
    left: 0,
    right: 0,
    borderRadius: radius.chip,
    backgroundColor: colors.codeSurface,
  },
  open: { ...row, flexShrink: 1, gap: space.sm, paddingHorizontal: 10 },
  besideRemove: { paddingRight: 0 },
  label: { flexShrink: 1 },
})
