import { join, relative } from 'node:path'

import { type ChunkBody, FarperchError, hasCode, toFarperchError } from '@farperch/protocol'

import { isWithin } from '../../system/roots'
import type { FileChange } from '../fileChange'
import type { Repositories } from '../repository'
import { toChangeList } from '../status'
import { listEditsSince, type Snapshot, takeSnapshot } from './snapshot'
import { openTurnCopies } from './turnCopies'
import { isRestorable, isSkipped, openTurnStore, type TurnRecord } from './turnStore'

/** The phone stores the chunk with its reply, and fetches the whole list only to review it. */
const MAX_FILES_IN_CHUNK = 20
const MAX_NAMES_IN_NOTE = 30

interface WatchedTurn {
  sessionId: string
  turnId: string
  folder: string
}

function describeForAgent({ isUndone, edits }: TurnRecord): string {
  const names = edits.filter(isRestorable).map(({ name }) => JSON.stringify(name))
  const more = names.length > MAX_NAMES_IN_NOTE ? ' and others' : ''
  const files = names.slice(0, MAX_NAMES_IN_NOTE).join(', ') + more
  const event = isUndone ? 'undid' : 'brought back, after undoing them,'

  return `[The user ${event} the changes that one of your earlier turns made to ${files}. Read those files again before you rely on them.]`
}

function explainFailure(error: unknown): ChunkBody[] {
  // The Changes screen already explains a repository outside the roots, so turns need not.
  if (hasCode(error, 'forbidden')) return []

  const { message } = toFarperchError(error)
  return [{ kind: 'notice', text: `This turn has no snapshot, so it can’t be undone. ${message}` }]
}

export type Snapshots = Awaited<ReturnType<typeof openSnapshots>>

/** Records what each turn changes in its project. A failure here never fails the turn. */
export async function openSnapshots(repositories: Repositories, dataFolder: string) {
  const store = await openTurnStore(dataFolder)
  const workingTurns = new Set<WatchedTurn>()

  /** Whether another chat works in the turn's folder, or has changed it since that time. */
  function wasSharedSince({ sessionId, folder }: WatchedTurn, time: number): boolean {
    return [...workingTurns, ...store.list().filter(({ endedAt }) => endedAt > time)].some(
      (other) =>
        other.sessionId !== sessionId &&
        (isWithin(folder, other.folder) || isWithin(other.folder, folder)),
    )
  }

  /** Returns undefined if git is missing or the project is not under git. */
  async function takeFirstSnapshot(folder: string): Promise<Snapshot | undefined> {
    if (!(await repositories.hasGit())) return undefined

    const repository = await repositories.findCached(folder)
    return repository && takeSnapshot(repository)
  }

  async function record(turn: WatchedTurn, snapshot?: Snapshot): Promise<ChunkBody[]> {
    const { turnId, sessionId, folder } = turn
    const earlier = store.find(turnId)
    // An undone turn's copies are kept, because a redo needs them.
    if (!snapshot || earlier?.isUndone) return []

    const repository = await repositories.openCached(folder)
    const scratchFolder = `${store.folderOf(turnId)}.scratch`
    const { head, edits } = await listEditsSince(repository, snapshot, scratchFolder)
    if (edits.length === 0) {
      await store.remove(turnId)
      return earlier ? [{ kind: 'changes', projectPath: folder, ...toChangeList([], false) }] : []
    }

    const stored = await store.replace(turnId, async (newFolder) => {
      const copies = openTurnCopies(repositories, newFolder)
      const storedEdits = copies.write(edits)
      return {
        turnId,
        sessionId,
        folder,
        endedAt: Date.now(),
        heads: { before: snapshot.head, after: head },
        wasShared: wasSharedSince(turn, snapshot.takenAt),
        edits: storedEdits,
        files: await copies.listFiles(folder, storedEdits),
        isUndone: false,
        agentThinksUndone: false,
        unfinishedMerges: [],
      }
    })

    const list = toChangeList(stored.files, stored.edits.some(isSkipped), MAX_FILES_IN_CHUNK)
    return [{ kind: 'changes', projectPath: folder, ...list }]
  }

  /** Call this before the prompt is sent, and `finish` when the turn or its late work ends. */
  async function watchTurn(turn: WatchedTurn) {
    workingTurns.add(turn)
    const snapshot = takeFirstSnapshot(turn.folder)
    await Promise.allSettled([snapshot])

    const unreported = store
      .list()
      .filter(
        (each) => each.sessionId === turn.sessionId && each.isUndone !== each.agentThinksUndone,
      )

    async function finish(status: ChunkBody<'end'>['status']): Promise<ChunkBody[]> {
      // A stopped or failed turn's prompt may never have been read, so its note is sent again.
      const reported = status === 'complete' ? unreported : []

      try {
        for (const { turnId, isUndone } of reported) {
          await store.update(turnId, { agentThinksUndone: isUndone })
        }
        return await record(turn, await snapshot)
      } catch (error) {
        // A failure after late work is not reported, since the turn's earlier record is still
        // valid.
        return workingTurns.has(turn) ? explainFailure(error) : []
      } finally {
        workingTurns.delete(turn)
      }
    }

    return { note: unreported.map(describeForAgent).join('\n') || undefined, finish }
  }

  async function forgetSession(sessionId: string): Promise<void> {
    for (const record of store.list()) {
      if (record.sessionId === sessionId) await store.remove(record.turnId)
    }
  }

  async function findChange(turnId: string, path: string, oldPath: string): Promise<FileChange> {
    const { folder, edits } = store.get(turnId)
    const findEdit = (each: string) => edits.find(({ name }) => name === relative(folder, each))

    const [edit, source] = [findEdit(path), findEdit(oldPath)]
    if (!edit || !source) throw new FarperchError('not_found', 'This turn didn’t change that file.')
    if (isSkipped(edit)) {
      throw new FarperchError('too_large', 'The turn’s snapshot holds no copy of this file.')
    }

    return openTurnCopies(repositories, store.folderOf(turnId)).readChange(edit, source)
  }

  /** Lists the real paths of the files that turns have created. */
  function listCreatedFiles(): Set<string> {
    const applied = store.list().filter(({ isUndone }) => !isUndone)
    const paths = applied.flatMap(({ folder, edits }) =>
      edits.filter(({ before }) => before.kind === 'absent').map(({ name }) => join(folder, name)),
    )
    return new Set(paths)
  }

  return { store, watchTurn, forgetSession, findChange, listCreatedFiles }
}
