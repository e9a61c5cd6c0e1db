import { StyleSheet, View } from 'react-native'

import { parsePrompt } from '../../services/code/markdown/promptBlocks'
import { splitQuotes } from '../../services/code/quotes'
import { colors, radius, row, space, wash } from '../../theme'
import { CodeCard } from '../code/CodeCard'
import { Runs } from '../code/markdown/Runs'
import { QUOTE_CHIP_INSET, QuoteChip } from '../composer/QuoteChip'
import { Text } from '../ui/Text'

export function PromptBubble({ text }: { text: string }) {
  if (text === '') return null

  const { text: words, quotes } = splitQuotes(text)
  const blocks = parsePrompt(words)
  const hasCode = blocks.some(({ type }) => type === 'code')

  return (
    <View style={[styles.bubble, hasCode && styles.wide]}>
      {quotes.length > 0 && (
        <View style={styles.quotes}>
          {quotes.map((quote, index) => (
            <QuoteChip key={index} quote={quote} />
          ))}
        </View>
      )}
      {blocks.map((block, index) =>
        block.type === 'code' ? (
          <CodeCard key={index} code={block} />
        ) : (
          <Text key={index}>
            <Runs runs={block.runs} />
          </Text>
        ),
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    gap: 6,
    maxWidth: '88%',
    paddingHorizontal: space.inset,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: wash('accent'),
    borderRadius: radius.card,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.accentWash,
  },
  wide: { width: '88%' },
  quotes: { ...row, flexWrap: 'wrap', columnGap: 6, marginVertical: -QUOTE_CHIP_INSET },
})
