import { readdirSync } from 'node:fs'
import { join } from 'node:path'

import type { UndoPreview } from '@farperch/protocol'

import { inspect, listParents } from '../workingFiles'
import { type FileState, findFiles, hashOf, isCopy, isExecutable, isSameState } from './fileStates'
import type { TurnCopies } from './turnCopies'
import { isSkipped, type Side, type StoredEdit, type TurnRecord } from './turnStore'

const READ_BITS = 0o444
const EXECUTE_BITS = 0o111

export interface UndoStep {
  name: string
  action: UndoPreview['files'][number]['action']
  /** The file's version when the step was planned. */
  version: string
  /** The file's new state. Undefined if it is left alone. */
  target?: FileState
}

/** An undo goes from `after` to `before`, and a redo the other way. */
export interface Direction {
  from: Side
  to: Side
}

/** Keeps the file's current permissions, except for executable bits that the turn changed. */
function withPermissions(target: FileState, source: FileState, current: FileState): FileState {
  if (target.kind !== 'file' || source.kind !== 'file' || current.kind !== 'file') return target

  const { permissions } = current
  if (isExecutable(source) === isExecutable(target)) return { ...target, permissions }

  // Sets the execute bit wherever the read bit is set.
  const executeBits = isExecutable(target) ? (permissions & READ_BITS) >> 2 : 0
  return { ...target, permissions: (permissions & ~EXECUTE_BITS) | executeBits }
}

function listFilesUnder(folder: string, name: string): string[] {
  if (!inspect(folder, name)?.isDirectory()) return [name]

  return readdirSync(join(folder, name)).flatMap((entry) =>
    listFilesUnder(folder, join(name, entry)),
  )
}

/**
 * Lists what blocks recreating a missing file: files where its folders must go, files in a folder
 * of its name or, on a Mac's disk, a file whose name differs only in case.
 */
function listBlockers(folder: string, name: string): string[] {
  if (inspect(folder, name)) return listFilesUnder(folder, name)

  return listParents(name).filter((parent) => inspect(folder, parent)?.isDirectory() === false)
}

/** Plans a step for each of a turn's files that is not already in its target state. */
export async function planUndo(
  { folder, edits, unfinishedMerges }: TurnRecord,
  { from, to }: Direction,
  copies: TurnCopies,
): Promise<UndoStep[]> {
  const isMergedAlready = (edit: StoredEdit, current: FileState) =>
    unfinishedMerges.some(({ name, hash }) => name === edit.name && hash === hashOf(current))

  async function planFile(
    edit: StoredEdit,
    current: FileState,
  ): Promise<Pick<UndoStep, 'action' | 'target'> | undefined> {
    if (isSkipped(edit)) return { action: 'skip' }
    if (edit.isMovedIn) return to === 'before' ? { action: 'keep' } : undefined

    const source = copies.readState(from, edit)
    const target = withPermissions(copies.readState(to, edit), source, current)
    if (isSameState(current, target) || isMergedAlready(edit, current)) return undefined
    if (isSameState(current, source)) {
      return { action: isCopy(target) ? 'restore' : 'delete', target }
    }
    if (current.kind !== 'file' || source.kind !== 'file' || target.kind !== 'file') {
      return { action: 'clash' }
    }

    const bytes = await copies.merge(current.bytes, edit, from, to)
    if (!bytes) return { action: 'clash' }
    return isSameState(current, { ...target, bytes })
      ? undefined
      : { action: 'merge', target: { ...target, bytes } }
  }

  const editsByName = new Map(edits.map((edit) => [edit.name, edit]))
  const steps: UndoStep[] = []
  const missingNames = new Set<string>()
  // Git and the disk may differ in a name's accents or case, so files are matched by inode.
  const deletedInodes = new Set<number | undefined>()

  for (const { name, info, version, read } of findFiles(folder, [...editsByName.keys()])) {
    const edit = editsByName.get(name)
    const step = edit && (await planFile(edit, read()))
    if (step) steps.push({ name, version, ...step })
    if (step?.action === 'delete') deletedInodes.add(info?.ino)
    if (step?.action === 'restore' && (!info || info.isDirectory())) missingNames.add(name)
  }

  const isBlocked = (name: string) =>
    missingNames.has(name) &&
    listBlockers(folder, name).some((each) => !deletedInodes.has(inspect(folder, each)?.ino))

  return steps.map((step) => (isBlocked(step.name) ? { ...step, action: 'clash' } : step))
}
