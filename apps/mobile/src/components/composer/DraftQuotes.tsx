import { ScrollView, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { space } from '../../theme'
import { QuoteChip } from './QuoteChip'

export function DraftQuotes({ sessionId }: { sessionId: string }) {
  const { draftStore, drafts } = useMac().composer
  const quotes = useStore(draftStore, (state) => state[sessionId]?.quotes)
  const remove = useAction(drafts.removeQuote)
  if (!quotes?.length) return null

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {quotes.map((quote, index) => (
        <QuoteChip key={index} quote={quote} onRemove={() => remove.run(sessionId, quote)} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs },
})
