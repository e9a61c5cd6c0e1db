import {
  type DiffLine,
  type FileDiff,
  type Hunk,
  MAX_PIECE_BYTES,
  shorten,
} from '@farperch/protocol'

/** A hunk in unified diff format: each line starts with a space, `+` or `-`. */
export interface UnifiedHunk {
  newStart?: number
  lines: string[]
}

const LINE_KINDS: Record<string, DiffLine['kind'] | undefined> = {
  ' ': 'context',
  '+': 'added',
  '-': 'removed',
}
const JSON_BYTES_AROUND_A_LINE = 32

/** Lines are truncated, or one line of minified code could crowd out all the others. */
const MAX_LINE_LENGTH = 20_000

/** The last line counts with or without a final newline. */
export function splitLines(text: string): string[] {
  return text === '' ? [] : text.replace(/\n$/, '').split('\n')
}

/** Formats the whole text as a unified diff's added or removed lines. */
export function markLines(sign: '+' | '-', text: string): string[] {
  return splitLines(text).map((line) => sign + line)
}

function toDiffLines(unifiedLines: string[]): DiffLine[] {
  return unifiedLines.flatMap((line) => {
    const kind = LINE_KINDS[line.charAt(0)]
    const text = shorten(line.slice(1).replace(/\r$/, ''), MAX_LINE_LENGTH)
    return kind ? [{ kind, text }] : []
  })
}

/** Truncates a diff to `maxBytes`. The counts still cover all of it. */
export function fitDiff(
  path: string,
  unifiedHunks: UnifiedHunk[],
  maxBytes = MAX_PIECE_BYTES,
): FileDiff {
  const wholeHunks = unifiedHunks.map(({ newStart, lines }) => ({
    newStart,
    lines: toDiffLines(lines),
  }))
  const allLines = wholeHunks.flatMap((hunk) => hunk.lines)
  let bytesLeft = maxBytes

  function fits(line: DiffLine): boolean {
    bytesLeft -= Buffer.byteLength(line.text) + JSON_BYTES_AROUND_A_LINE
    return bytesLeft >= 0
  }

  const hunks: Hunk[] = wholeHunks
    .map((hunk) => ({ ...hunk, lines: hunk.lines.filter(fits) }))
    .filter((hunk) => hunk.lines.length > 0)
  const omittedLines = allLines.length - hunks.flatMap((hunk) => hunk.lines).length

  return {
    path,
    added: allLines.filter((line) => line.kind === 'added').length,
    removed: allLines.filter((line) => line.kind === 'removed').length,
    hunks,
    omittedLines: omittedLines || undefined,
  }
}
