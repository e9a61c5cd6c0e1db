import { shorten } from '@farperch/protocol'

import { foldForSearch } from '../../db/foldForSearch'
import { toOneLine } from '../common/toOneLine'

const LEAD_LENGTH = 32
const SNIPPET_LENGTH = 200
const BEYOND_ASCII = /[\u{80}-\u{10ffff}]/gu
const FIRST_WORD = /^\S*/
const EMPHASIS_AND_CODE_MARKS = /\*\*|```\w*|`/g

interface SnippetPiece {
  text: string
  isMatch: boolean
}

/** Turns a place in the folded text into that place in the original, whose length may differ. */
function unfoldOffset(text: string, foldedOffset: number): number {
  let offset = foldedOffset
  for (const { 0: character, index } of text.matchAll(BEYOND_ASCII)) {
    const foldedLength = foldForSearch(character).length
    if (index + foldedLength > offset) break

    offset += character.length - foldedLength
  }
  return offset
}

/** Where each word first stands in the folded text, in the text's order. */
function findWords(text: string, words: string[]): { word: string; foldedOffset: number }[] {
  const folded = foldForSearch(text)

  return words
    .map((word) => ({ word, foldedOffset: folded.indexOf(word) }))
    .filter(({ foldedOffset }) => foldedOffset !== -1)
    .sort((one, other) => one.foldedOffset - other.foldedOffset)
}

function cutAroundFirstWord(text: string, words: string[]): string {
  const offset = unfoldOffset(text, findWords(text, words)[0]?.foldedOffset ?? 0)
  if (offset <= LEAD_LENGTH) return toOneLine(shorten(text, SNIPPET_LENGTH))

  const wholeWordsBefore = text.slice(offset - LEAD_LENGTH, offset).replace(FIRST_WORD, '')
  return `…${toOneLine(shorten(wholeWordsBefore + text.slice(offset), SNIPPET_LENGTH))}`
}

const toContext = (text: string): SnippetPiece => ({
  text: text.replace(EMPHASIS_AND_CODE_MARKS, ''),
  isMatch: false,
})

/** One line of a message around its first match, with the (folded) words marked. */
export function makeSnippet(text: string, words: string[]): SnippetPiece[] {
  const line = cutAroundFirstWord(text, words)

  const pieces: SnippetPiece[] = []
  let done = 0
  for (const { word, foldedOffset } of findWords(line, words)) {
    const start = unfoldOffset(line, foldedOffset)
    const end = unfoldOffset(line, foldedOffset + word.length)
    const match = { text: line.slice(Math.max(done, start), end), isMatch: true }
    pieces.push(toContext(line.slice(done, start)), match)
    done = Math.max(done, end)
  }
  return [...pieces, toContext(line.slice(done))].filter((piece) => piece.text !== '')
}
