import { createContext, type ReactNode } from 'react'
import { StyleSheet, Text as NativeText } from 'react-native'

import { splitAtWords, type TextPiece } from '../../services/common/searchWords'
import { tones, wash } from '../../theme'

/** The normalised search words that descendant text should highlight. */
export const FoundWords = createContext<string[] | undefined>(undefined)

/** Returns children for a Text, with the matching pieces highlighted. */
export function highlightPieces(pieces: TextPiece[]): ReactNode {
  return pieces.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} style={styles.highlight}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  )
}

export function highlightWords(text: string, words?: string[]): ReactNode {
  return words ? highlightPieces(splitAtWords(text, words)) : text
}

const styles = StyleSheet.create({
  highlight: { color: tones.warning, backgroundColor: wash('warning') },
})
