import { join } from 'node:path'

import type { MatchedFile } from '@farperch/protocol'

import { compareKeys, naturalKey } from '../system/naturalOrder'
import { excerptContext, excerptMatch, patternFor } from './excerpts'

const MAX_MATCHES = 200
export const MAX_MATCHES_PER_FILE = 20

/** The path, a NUL, the line's number, then `:` before a match or `-` before its context. */
const OUTPUT_LINE = /^(\.\/[^\0]+)\0(\d+)([:-])(.*)$/s

interface OutputLine {
  path: string
  line: number
  isMatch: boolean
  text: string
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
