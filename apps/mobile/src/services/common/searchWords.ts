import { foldForSearch } from '../../db/foldForSearch'

/** A query's words, folded, and each only once. */
export function toSearchWords(query: string): string[] {
  return [...new Set(foldForSearch(query).match(/\S+/g))]
}

export function hasEveryWord(text: string, searchWords: string[]): boolean {
  const folded = foldForSearch(text)
  return searchWords.every((word) => folded.includes(word))
}
