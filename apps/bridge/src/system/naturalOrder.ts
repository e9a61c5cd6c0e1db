const COMBINING_ACCENTS = /[\u0300-\u036f]/g
const NUMBER = /\d+/g
const NUMBER_WIDTH = 20

/**
 * Sorts as the Finder does: "file2" before "File10", whatever the case or accents. Comparing such
 * keys is quick enough for a huge folder, where `Intl.Collator` would hold up every other call.
 */
export function naturalKey(name: string): string {
  const folded = name.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase()
  return folded.replace(NUMBER, (digits) => digits.padStart(NUMBER_WIDTH, '0'))
}

export function compareKeys(one: string, other: string): number {
  if (one === other) return 0

  return one < other ? -1 : 1
}

/** For a short list, where making each key more than once costs nothing. */
export function compareNaturally(one: string, other: string): number {
  return compareKeys(naturalKey(one), naturalKey(other))
}
