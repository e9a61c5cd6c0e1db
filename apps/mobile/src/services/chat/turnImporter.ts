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
  /** The resolver for each import in progress, by turn id. */
  const imports = new Map<string, (isSettled: boolean) => void>()

  /**
   * Adds turns that were made on the Mac, before `nextTurnId` or at the end of their session. It
   * rejects if the connection drops, and the replies resume on reconnect.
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

  /** An import ends when its reply is no longer live, or when its turn is deleted. */
  function finishImport(turnId: string): void {
    const reply = liveTurns.find(turnId)?.reply
    if (!reply || !isLive(reply)) imports.get(turnId)?.(reply?.isSettled ?? true)
  }

  liveTurns.onChange(finishImport)

  return { importTurns, isImporting: (turnId: string) => imports.has(turnId) }
}
