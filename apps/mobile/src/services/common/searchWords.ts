import { foldForSearch } from '../../db/foldForSearch'

const BEYOND_ASCII = /[\u{80}-\u{10ffff}]/gu

export interface TextPiece {
  text: string
  isMatch: boolean
}

/** A query's words, folded, and each only once. */
export function toSearchWords(query: string): string[] {
  return [...new Set(foldForSearch(query).match(/\S+/g))]
}

export function hasEveryWord(text: string, searchWords: string[]): boolean {
  const folded = foldForSearch(text)
  return searchWords.every((word) => folded.includes(word))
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

/** Where each word first stands in the text, in the text's order. */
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

/** The whole text, cut before and after each word that `findWords` finds. */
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
