import {
  chmodSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs'
import { dirname, join } from 'node:path'

import { countOf, createWorkQueue, FarperchError, type UndoPreview } from '@farperch/protocol'

import { attemptWrite } from '../../storage/ownerOnly'
import { MAX_LISTED_FILES } from '../comparison'
import type { Repositories } from '../repository'
import { runStatus } from '../uncommitted'
import { inspect, listParents } from '../workingFiles'
import { createCopyTools } from './copyTools'
import { type FileCopy, findFiles, isCopy } from './fileStates'
import type { TurnRecord, TurnStore } from './turnStore'
import { type Direction, planUndo, type UndoStep } from './undoPlan'

export const UNDO: Direction = { from: 'after', to: 'before' }
export const REDO: Direction = { from: 'before', to: 'after' }

/** It is in the project because a file can be renamed into place only from the same disk. */
const STAGING_FOLDER = '.farperch-undo'
const MAX_NAMES_IN_ERROR = 10
const MOST_URGENT_FIRST: UndoStep['action'][] = ['clash', 'skip', 'merge', 'delete', 'restore']

function writeCopy(path: string, { kind, permissions, bytes }: FileCopy): void {
  if (kind === 'symlink') return symlinkSync(bytes, path)

  writeFileSync(path, bytes, { mode: permissions })
  // Creating a file applies the umask.
  chmodSync(path, permissions)
}

/** As git does, this also removes the folders that it leaves empty. */
function removeFile(folder: string, name: string): void {
  rmSync(join(folder, name))

  for (const parent of listParents(name).reverse()) {
    if (readdirSync(join(folder, parent)).length > 0) return

    rmdirSync(join(folder, parent))
  }
}

/**
 * Writes every new version first, so that a full disk changes nothing. If the bridge is killed part
 * of the way, each file is whole, and the same call again does the rest.
 */
function applySteps(folder: string, steps: UndoStep[]): void {
  const staging = join(folder, STAGING_FOLDER)
  const writes = steps.flatMap(({ name, target }, index) =>
    target && isCopy(target) ? [{ name, target, stagedPath: join(staging, String(index)) }] : [],
  )

  rmSync(staging, { recursive: true, force: true })
  mkdirSync(staging)
  try {
    for (const { stagedPath, target } of writes) writeCopy(stagedPath, target)
    for (const { name } of steps.filter(({ action }) => action === 'delete')) {
      removeFile(folder, name)
    }

    for (const { name, stagedPath } of writes) {
      const path = join(folder, name)
      // The plan found that such a folder holds no file but those just removed.
      if (inspect(folder, name)?.isDirectory()) rmSync(path, { recursive: true })
      mkdirSync(dirname(path), { recursive: true })
      renameSync(stagedPath, path)
    }
  } finally {
    rmSync(staging, { recursive: true, force: true })
  }
}

function refuseClashes(steps: UndoStep[]): void {
  const names = steps.filter(({ action }) => action === 'clash').map(({ name }) => name)
  if (names.length === 0) return

  const extraCount = names.length - MAX_NAMES_IN_ERROR
  const more = extraCount > 0 ? ` and ${countOf(extraCount, 'more file')}` : ''
  throw new FarperchError(
    'conflict',
    `Nothing was changed, because later edits clash in ${names.slice(0, MAX_NAMES_IN_ERROR).join(', ')}${more}.`,
  )
}

function refuseIfEditedSincePlan(folder: string, steps: UndoStep[]): void {
  const found = findFiles(
    folder,
    steps.map(({ name }) => name),
  )
  const edited = steps.find(
    ({ target, version }, index) => target && found[index]?.version !== version,
  )
  if (edited) throw new FarperchError('busy', `${edited.name} is being edited. Try again.`)
}

function toPreview({ folder, wasShared }: TurnRecord, steps: UndoStep[]): UndoPreview {
  const sorted = MOST_URGENT_FIRST.flatMap((each) => steps.filter(({ action }) => action === each))
  const listed = sorted.slice(0, MAX_LISTED_FILES)

  return {
    files: listed.map(({ name, action }) => ({ path: join(folder, name), action })),
    omittedFiles: steps.length - listed.length,
    wasShared,
  }
}

/** Undoes a turn in the working folder, or does it again. HEAD and the index are never touched. */
export function createUndo(
  repositories: Repositories,
  store: TurnStore,
  isWorkingIn: (folder: string) => boolean,
) {
  const queue = createWorkQueue()

  function refuseIfWorking({ folder }: TurnRecord): void {
    if (!isWorkingIn(folder)) return

    throw new FarperchError('busy', 'An agent is working in this project. Wait for it, or stop it.')
  }

  async function refuseOtherBranch({ folder, branches }: TurnRecord): Promise<void> {
    if (branches.before !== branches.after) {
      throw new FarperchError(
        'conflict',
        `This turn switched from ${branches.before} to ${branches.after}, so it can’t be undone here. Ask the agent.`,
      )
    }

    const { branch } = await runStatus(await repositories.open(folder))
    if (branch !== branches.after) {
      throw new FarperchError(
        'conflict',
        `This turn worked on ${branches.after}, and the project is now on ${branch}. Switch back first.`,
      )
    }
  }

  /** A call that is repeated after a lost answer finds its work done. */
  const isDone = ({ isUndone }: TurnRecord, direction: Direction) =>
    isUndone === (direction === UNDO)

  async function plan(record: TurnRecord, direction: Direction): Promise<UndoStep[]> {
    if (isDone(record, direction)) return []

    refuseIfWorking(record)
    await refuseOtherBranch(record)
    return planUndo(record, direction, store, createCopyTools(repositories, store, record.turnId))
  }

  async function preview(turnId: string, direction: Direction): Promise<UndoPreview> {
    const record = store.get(turnId)
    return toPreview(record, await plan(record, direction))
  }

  async function apply(turnId: string, direction: Direction): Promise<UndoPreview> {
    const record = store.get(turnId)
    if (isDone(record, direction)) return toPreview(record, [])

    const steps = await plan(record, direction)

    // Nothing is awaited from these checks to the last write, so no turn can start in between.
    refuseClashes(steps)
    refuseIfWorking(record)
    refuseIfEditedSincePlan(record.folder, steps)
    attemptWrite(record.folder, () => applySteps(record.folder, steps))

    await store.save({ ...store.get(turnId), isUndone: direction === UNDO })
    return toPreview(record, steps)
  }

  return {
    preview: (turnId: string, direction: Direction) => queue.add(() => preview(turnId, direction)),
    apply: (turnId: string, direction: Direction) => queue.add(() => apply(turnId, direction)),
  }
}
