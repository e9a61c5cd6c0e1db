import type { Reply, Turn } from '../../db/turnShapes'

export type LiveTurns = ReturnType<typeof createLiveTurns>

/** The turns that chunks may still arrive for. These are newer than the database, and win over it. */
export function createLiveTurns(onChange: (turn: Turn, before: Turn) => void) {
  const turns = new Map<string, Turn>()

  function track(turn: Turn): void {
    if (!turns.has(turn.id)) turns.set(turn.id, turn)
  }

  /** Gives the turn only if it has changed. */
  function changeReply(turnId: string, change: (reply: Reply) => Reply): Turn | undefined {
    const before = turns.get(turnId)
    if (!before) return undefined

    const reply = change(before.reply)
    if (reply === before.reply) return undefined

    const turn = { ...before, reply }
    turns.set(turnId, turn)
    onChange(turn, before)
    return turn
  }

  return {
    track,
    changeReply,
    find: (turnId: string) => turns.get(turnId),
    list: () => [...turns.values()],
    listIn: (sessionId: string) =>
      [...turns.values()].filter((turn) => turn.sessionId === sessionId),
    forget: (turnId: string) => turns.delete(turnId),
  }
}
