import type { TurnTable } from '../../db/turnTable'
import type { Part, Reply, Turn } from '../../types/chat'
import { createAutosave } from '../common/autosave'
import type { OnClose } from '../common/cleanups'
import { createEmitter } from '../common/emitter'
import { oncePerFrame } from '../common/oncePerFrame'
import type { RunInBackground } from '../common/toasts'
import type { SessionService } from '../sessions/sessionService'
import { isUnfinished } from './replyStates'

interface Dependencies {
  turnTable: TurnTable
  sessions: SessionService
  runInBackground: RunInBackground
  onClose: OnClose
}

interface Unsaved {
  turn: Turn
  savedParts: Part[]
}

export type LiveTurns = ReturnType<typeof createLiveTurns>

/**
 * Holds the turns that can still receive chunks. They are ahead of the database, and are saved a
 * few times a second. Anything lost when the app is killed is fetched again from the bridge.
 */
export function createLiveTurns({ turnTable, sessions, runInBackground, onClose }: Dependencies) {
  const turns = new Map<string, Turn>()
  const unsaved = new Map<string, Unsaved>()
  const unsavedRemoteSessionIds = new Map<string, string>()
  const autosave = createAutosave(saveAll, runInBackground)
  const changes = createEmitter<[turnId: string]>()
  const frames = createEmitter<[]>()
  const nextFrame = oncePerFrame(frames.emit)
  const listIn = (sessionId: string) =>
    [...turns.values()].filter((turn) => turn.sessionId === sessionId)

  /** A turn stays in `unsaved` until its write succeeds, so the next save retries a failure. */
  async function save({ turn, savedParts }: Unsaved): Promise<void> {
    await turnTable.saveReply(turn, savedParts)

    const latest = unsaved.get(turn.id)
    if (latest?.turn === turn) unsaved.delete(turn.id)
    else if (latest) latest.savedParts = turn.reply.parts
  }

  /** Remote session ids are saved before replies, because a chat cannot be resumed without one. */
  async function saveAll(): Promise<void> {
    for (const [sessionId, remoteSessionId] of unsavedRemoteSessionIds) {
      await sessions.update(sessionId, { remoteSessionId })
      if (unsavedRemoteSessionIds.get(sessionId) === remoteSessionId) {
        unsavedRemoteSessionIds.delete(sessionId)
      }
    }
    await Promise.all([...unsaved.values()].map(save))
  }

  function setRemoteSessionId(sessionId: string, remoteSessionId: string): void {
    unsavedRemoteSessionIds.set(sessionId, remoteSessionId)
    runInBackground(autosave.saveNow())
  }

  async function load(turnId: string): Promise<void> {
    const turn = turns.get(turnId) ?? unsaved.get(turnId)?.turn ?? (await turnTable.find(turnId))
    if (turn) track(turn)
  }

  /** The bridge adds nothing to a finished turn once its agent has a newer one. */
  function untrackBefore({ sessionId, createdAt }: Turn): void {
    const finished = listIn(sessionId).filter(
      (turn) => turn.createdAt < createdAt && !isUnfinished(turn.reply),
    )
    if (finished.length === 0) return

    // Their last changes are shown and saved first.
    frames.emit()
    runInBackground(autosave.saveNow())
    for (const { id } of finished) turns.delete(id)
  }

  function track(turn: Turn): void {
    if (!turns.has(turn.id)) turns.set(turn.id, turn)
  }

  /** Returns the updated turn, or undefined if nothing changed. */
  function changeReply(turnId: string, change: (reply: Reply) => Reply): Turn | undefined {
    const before = turns.get(turnId)
    if (!before) return undefined

    const reply = change(before.reply)
    if (reply === before.reply) return undefined

    const turn = { ...before, reply }
    turns.set(turnId, turn)
    unsaved.set(turnId, { turn, savedParts: unsaved.get(turnId)?.savedParts ?? before.reply.parts })
    autosave.saveSoon()
    changes.emit(turnId)
    nextFrame.request()
    return turn
  }

  /** Drops a turn with its unsaved changes, because its rows are about to be deleted. */
  function discard(turnId: string): void {
    turns.delete(turnId)
    unsaved.delete(turnId)
    changes.emit(turnId)
    frames.emit()
  }

  onClose(async () => {
    // Clearing the turns first means that any late chunk is ignored.
    turns.clear()
    nextFrame.cancel()
    await autosave.close()
  })

  return {
    track,
    changeReply,
    discard,
    load,
    setRemoteSessionId,
    untrackBefore,
    find: (turnId: string) => turns.get(turnId),
    list: () => [...turns.values()],
    listIn,
    saveNow: autosave.saveNow,
    onChange: changes.on,
    /** Fires once per frame with changes, so a fast stream re-renders no faster than the screen. */
    onFrame: frames.on,
  }
}
