import { createContext, type ReactNode } from 'react'
import { StyleSheet, Text as NativeText } from 'react-native'

import { splitAtWords } from '../../services/common/searchWords'
import { tones, wash } from '../../theme'

/** The folded words of the search that led here, for text further down to highlight. */
export const FoundWords = createContext<string[] | undefined>(undefined)

/** What a search matched. It goes inside a Text, and takes its type. */
export function Highlight({ children }: { children: string }) {
  return <NativeText style={styles.highlight}>{children}</NativeText>
}

/** The children of a Text, with any search words highlighted. */
export function highlightWords(text: string, words?: string[]): ReactNode {
  if (!words) return text

  return splitAtWords(text, words).map((piece, index) =>
    piece.isMatch ? <Highlight key={index}>{piece.text}</Highlight> : piece.text,
  )
}

const styles = StyleSheet.create({
  highlight: { color: tones.warning, backgroundColor: wash('warning') },
})
