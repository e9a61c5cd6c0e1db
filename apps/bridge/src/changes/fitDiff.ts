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

/** `showText` prepares each line's text for the screen. */
export function toHunk({ newStart, lines }: UnifiedHunk, showText: (text: string) => string): Hunk {
  return {
    newStart,
    lines: lines.flatMap((line) => {
      const kind = LINE_KINDS[line.charAt(0)]
      return kind ? [{ kind, text: showText(line.slice(1)) }] : []
    }),
  }
}

export function toFileDiff(path: string, hunks: Hunk[]): FileDiff {
  const lines = hunks.flatMap((hunk) => hunk.lines)
  const count = (kind: DiffLine['kind']) => lines.filter((line) => line.kind === kind).length
  return { path, added: count('added'), removed: count('removed'), hunks }
}

/** Keeps a diff's first `maxBytes`. The counts still cover all of it. */
export function truncateDiff(diff: FileDiff, maxBytes: number): FileDiff {
  let bytesLeft = maxBytes
  let omittedLines = 0

  function fits({ text }: DiffLine): boolean {
    bytesLeft -= Buffer.byteLength(text) + JSON_BYTES_AROUND_A_LINE
    if (bytesLeft < 0) omittedLines += 1
    return bytesLeft >= 0
  }

  const hunks = diff.hunks
    .map((hunk) => ({ ...hunk, lines: hunk.lines.filter(fits) }))
    .filter(({ lines }) => lines.length > 0)
  return { ...diff, hunks, omittedLines: omittedLines || undefined }
}

/** Turns git's hunks into a diff that fits in one answer. */
export function fitDiff(path: string, unifiedHunks: UnifiedHunk[]): FileDiff {
  const showText = (text: string) => shorten(text.replace(/\r$/, ''), MAX_LINE_LENGTH)
  const hunks = unifiedHunks.map((hunk) => toHunk(hunk, showText))

  return truncateDiff(toFileDiff(path, hunks), MAX_PIECE_BYTES)
}
