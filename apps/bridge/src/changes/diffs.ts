import { type ExplainedDiff, FarperchError, MAX_PREVIEW_BYTES } from '@farperch/protocol'
import { structuredPatch } from 'diff'

import { decodeText } from '../files/decodeText'
import { type FileChange, MODES } from './fileChange'
import { fitDiff, markLines, type UnifiedHunk } from './fitDiff'
import { ignoreExpectedError } from './workingFiles'

/** A diff computed in JavaScript blocks every other call, so its size is capped. */
const OWN_DIFF_OPTIONS = { context: 3, maxEditLength: 1000 }

/** Git treats UTF-16, as in Xcode's `.strings` files, as binary. Real binary files throw. */
async function diffAsText({ before, after }: FileChange): Promise<UnifiedHunk[]> {
  const oldText = before ? decodeText(await before()) : ''
  const newText = after ? decodeText(await after()) : ''
  if (!before || !after) {
    return [{ newStart: 1, lines: [...markLines('-', oldText), ...markLines('+', newText)] }]
  }

  const diff = structuredPatch('', '', oldText, newText, '', '', OWN_DIFF_OPTIONS)
  if (!diff) throw new FarperchError('too_large', 'Too much of this file has changed to show.')

  return diff.hunks
}

function explainModes({ oldMode, newMode }: FileChange): string[] {
  if (oldMode === newMode) return []
  if (newMode === MODES.symlink) return ['This is a symbolic link. Its line is where it points.']
  if (oldMode === MODES.symlink) return ['This was a symbolic link.']
  if (!oldMode || !newMode) return []

  return [`The file is ${newMode === MODES.executable ? 'now' : 'no longer'} executable.`]
}

/** Explains changes that make a removed line and an added one look the same. */
function explainInvisibleChanges(hunks: UnifiedHunk[]): string[] {
  const lines = hunks.flatMap((hunk) => hunk.lines)
  const listSide = (sign: string) =>
    new Set(lines.filter((line) => line.startsWith(sign)).map((line) => line.slice(1)))
  const [removed, added] = [listSide('-'), listSide('+')]

  const gains = (from: Set<string>, to: Set<string>, edit: (line: string) => string) =>
    [...from].some((line) => to.has(edit(line)))
  const addReturn = (line: string) => `${line}\r`
  const addBom = (line: string) => `\uFEFF${line}`

  // Git marks a missing final newline with a line that starts with a backslash.
  const unended = lines.filter((_line, index) => lines[index + 1]?.startsWith('\\'))
  const isEdit = removed.size > 0 && added.size > 0
  const unendedSigns = isEdit ? unended.map((line) => line.charAt(0)).join('') : ''

  const findings: [boolean, string][] = [
    [gains(removed, added, addReturn), 'Line endings changed from LF to CRLF.'],
    [gains(added, removed, addReturn), 'Line endings changed from CRLF to LF.'],
    [gains(removed, added, addBom), 'The file now starts with a byte order mark.'],
    [gains(added, removed, addBom), 'The file no longer starts with a byte order mark.'],
    [unendedSigns === '-', 'The file now ends with a line break.'],
    [unendedSigns === '+', 'The file no longer ends with a line break.'],
  ]
  return findings.filter(([isTrue]) => isTrue).map(([, sentence]) => sentence)
}

async function readNewText({ after }: FileChange): Promise<string | undefined> {
  const bytes = await after?.()
  return bytes && bytes.length <= MAX_PREVIEW_BYTES ? decodeText(bytes) : undefined
}

export async function describeDiff(
  path: string,
  change: FileChange,
  withText = false,
): Promise<ExplainedDiff> {
  const hunks = change.hunks ?? (await diffAsText(change))
  const notes = [...explainModes(change), ...explainInvisibleChanges(hunks)]

  // A new file's diff already holds all of its text.
  const needsText = withText && change.before !== undefined && hunks.length > 0
  const newText = needsText ? await readNewText(change).catch(ignoreExpectedError) : undefined

  return { ...fitDiff(path, hunks), notes, newText }
}
