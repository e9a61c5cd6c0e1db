import { toQueryPattern } from '@farperch/protocol'

import type { LineSegment } from './codeDocument'

const MAX_MATCHES = 1000

/** Matches like the project search, except that straight quotes also match curly ones. */
function toPattern(query: string): RegExp {
  const source = toQueryPattern(query).replaceAll('"', '["“”]').replaceAll("'", "['‘’]")
  return new RegExp(source, 'gi')
}

/** Returns the first `MAX_MATCHES` matches, ignoring case. */
export function findInFile(lines: string[], query: string): LineSegment[] {
  if (query === '') return []

  const pattern = toPattern(query)
  const matches: LineSegment[] = []

  for (const [index, text] of lines.entries()) {
    for (let found = pattern.exec(text); found; found = pattern.exec(text)) {
      matches.push({ line: index + 1, start: found.index, end: pattern.lastIndex })
      if (matches.length === MAX_MATCHES) return matches
    }
  }
  return matches
}

/** "2 of 14". */
export function describeMatches(index: number, count: number): string {
  if (count === 0) return 'No matches'

  return `${index + 1} of ${count}${count === MAX_MATCHES ? '+' : ''}`
}
