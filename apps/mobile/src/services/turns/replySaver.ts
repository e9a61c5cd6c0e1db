import type { Part, Turn } from '../../db/turnShapes'
import type { TurnTable } from '../../db/turnTable'
import type { RunInBackground } from '../toasts'

const SAVE_INTERVAL_MS = 300
const RETRY_INTERVAL_MS = 5000

interface Unsaved {
  turn: Turn
  savedParts: Part[]
}

/** Saves replies a few times a second, however fast their chunks come. */
export function createReplySaver(turnTable: TurnTable, runInBackground: RunInBackground) {
  const unsaved = new Map<string, Unsaved>()
  let timer: ReturnType<typeof setTimeout> | undefined

  function saveLater(delayMs: number): void {
    timer ??= setTimeout(() => runInBackground(saveNow()), delayMs)
  }

  function stopTimer(): void {
    clearTimeout(timer)
    timer = undefined
  }

  /** A turn stays listed until its write has worked, so a failed one is made up for by the next. */
  async function save({ turn, savedParts }: Unsaved): Promise<void> {
    await turnTable.saveReply(turn, savedParts)

    const latest = unsaved.get(turn.id)
    if (latest?.turn === turn) unsaved.delete(turn.id)
    else if (latest) latest.savedParts = turn.reply.parts
  }

  async function saveNow(): Promise<void> {
    stopTimer()
    try {
      await Promise.all([...unsaved.values()].map(save))
    } catch (error) {
      saveLater(RETRY_INTERVAL_MS)
      throw error
    }
  }

  function noteChange(turn: Turn, before: Turn): void {
    unsaved.set(turn.id, {
      turn,
      savedParts: unsaved.get(turn.id)?.savedParts ?? before.reply.parts,
    })
    saveLater(SAVE_INTERVAL_MS)
  }

  /** What cannot be saved now is fetched again from the bridge the next time. */
  async function close(): Promise<void> {
    await saveNow().catch(stopTimer)
  }

  return { noteChange, saveNow, forget: (turnId: string) => unsaved.delete(turnId), close }
}
