import { join } from 'node:path'

import {
  type MatchedFile,
  shorten,
  takeEnd,
  type TextMatch,
  toQueryPattern,
} from '@farperch/protocol'

import { compareKeys, naturalKey } from '../system/naturalOrder'

const MAX_MATCHES = 200
export const MAX_MATCHES_PER_FILE = 20
const EXCERPT_LENGTH = 120
/** The text before a match is kept short, so that the match shows on a narrow phone. */
const MAX_LEAD_LENGTH = 24

/** The path, a NUL, the line's number, then `:` before a match or `-` before its context. */
const OUTPUT_LINE = /^(\.\/[^\0]+)\0(\d+)([:-])(.*)$/s

interface OutputLine {
  path: string
  line: number
  isMatch: boolean
  text: string
}

/** Locates the match in a line. Asking ripgrep for offsets can print megabytes for one long line. */
function patternFor(query: string): RegExp {
  return new RegExp(toQueryPattern(query), 'iu')
}

function excerptContext(line: string): string {
  return shorten(line.trim(), EXCERPT_LENGTH)
}

function shortenLead(lead: string): string {
  if (lead.length <= MAX_LEAD_LENGTH) return lead

  return `…${takeEnd(lead, MAX_LEAD_LENGTH - 1)}`
}

function excerptMatch(
  line: string,
  pattern: RegExp,
): Pick<TextMatch, 'column' | 'text' | 'start' | 'end'> {
  const found = pattern.exec(line)
  const index = found?.index ?? 0
  const matched = found?.[0] ?? ''

  const lead = shortenLead(line.slice(0, index).trimStart())
  const rest = shorten(line.slice(index + matched.length).trimEnd(), EXCERPT_LENGTH)
  return {
    column: index,
    text: lead + matched + rest,
    start: lead.length,
    end: lead.length + matched.length,
  }
}

/** Groups ripgrep's output into matches with context, by file, up to the limits. */
export function createMatchCollector(folder: string, query: string) {
  const pattern = patternFor(query)
  const files = new Map<string, MatchedFile>()
  let previous: OutputLine | undefined
  let matchCount = 0
  let hasOverflowed = false

  function addMatch({ path, line, text }: OutputLine): void {
    const file = files.get(path) ?? { path: join(folder, path), matches: [], hasMore: false }
    hasOverflowed = matchCount === MAX_MATCHES
    file.hasMore = hasOverflowed || file.matches.length === MAX_MATCHES_PER_FILE
    if (file.hasMore) return

    const before = previous?.path === path && previous.line === line - 1 ? previous : undefined
    const lineBefore = before && excerptContext(before.text)
    file.matches.push({ line, ...excerptMatch(text, pattern), lineBefore })
    files.set(path, file)
    matchCount += 1
  }

  function add(record: string): void {
    const [, path, number, mark, text = ''] = OUTPUT_LINE.exec(record) ?? []
    if (path === undefined || hasOverflowed) return

    const current = { path, line: Number(number), isMatch: mark === ':', text }
    const lastMatch = files.get(path)?.matches.at(-1)
    if (lastMatch?.line === current.line - 1) lastMatch.lineAfter = excerptContext(text)
    if (current.isMatch) addMatch(current)
    previous = current
  }

  function sortedFiles(): MatchedFile[] {
    return [...files.values()]
      .map((file) => ({ file, sortKey: naturalKey(file.path) }))
      .sort((one, other) => compareKeys(one.sortKey, other.sortKey))
      .map(({ file }) => file)
  }

  return { add, hasOverflowed: () => hasOverflowed, sortedFiles }
}
