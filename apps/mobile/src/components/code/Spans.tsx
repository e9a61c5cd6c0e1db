import { use } from 'react'
import { Text as NativeText } from 'react-native'

import type { Span } from '../../services/code/highlight'
import { tones } from '../../theme'
import { FoundWords, highlightWords } from '../ui/Highlight'

/** One syntax-highlighted line. Nest it in a Text of the `code` variant. */
export function Spans({ spans }: { spans: Span[] }) {
  const foundWords = use(FoundWords)

  return spans.map(({ text, tone }, index) =>
    tone ? (
      <NativeText key={index} style={{ color: tones[tone] }}>
        {highlightWords(text, foundWords)}
      </NativeText>
    ) : (
      highlightWords(text, foundWords)
    ),
  )
}
