import type { Part, Turn } from '../../db/turnShapes'
import type { TurnTable } from '../../db/turnTable'
import { createAutosave } from '../autosave'
import type { RunInBackground } from '../toasts'

interface Unsaved {
  turn: Turn
  savedParts: Part[]
}

/** Saves replies a few times a second. Whatever a killed app loses is fetched again from the bridge. */
export function createReplySaver(turnTable: TurnTable, runInBackground: RunInBackground) {
  const unsaved = new Map<string, Unsaved>()
  const saveAll = () => Promise.all([...unsaved.values()].map(save))
  const { saveSoon, saveNow, close } = createAutosave(saveAll, runInBackground)

  /** A turn stays listed until its write has worked, so a failed one is made up for by the next. */
  async function save({ turn, savedParts }: Unsaved): Promise<void> {
    await turnTable.saveReply(turn, savedParts)

    const latest = unsaved.get(turn.id)
    if (latest?.turn === turn) unsaved.delete(turn.id)
    else if (latest) latest.savedParts = turn.reply.parts
  }

  function noteChange(turn: Turn, before: Turn): void {
    const savedParts = unsaved.get(turn.id)?.savedParts ?? before.reply.parts
    unsaved.set(turn.id, { turn, savedParts })
    saveSoon()
  }

  return { noteChange, saveNow, forget: (turnId: string) => unsaved.delete(turnId), close }
}
