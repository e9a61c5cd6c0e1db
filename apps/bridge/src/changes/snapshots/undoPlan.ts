import { readdirSync } from 'node:fs'
import { join } from 'node:path'

import type { UndoPreview } from '@farperch/protocol'

import { inspect, listParents } from '../workingFiles'
import { type CopyTools, isSkipped } from './copyTools'
import { type FileState, findFiles, isCopy, isExecutable, isSameState } from './fileStates'
import type { Side, StoredEdit, TurnRecord, TurnStore } from './turnStore'

export interface UndoStep {
  name: string
  action: UndoPreview['files'][number]['action']
  /** The file's version when the step was planned. */
  version: string
  /** What the file becomes. Absent if it is left alone. */
  target?: FileState
}

/** An undo goes from `after` to `before`, and a redo the other way. */
export interface Direction {
  from: Side
  to: Side
}

/** A file keeps its permissions, unless the change itself was to make it executable or not. */
function withPermissions(target: FileState, source: FileState, current: FileState): FileState {
  if (target.kind !== 'file' || source.kind !== 'file' || current.kind !== 'file') return target

  const isModeChange = isExecutable(source) !== isExecutable(target)
  return isModeChange ? target : { ...target, permissions: current.permissions }
}

function listFilesUnder(folder: string, name: string): string[] {
  if (!inspect(folder, name)?.isDirectory()) return [name]

  return readdirSync(join(folder, name)).flatMap((entry) =>
    listFilesUnder(folder, join(name, entry)),
  )
}

/** Files that stand where this one's folders must go, or that fill a folder of its own name. */
function listObstacles(folder: string, name: string): string[] {
  if (inspect(folder, name)?.isDirectory()) return listFilesUnder(folder, name)

  return listParents(name).filter((parent) => inspect(folder, parent)?.isDirectory() === false)
}

/** What must happen to each of a turn's files. One that is already as it should be has no step. */
export async function planUndo(
  { turnId, folder, edits }: TurnRecord,
  { from, to }: Direction,
  store: TurnStore,
  tools: CopyTools,
): Promise<UndoStep[]> {
  async function planFile(
    edit: StoredEdit,
    current: FileState,
  ): Promise<Pick<UndoStep, 'action' | 'target'> | undefined> {
    if (isSkipped(edit)) return { action: 'skip' }

    const source = store.readState(turnId, from, edit)
    const target = withPermissions(store.readState(turnId, to, edit), source, current)
    if (isSameState(current, target)) return undefined
    if (isSameState(current, source)) {
      return { action: isCopy(target) ? 'restore' : 'delete', target }
    }
    if (current.kind !== 'file' || source.kind !== 'file' || target.kind !== 'file') {
      return { action: 'clash' }
    }

    const bytes = await tools.merge(current.bytes, edit, from, to)
    if (!bytes) return { action: 'clash' }
    return isSameState(current, { ...target, bytes })
      ? undefined
      : { action: 'merge', target: { ...target, bytes } }
  }

  const editsByName = new Map(edits.map((edit) => [edit.name, edit]))
  const steps: UndoStep[] = []
  for (const { name, version, read } of findFiles(folder, [...editsByName.keys()])) {
    const edit = editsByName.get(name)
    const step = edit && (await planFile(edit, read()))
    if (step) steps.push({ name, version, ...step })
  }

  const deleted = new Set(steps.filter(({ action }) => action === 'delete').map(({ name }) => name))
  const isBlocked = ({ name, action }: UndoStep) =>
    action === 'restore' && listObstacles(folder, name).some((each) => !deleted.has(each))

  return steps.map((step) => (isBlocked(step) ? { ...step, action: 'clash' } : step))
}
