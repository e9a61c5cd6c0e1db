import { FarperchError } from '@farperch/protocol'

import type { TurnTable } from '../../db/turnTable'
import type { Turn } from '../../types/chat'
import { NEW_REPLY } from './applyChunk'
import type { LiveTurns } from './liveTurns'
import { isLive, markAccepted } from './replyStates'

interface Dependencies {
  turnTable: TurnTable
  liveTurns: LiveTurns
  follow: (turnId: string) => Promise<void>
}

export function createTurnImporter({ turnTable, liveTurns, follow }: Dependencies) {
  /** The turns being imported, each with the function that ends the wait for its reply. */
  const imports = new Map<string, (isSettled: boolean) => void>()

  /**
   * Adds turns that were made at the desk, ahead of `nextTurnId` or at the end of their session.
   * If the connection drops it rejects, and the replies recover like any other.
   */
  async function importTurns(given: Omit<Turn, 'reply'>[], nextTurnId?: string): Promise<void> {
    const turns = given.map((turn) => ({ ...turn, reply: markAccepted(NEW_REPLY) }))
    await (nextTurnId ? turnTable.insertBefore(nextTurnId, turns) : turnTable.insert(turns))

    const settled = await Promise.all(turns.map(fetchReply))
    if (settled.includes(false)) {
      throw new FarperchError('offline', 'The connection to the Mac was lost.')
    }
  }

  async function fetchReply(turn: Turn): Promise<boolean> {
    const ended = new Promise<boolean>((resolve) => imports.set(turn.id, resolve))
    liveTurns.track(turn)
    await follow(turn.id)
    return ended.finally(() => imports.delete(turn.id))
  }

  /** A deleted turn's reply never comes, so its import has nothing left to wait for. */
  function finishImport(turnId: string): void {
    const reply = liveTurns.find(turnId)?.reply
    if (!reply || !isLive(reply)) imports.get(turnId)?.(reply?.isSettled ?? true)
  }

  liveTurns.onChange(finishImport)

  return { importTurns, isImporting: (turnId: string) => imports.has(turnId) }
}
