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

/** The source of a pattern for any spelling of the query. Search and Find share it, to agree. */
export function toQueryPattern(query: string): string {
  return spellingsOf(query)
    .map((spelling) => spelling.replace(REGEXP_SYNTAX, '\\$&'))
    .join('|')
}
