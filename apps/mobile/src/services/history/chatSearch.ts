import type { AgentId } from '@farperch/protocol'

import type { FoundMessage, SearchTable } from '../../db/searchTable'
import type { Session } from '../../db/sessionTable'
import type { TranscriptService } from '../chat/transcript/transcriptService'
import { hasEveryWord, toSearchWords } from '../common/searchWords'
import type { SessionService } from '../sessions/sessionService'

export const MAX_FOUND_MESSAGES = 100

/** This is enough to identify a pasted paragraph, and far below SQLite's limit on conditions. */
const MAX_WORDS = 32

export interface SearchResult {
  /** The query's words, after `foldForSearch`. */
  words: string[]
  /** The matching messages, newest first. */
  messages: FoundMessage[]
  hasMore: boolean
}

export interface Match {
  session: Session
  /** Undefined if the title matched. */
  message?: FoundMessage
}

interface Dependencies {
  searchTable: SearchTable
  sessions: SessionService
  transcript: TranscriptService
}

/** Picks the longest words, because they rule out the most messages. */
function pickWords(query: string): string[] {
  return toSearchWords(query)
    .sort((one, other) => other.length - one.length)
    .slice(0, MAX_WORDS)
}

/** Lists title matches, then messages. Sessions may be renamed or deleted after a search. */
export function listMatches({ words, messages }: SearchResult, sessions: Session[]): Match[] {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]))
  const inTitles = sessions.flatMap((session) =>
    hasEveryWord(session.title, words) ? [{ session }] : [],
  )
  const inMessages = messages.flatMap((message) => {
    const session = sessionsById.get(message.sessionId)
    return session ? [{ session, message }] : []
  })
  return [...inTitles, ...inMessages]
}

/** Searches what this phone has saved, so it needs no connection to the Mac. */
export function createChatSearch({ searchTable, sessions, transcript }: Dependencies) {
  /** Finds the messages that contain every word of the query, in any order. */
  async function find(query: string, agentId?: AgentId): Promise<SearchResult> {
    const words = pickWords(query)
    if (words.length === 0) return { words, messages: [], hasMore: false }

    const found = await searchTable.findMessages({ words, agentId, limit: MAX_FOUND_MESSAGES + 1 })
    const messages = found.slice(0, MAX_FOUND_MESSAGES)
    return { words, messages, hasMore: found.length > messages.length }
  }

  async function openAt({ sessionId, turnId, role }: FoundMessage, words: string[]): Promise<void> {
    await sessions.open(sessionId)
    await transcript.load({ turnId, role, words })
  }

  return { find, openAt }
}
