import { shorten } from '@farperch/protocol'

import { findWords, hasEveryWord, splitAtWords, type TextPiece } from '../common/searchWords'
import { toOneLine } from '../common/toOneLine'

const LEAD_LENGTH = 32
const SNIPPET_LENGTH = 200
const FIRST_WORD = /^\S*/
const LINK = /!?\[([^[\]]*)\]\([^()]*\)/g
const MARKDOWN_MARKS = /\*\*|```\w*|`|#{2,6} /g

function cutAroundFirstWord(text: string, words: string[]): string {
  const offset = findWords(text, words)[0]?.start ?? 0
  if (offset <= LEAD_LENGTH) return toOneLine(shorten(text, SNIPPET_LENGTH))

  const wholeWordsBefore = text.slice(offset - LEAD_LENGTH, offset).replace(FIRST_WORD, '')
  return `…${toOneLine(shorten(wholeWordsBefore + text.slice(offset), SNIPPET_LENGTH))}`
}

const withoutMarks = ({ text, isMatch }: TextPiece): TextPiece => ({
  text: isMatch ? text : text.replace(MARKDOWN_MARKS, ''),
  isMatch,
})

/** One line of a message around its first match, with the (folded) words marked. */
export function makeSnippet(text: string, words: string[]): TextPiece[] {
  // Link targets are left out, unless the match is inside one.
  const prose = text.replace(LINK, '$1')
  const shown = hasEveryWord(prose, words) ? prose : text

  return splitAtWords(cutAroundFirstWord(shown, words), words)
    .map(withoutMarks)
    .filter((piece) => piece.text !== '')
}
