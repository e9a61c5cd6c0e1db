import { FarperchError } from '@farperch/protocol'

import type { Turn } from '../../db/turnShapes'
import type { TurnTable } from '../../db/turnTable'
import { NEW_REPLY } from './applyChunk'
import type { LiveTurns } from './liveTurns'
import { isLive, markTaken } from './replyStates'
import type { TurnFollower } from './turnFollower'

interface Dependencies {
  turnTable: TurnTable
  liveTurns: LiveTurns
  follower: TurnFollower
}

/** Takes in turns that were made elsewhere, by following them as if they were the phone's own. */
export function createTurnAdopter({ turnTable, liveTurns, follower }: Dependencies) {
  const awaited = new Map<string, (isSettled: boolean) => void>()

  async function fetchReply(turn: Turn): Promise<boolean> {
    const rested = new Promise<boolean>((resolve) => awaited.set(turn.id, resolve))
    liveTurns.track(turn)
    await follower.follow(turn.id)
    return rested.finally(() => awaited.delete(turn.id))
  }

  /**
   * The turns go ahead of `nextTurnId` or, with none, at the end of their session.
   * If the link drops it rejects, and the replies heal like any other.
   */
  async function adopt(given: Omit<Turn, 'reply'>[], nextTurnId?: string): Promise<void> {
    const turns = given.map((turn) => ({ ...turn, reply: markTaken(NEW_REPLY) }))
    await (nextTurnId ? turnTable.insertBefore(nextTurnId, turns) : turnTable.insert(turns))

    const settled = await Promise.all(turns.map(fetchReply))
    if (settled.includes(false)) {
      throw new FarperchError('offline', 'The connection to the Mac was lost.')
    }
  }

  function noteChange({ id, reply }: Turn): void {
    if (!isLive(reply)) awaited.get(id)?.(reply.isSettled)
  }

  /** A deleted turn's reply never comes, so nothing is left to wait for. */
  function forget(turnId: string): void {
    awaited.get(turnId)?.(true)
  }

  return { adopt, noteChange, forget, isAdopting: (turnId: string) => awaited.has(turnId) }
}
