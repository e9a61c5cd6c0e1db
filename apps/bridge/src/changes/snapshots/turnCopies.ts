import { readFileSync, writeFileSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'

import type { ChangedFile } from '@farperch/protocol'
import { parsePatch } from 'diff'
import * as v from 'valibot'

import { attemptWrite, makeOwnerOnlyFolder, OWNER_ONLY_FILE } from '../../storage/ownerOnly'
import { throwOpenError } from '../../system/systemError'
import { type FileChange, joinSections, MODES } from '../fileChange'
import { parseNumstat } from '../gitOutput'
import type { Repositories } from '../repository'
import { ignoreExpectedError } from '../workingFiles'
import { type FileState, isCopy, isExecutable } from './fileStates'
import type { FileEdit } from './snapshot'
import { isSkipped, type Side, type StoredEdit, storedEditSchema } from './turnStore'

const NO_FILE = '/dev/null'
const DIFF = ['diff', '--no-index', '--no-ext-diff', '--no-textconv']

function markOf({ before, after }: StoredEdit): ChangedFile['mark'] {
  if (before.kind === 'absent') return 'added'
  return after.kind === 'absent' ? 'deleted' : 'modified'
}

function noteOf(edit: StoredEdit): ChangedFile['note'] {
  if (isSkipped(edit)) return 'skipped'
  if (edit.isMovedIn) return 'movedIn'
  if (edit.after.kind === 'symlink') return 'symlink'
}

function modeOf(state: StoredEdit[Side]): string | undefined {
  if (state.kind === 'symlink') return MODES.symlink
  if (state.kind === 'file') return isExecutable(state) ? MODES.executable : MODES.file
}

const copyPath = (side: Side, edit: StoredEdit) =>
  edit[side].kind === 'absent' ? NO_FILE : join(side, edit.copyName)

/** Synchronous, because for many small files the thread pool costs more than the writes. */
function writeOwnerOnly(path: string, bytes: Buffer): void {
  attemptWrite(path, () => writeFileSync(path, bytes, { mode: OWNER_ONLY_FILE }))
}

export type TurnCopies = ReturnType<typeof openTurnCopies>

/** Copies of one turn's files, before and after. Git diffs them with no repository or config. */
export function openTurnCopies(repositories: Repositories, turnFolder: string) {
  const env = {
    HOME: turnFolder,
    XDG_CONFIG_HOME: turnFolder,
    GIT_CONFIG_GLOBAL: NO_FILE,
    GIT_CONFIG_NOSYSTEM: '1',
    GIT_CEILING_DIRECTORIES: dirname(turnFolder),
  }

  async function git(args: string[], maxExitCode = 0): Promise<Buffer> {
    const run = await repositories.gitIn(turnFolder)
    return (await run(args, { env, maxExitCode })).stdout
  }

  // `git diff` exits with 1 when it finds a difference.
  const diff = async (...args: string[]) => (await git([...DIFF, ...args], 1)).toString()

  function write(edits: FileEdit[]): StoredEdit[] {
    const named = edits.map((edit, index) => ({ ...edit, copyName: String(index) }))

    for (const side of ['before', 'after'] as const) {
      makeOwnerOnlyFolder(join(turnFolder, side))
      for (const { [side]: state, copyName } of named) {
        if (isCopy(state)) writeOwnerOnly(join(turnFolder, side, copyName), state.bytes)
      }
    }
    // Parsing strips the `bytes` fields.
    return v.parse(v.array(storedEditSchema), named)
  }

  function readCopy(side: Side, { copyName }: StoredEdit): Buffer {
    try {
      return readFileSync(join(turnFolder, side, copyName))
    } catch (error) {
      return throwOpenError(error)
    }
  }

  function readState(side: Side, edit: StoredEdit): FileState {
    const state = edit[side]
    return 'permissions' in state ? { ...state, bytes: readCopy(side, edit) } : state
  }

  /** Lists the edits for the phone, pairing a deleted file and a similar new one as a rename. */
  async function listFiles(projectFolder: string, edits: StoredEdit[]): Promise<ChangedFile[]> {
    const pairs = parseNumstat(await diff('--numstat', '--find-renames', '-z', 'before', 'after'))
    const byCopyName = new Map(edits.map((edit) => [edit.copyName, edit]))
    const findEdit = (path = NO_FILE) => byCopyName.get(basename(path))

    const rows = new Map<StoredEdit, ChangedFile>()
    for (const edit of edits) {
      const path = join(projectFolder, edit.name)
      const counts = isSkipped(edit) ? undefined : { added: 0, removed: 0 }
      rows.set(edit, { path, mark: markOf(edit), note: noteOf(edit), counts })
    }

    for (const { oldPath, path, counts } of pairs) {
      const source = findEdit(oldPath)
      const edit = findEdit(path) ?? source
      const row = edit && rows.get(edit)
      if (!row || isSkipped(edit)) continue

      row.counts = counts
      if (source && source !== edit && !isSkipped(source)) {
        Object.assign(row, { mark: 'renamed', oldPath: join(projectFolder, source.name) })
        rows.delete(source)
      }
    }
    return [...rows.values()]
  }

  /** For a move, `source` is the edit that removed the old name. */
  async function readChange(edit: StoredEdit, source = edit): Promise<FileChange> {
    const patch = await diff('--', copyPath('before', source), copyPath('after', edit))
    const change = joinSections(parsePatch(patch), {
      before: () => readCopy('before', source),
      after: () => readCopy('after', edit),
    })
    return { ...change, oldMode: modeOf(source.before), newMode: modeOf(edit.after) }
  }

  /** Applies the change from `from` to `to` onto `current`. Undefined on a conflict or binary. */
  async function merge(current: Buffer, edit: StoredEdit, from: Side, to: Side) {
    const path = join(turnFolder, 'merging')
    writeOwnerOnly(path, current)

    return git([
      'merge-file',
      '--stdout',
      '--quiet',
      path,
      copyPath(from, edit),
      copyPath(to, edit),
    ])
      .catch(ignoreExpectedError)
      .finally(() => rm(path, { force: true }))
  }

  return { write, readState, listFiles, readChange, merge }
}
