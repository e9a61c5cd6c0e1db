import { foldForSearch } from '../../db/foldForSearch'

const BEYOND_ASCII = /[\u{80}-\u{10ffff}]/gu

export interface TextPiece {
  text: string
  isMatch: boolean
}

/** Splits a query into unique words, with case and accents folded. */
export function toSearchWords(query: string): string[] {
  return [...new Set(foldForSearch(query).match(/\S+/g))]
}

export function hasEveryWord(text: string, searchWords: string[]): boolean {
  const folded = foldForSearch(text)
  return searchWords.every((word) => folded.includes(word))
}

/** Maps an offset in the folded text back to the original text, whose length may differ. */
function unfoldOffset(text: string, foldedOffset: number): number {
  let offset = foldedOffset
  for (const { 0: character, index } of text.matchAll(BEYOND_ASCII)) {
    const foldedLength = foldForSearch(character).length
    if (index + foldedLength > offset) break

    offset += character.length - foldedLength
  }
  return offset
}

/** Returns the range of each word's first occurrence, in text order. */
export function findWords(text: string, searchWords: string[]): { start: number; end: number }[] {
  const folded = foldForSearch(text)

  return searchWords
    .map((word) => ({ word, offset: folded.indexOf(word) }))
    .filter(({ offset }) => offset !== -1)
    .sort((one, other) => one.offset - other.offset)
    .map(({ word, offset }) => ({
      start: unfoldOffset(text, offset),
      end: unfoldOffset(text, offset + word.length),
    }))
}

/** Splits the text into matching and non-matching pieces, for highlighting. */
export function splitAtWords(text: string, searchWords: string[]): TextPiece[] {
  const pieces: TextPiece[] = []
  let done = 0
  for (const { start, end } of findWords(text, searchWords)) {
    pieces.push(
      { text: text.slice(done, start), isMatch: false },
      { text: text.slice(Math.max(done, start), end), isMatch: true },
    )
    done = Math.max(done, end)
  }
  return [...pieces, { text: text.slice(done), isMatch: false }]
}
