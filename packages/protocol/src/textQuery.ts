const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g

/** Accents may be composed or not, and a phone's keyboard curls quotes and joins two hyphens. */
export function spellingsOf(query: string): string[] {
  const straightened = query.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replaceAll('—', '--')
  const spellings = [query, straightened].flatMap((text) => [
    text,
    text.normalize('NFC'),
    text.normalize('NFD'),
  ])
  return [...new Set(spellings)]
}

/** Returns a regex source for any spelling of the query, shared so that Search and Find agree. */
export function toQueryPattern(query: string): string {
  return spellingsOf(query)
    .map((spelling) => spelling.replace(REGEXP_SYNTAX, '\\$&'))
    .join('|')
}
