// An agent's edit is a fragment: some text of a file, and the text to put in its place.
import { readFile, stat } from 'node:fs/promises'
import { resolve } from 'node:path'

import type { Diff } from '@agentclientprotocol/sdk'
import { type FileDiff, type Hunk, MAX_FRAME_BYTES, MAX_PIECE_BYTES } from '@farperch/protocol'
import { structuredPatch } from 'diff'

import { splitLines, toFileDiff, toHunk, truncateDiff } from '../../changes/fitDiff'
import { revealHidden } from './revealHidden'

/** Comparing takes quadratic time, so a larger change shows as all removed and all added. */
const MAX_COMPARED_CHANGES = 1000
const CONTEXT_LINES = 3

function groupByPath(edits: Diff[]): [string, Diff[]][] {
  const paths = new Set(edits.map(({ path }) => path))
  return [...paths].map((path) => [path, edits.filter((edit) => edit.path === path)])
}

const joinLines = (lines: string[]) => lines.map((line) => `${line}\n`).join('')

function compare(oldText: string, newText: string): Hunk[] {
  // Changed line endings are made visible, or both sides would look the same.
  const changesLineEnds = oldText && newText && oldText.includes('\r') !== newText.includes('\r')
  const toLines = (text: string) =>
    splitLines(text.replaceAll('\r\n', changesLineEnds ? '␍\n' : '\n'))
  const before = toLines(oldText)
  const after = toLines(newText)

  const options = { context: CONTEXT_LINES, maxEditLength: MAX_COMPARED_CHANGES }
  const hunks = structuredPatch('', '', joinLines(before), joinLines(after), '', '', options)
    ?.hunks ?? [
    {
      newStart: 1,
      lines: [...before.map((line) => `-${line}`), ...after.map((line) => `+${line}`)],
    },
  ]
  return hunks.map((hunk) => toHunk(hunk, revealHidden))
}

/** A fragment's line numbers are not the file's, so they are left out. */
function compareFragments(edits: Diff[]): Hunk[] {
  return edits.flatMap(({ oldText, newText }) =>
    oldText ? compare(oldText, newText).map(({ lines }) => ({ lines })) : compare('', newText),
  )
}

/** Returns one diff per file, truncated so that together they fit in `MAX_PIECE_BYTES`. */
export function toRecordedDiffs(edits: Diff[]): FileDiff[] {
  const files = groupByPath(edits)
  return files.map(([path, ofFile]) =>
    truncateDiff(toFileDiff(path, compareFragments(ofFile)), MAX_PIECE_BYTES / files.length),
  )
}

/** Returns undefined for a file that is new, unreadable or too large to send. */
async function readCurrentText(path: string): Promise<string | undefined> {
  try {
    const info = await stat(path)
    return info.isFile() && info.size <= MAX_FRAME_BYTES ? await readFile(path, 'utf8') : undefined
  } catch {
    return undefined
  }
}

/** Returns the edited text, or undefined if a fragment is missing from it or ambiguous. */
function applyEdits(text: string, edits: Diff[], replacesAll: boolean): string | undefined {
  let result = text
  for (const { oldText, newText } of edits) {
    if (oldText === '') return undefined

    // With no old text, the edit writes the whole file.
    const around = oldText ? result.split(oldText) : ['', '']
    if (around.length === 1 || (around.length > 2 && !replacesAll)) return undefined

    result = around.join(newText)
  }
  return result
}

interface Proposal {
  cwd: string
  /** Whether each fragment replaces every occurrence of its text. */
  replacesAll: boolean
  /** Rejects for a file outside the roots. */
  resolvePath: (path: string) => Promise<string>
}

/**
 * Returns the untruncated diffs for an approval. Diffing against the file on disk adds line numbers
 * and whole lines, and shows what an overwrite would remove.
 */
export function toProposedDiffs(
  edits: Diff[],
  { cwd, replacesAll, resolvePath }: Proposal,
): Promise<FileDiff[]> {
  return Promise.all(
    groupByPath(edits).map(async ([path, ofFile]) => {
      const before = await resolvePath(resolve(cwd, path)).then(readCurrentText, () => undefined)
      const after = before === undefined ? undefined : applyEdits(before, ofFile, replacesAll)
      const isPlaced = before !== undefined && after !== undefined

      return toFileDiff(path, isPlaced ? compare(before, after) : compareFragments(ofFile))
    }),
  )
}
