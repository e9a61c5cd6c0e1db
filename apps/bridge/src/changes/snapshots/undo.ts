import { join } from 'node:path'

import { countOf, createWorkQueue, FarperchError, type UndoPreview } from '@farperch/protocol'

import { MAX_LISTED_FILES } from '../comparison'
import { describeHead, type Head } from '../gitOutput'
import type { Repositories, Repository } from '../repository'
import { runStatus } from '../uncommitted'
import { hashOf } from './fileStates'
import { openTurnCopies } from './turnCopies'
import { isRestorable, type TurnRecord, type TurnStore } from './turnStore'
import { type Direction, planUndo, type UndoStep } from './undoPlan'
import { applySteps } from './undoWrites'

export const UNDO: Direction = { from: 'after', to: 'before' }
export const REDO: Direction = { from: 'before', to: 'after' }

const MAX_NAMES_IN_ERROR = 10
const MOST_URGENT_FIRST = ['clash', 'skip', 'keep', 'merge', 'delete', 'restore'] as const

interface Plan {
  steps: UndoStep[]
  hasNewCommits: boolean
}

const NOTHING_TO_DO: Plan = { steps: [], hasNewCommits: false }

function listNames(steps: UndoStep[]): string {
  const names = steps.slice(0, MAX_NAMES_IN_ERROR).map(({ name }) => name)
  const extraCount = steps.length - names.length
  return names.join(', ') + (extraCount > 0 ? ` and ${countOf(extraCount, 'more file')}` : '')
}

function refuseImpossible({ edits }: TurnRecord, steps: UndoStep[]): void {
  const refuse = (cause: string) =>
    new FarperchError('conflict', `Nothing was changed, because ${cause}.`)

  const clashes = steps.filter(({ action }) => action === 'clash')
  if (clashes.length > 0) throw refuse(`later edits clash in ${listNames(clashes)}`)
  if (!edits.some(isRestorable)) throw refuse(`the snapshot can’t restore ${listNames(steps)}`)
}

function listMerges(steps: UndoStep[]): TurnRecord['unfinishedMerges'] {
  return steps.flatMap(({ name, action, target }) =>
    action === 'merge' && target ? { name, hash: hashOf(target) } : [],
  )
}

/** A detached HEAD counts as the same branch as long as it has only gained commits. */
async function isSameBranch({ run }: Repository, from: Head, to: Head): Promise<boolean> {
  if (from.branch || to.branch || !from.id || !to.id) return from.branch === to.branch

  const ancestry = await run(['merge-base', '--is-ancestor', from.id, to.id], { maxExitCode: 1 })
  return ancestry.exitCode === 0
}

async function refuseOtherBranch(
  repository: Repository,
  { before, after }: TurnRecord['heads'],
  now: Head,
) {
  if (!(await isSameBranch(repository, before, after))) {
    throw new FarperchError(
      'conflict',
      `This turn switched from ${describeHead(before)} to ${describeHead(after)}, so it can’t be undone here. Ask the agent.`,
    )
  }
  if (!(await isSameBranch(repository, after, now))) {
    throw new FarperchError(
      'conflict',
      `This turn worked on ${describeHead(after)}, and the project is now on ${describeHead(now)}. Switch back first.`,
    )
  }
}

function toPreview({ folder, wasShared }: TurnRecord, { steps, hasNewCommits }: Plan): UndoPreview {
  const sorted = MOST_URGENT_FIRST.flatMap((each) => steps.filter(({ action }) => action === each))
  const listed = sorted.slice(0, MAX_LISTED_FILES)

  return {
    files: listed.map(({ name, action }) => ({ path: join(folder, name), action })),
    omittedFiles: steps.length - listed.length,
    wasShared,
    hasNewCommits,
  }
}

/** Undoes or redoes a turn in the working tree. HEAD and the index are never touched. */
export function createUndo(
  repositories: Repositories,
  store: TurnStore,
  isTurnWorkingIn: (folder: string) => boolean,
) {
  const queue = createWorkQueue()

  function refuseIfWorking({ folder }: TurnRecord): void {
    if (!isTurnWorkingIn(folder)) return

    throw new FarperchError('busy', 'An agent is working in this project. Wait for it, or stop it.')
  }

  /** Makes the calls idempotent, for a retry after a lost response. */
  const isDone = ({ isUndone }: TurnRecord, direction: Direction) =>
    isUndone === (direction === UNDO)

  async function makePlan(record: TurnRecord, direction: Direction): Promise<Plan> {
    refuseIfWorking(record)
    const repository = await repositories.openCached(record.folder)
    const { head } = await runStatus(repository)
    await refuseOtherBranch(repository, record.heads, head)

    const copies = openTurnCopies(repositories, store.folderOf(record.turnId))
    return {
      steps: await planUndo(record, direction, copies),
      hasNewCommits: head.id !== record.heads.before.id,
    }
  }

  async function preview(turnId: string, direction: Direction): Promise<UndoPreview> {
    const record = store.get(turnId)
    if (isDone(record, direction)) return toPreview(record, NOTHING_TO_DO)

    return toPreview(record, await makePlan(record, direction))
  }

  async function apply(turnId: string, direction: Direction): Promise<UndoPreview> {
    const record = store.get(turnId)
    if (isDone(record, direction)) return toPreview(record, NOTHING_TO_DO)

    const plan = await makePlan(record, direction)
    refuseImpossible(record, plan.steps)
    await store.update(turnId, {
      unfinishedMerges: [...record.unfinishedMerges, ...listMerges(plan.steps)],
    })

    // Nothing is awaited from this check to the last write, so no turn can start in between.
    refuseIfWorking(record)
    applySteps(record.folder, plan.steps)

    await store.update(turnId, { isUndone: direction === UNDO, unfinishedMerges: [] })
    return toPreview(record, plan)
  }

  return {
    preview: (turnId: string, direction: Direction) => queue.add(() => preview(turnId, direction)),
    apply: (turnId: string, direction: Direction) => queue.add(() => apply(turnId, direction)),
  }
}
