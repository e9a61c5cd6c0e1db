import type { AgentId } from '@farperch/protocol'

import { foldForSearch } from '../../db/foldForSearch'
import type { FoundMessage, SearchTable } from '../../db/searchTable'
import type { Session } from '../../db/sessionTable'
import type { SessionService } from '../sessions/sessionService'
import type { Turns } from '../turns/openTurns'

export const MAX_FOUND_MESSAGES = 100

/** Enough to single out a pasted paragraph, and far below SQLite's limit on conditions. */
const MAX_WORDS = 32

export interface SearchResult {
  /** The query's words, folded. */
  words: string[]
  /** The newest first. */
  messages: FoundMessage[]
  hasMore: boolean
}

interface Dependencies extends Pick<Turns, 'transcript'> {
  searchTable: SearchTable
  sessions: SessionService
}

/** The longest first, since they rule out the most. */
function toWords(query: string): string[] {
  const words = new Set(foldForSearch(query).match(/\S+/g))
  return [...words].sort((one, other) => other.length - one.length).slice(0, MAX_WORDS)
}

export function filterByTitle(sessions: Session[], words: string[]): Session[] {
  return sessions.filter((session) => {
    const title = foldForSearch(session.title)
    return words.every((word) => title.includes(word))
  })
}

/** Searches what this phone has saved, so it needs no link to the Mac. */
export function createChatSearch({ searchTable, sessions, transcript }: Dependencies) {
  /** The messages that hold every word of the query, in any order. */
  async function find(query: string, agentId?: AgentId): Promise<SearchResult> {
    const words = toWords(query)
    if (words.length === 0) return { words, messages: [], hasMore: false }

    const found = await searchTable.findMessages({ words, agentId, limit: MAX_FOUND_MESSAGES + 1 })
    const messages = found.slice(0, MAX_FOUND_MESSAGES)
    return { words, messages, hasMore: found.length > messages.length }
  }

  async function openAt({ sessionId, turnId, role }: FoundMessage): Promise<void> {
    await sessions.open(sessionId)
    await transcript.load({ turnId, role })
  }

  return { find, openAt }
}
