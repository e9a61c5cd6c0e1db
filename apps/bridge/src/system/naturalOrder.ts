const COMBINING_ACCENTS = /[\u0300-\u036f]/g
const NUMBER = /\d+/g
const NUMBER_WIDTH = 20

/**
 * Returns a key that sorts as the Finder does: "file2" before "File10", ignoring case and accents.
 * On a huge folder, `Intl.Collator` would be slow enough to block other calls.
 */
export function naturalKey(name: string): string {
  const folded = name.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase()
  return folded.replace(NUMBER, (digits) => digits.padStart(NUMBER_WIDTH, '0'))
}

export function compareKeys(one: string, other: string): number {
  if (one === other) return 0

  return one < other ? -1 : 1
}

/** Only for short lists, since it rebuilds both keys on every comparison. */
export function compareNaturally(one: string, other: string): number {
  return compareKeys(naturalKey(one), naturalKey(other))
}
