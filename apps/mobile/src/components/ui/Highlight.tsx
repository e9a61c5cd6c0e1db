import { createContext, type ReactNode } from 'react'
import { StyleSheet, Text as NativeText } from 'react-native'

import { splitAtWords } from '../../services/common/searchWords'
import { tones, wash } from '../../theme'

/** The normalised search words that descendant text should highlight. */
export const FoundWords = createContext<string[] | undefined>(undefined)

/** Highlights a search match. Nest it in a Text, whose font it inherits. */
export function Highlight({ children }: { children: string }) {
  return <NativeText style={styles.highlight}>{children}</NativeText>
}

/** Returns children for a Text, with each search word highlighted. */
export function highlightWords(text: string, words?: string[]): ReactNode {
  if (!words) return text

  return splitAtWords(text, words).map((piece, index) =>
    piece.isMatch ? <Highlight key={index}>{piece.text}</Highlight> : piece.text,
  )
}

const styles = StyleSheet.create({
  highlight: { color: tones.warning, backgroundColor: wash('warning') },
})
