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
  // Changes already explains a repository outside the roots, and every turn need not repeat it.
  if (hasCode(error, 'forbidden')) return []

  const { message } = toFarperchError(error)
  return [{ kind: 'notice', text: `This turn has no snapshot, so it can’t be undone. ${message}` }]
}

export type Snapshots = Awaited<ReturnType<typeof openSnapshots>>

/** Records what each turn changes in its project. A failure here never fails the turn. */
export async function openSnapshots(repositories: Repositories, dataFolder: string) {
  const store = await openTurnStore(dataFolder)
  const copiesOf = (turnId: string) => openTurnCopies(repositories, store.folderOf(turnId))
  /** Each turn at work, and whether another has worked in its folder meanwhile. */
  const wasShared = new Map<WatchedTurn, boolean>()

  function noteStart(turn: WatchedTurn): void {
    const neighbours = [...wasShared.keys()].filter(
      ({ folder }) => isWithin(folder, turn.folder) || isWithin(turn.folder, folder),
    )
    for (const neighbour of neighbours) wasShared.set(neighbour, true)
    wasShared.set(turn, neighbours.length > 0)
  }

  /** Absent where there is no git. */
  async function takeFirstSnapshot(folder: string): Promise<Snapshot | undefined> {
    if (!(await repositories.hasGit())) return undefined

    const repository = await repositories.findAgain(folder)
    return repository && takeSnapshot(repository)
  }

  async function record(turn: WatchedTurn, snapshot?: Snapshot): Promise<ChunkBody[]> {
    if (!snapshot) return []

    const { turnId, sessionId, folder } = turn
    const repository = await repositories.openAgain(folder)
    const scratchFolder = `${store.folderOf(turnId)}.scratch`
    const { head, edits } = await listEditsSince(repository, snapshot, scratchFolder)
    if (edits.length === 0) return []

    const storedEdits = await copiesOf(turnId).write(edits)
    const files = await copiesOf(turnId).listFiles(folder, storedEdits)
    await store.save({
      turnId,
      sessionId,
      folder,
      endedAt: Date.now(),
      heads: { before: snapshot.head, after: head },
      wasShared: wasShared.get(turn) ?? false,
      edits: storedEdits,
      files,
      isUndone: false,
      agentThinksUndone: false,
      unfinishedMerges: [],
    })

    const list = toChangeList(files, storedEdits.some(isSkipped), MAX_FILES_IN_CHUNK)
    return [{ kind: 'changes', projectPath: folder, ...list }]
  }

  /** Call it just before the prompt goes out, and `finish` when the turn ends. */
  async function watchTurn(turn: WatchedTurn) {
    noteStart(turn)
    const snapshot = takeFirstSnapshot(turn.folder)
    await Promise.allSettled([snapshot])

    const news = store
      .list()
      .filter(
        (each) => each.sessionId === turn.sessionId && each.isUndone !== each.agentThinksUndone,
      )

    async function finish(status: ChunkBody<'end'>['status']): Promise<ChunkBody[]> {
      // The prompt of a stopped or failed turn may never have been read, so its note is sent again.
      const heard = status === 'complete' ? news : []

      try {
        for (const { turnId, isUndone } of heard) {
          await store.update(turnId, { agentThinksUndone: isUndone })
        }
        return await record(turn, await snapshot)
      } catch (error) {
        return explainFailure(error)
      } finally {
        wasShared.delete(turn)
      }
    }

    return { note: news.map(describeForAgent).join('\n') || undefined, finish }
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

    return copiesOf(turnId).readChange(edit, source)
  }

  /** The real paths of the files that turns have made. */
  function listMadeFiles(): Set<string> {
    const standing = store.list().filter(({ isUndone }) => !isUndone)
    const paths = standing.flatMap(({ folder, edits }) =>
      edits.filter(({ before }) => before.kind === 'absent').map(({ name }) => join(folder, name)),
    )
    return new Set(paths)
  }

  return { store, watchTurn, forgetSession, findChange, listMadeFiles }
}
