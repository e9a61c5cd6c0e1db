import { Text as NativeText } from 'react-native'

import type { Span } from '../../services/code/highlight'
import { tones } from '../../theme'

/** One highlighted line. It goes inside a Text of the `code` variant. */
export function Spans({ spans }: { spans: Span[] }) {
  return spans.map(({ text, tone }, index) =>
    tone ? (
      <NativeText key={index} style={{ color: tones[tone] }}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  )
}
