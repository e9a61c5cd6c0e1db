import { join } from 'node:path'

import {
  type Chunk,
  type ChunkBody,
  chunkSchema,
  idSchema,
  toFarperchError,
} from '@farperch/protocol'
import * as v from 'valibot'

import { type Journal, openJournals } from '../../storage/journals'
import { createRequests } from '../requests'

/** A turn's file starts with a heading, and gets a second once the agent has opened the chat. */
const headingSchema = v.object({
  kind: v.literal('heading'),
  sessionId: idSchema,
  turnId: idSchema,
  remoteSessionId: v.optional(v.string()),
})

const CUT_BY_RESTART: ChunkBody = {
  kind: 'end',
  status: 'failed',
  reason: 'The bridge stopped while the agent was working. Retry to send the prompt again.',
}

const LATE_WORK_CUT_BY_RESTART: ChunkBody = {
  kind: 'lateWork',
  status: 'failed',
  reason: 'The bridge stopped while the agent was working in the background.',
}

type TurnEntry = v.InferOutput<typeof headingSchema> | Chunk
export type Ending = Omit<ChunkBody<'end'>, 'kind'>
export type Turn = ReturnType<typeof beginTurn>

export interface TurnIds {
  sessionId: string
  turnId: string
}

export interface TurnListeners {
  onWriteFailure: () => void
  onChunk?: (chunk: Chunk) => void
}

/** Numbers one turn's chunks and appends them to its journal. A failed write fails the turn. */
export function beginTurn(journal: Journal<TurnEntry>, ids: TurnIds, listeners: TurnListeners) {
  const requests = createRequests(append)
  let lastSeq = 0
  let hasEnded = false

  function write(entry: TurnEntry): boolean {
    try {
      journal.append(entry)
      return true
    } catch (error) {
      const reason = toFarperchError(error).message
      journal.abandon({ ...ids, seq: lastSeq + 1, kind: 'end', status: 'failed', reason })
      hasEnded = true
      listeners.onWriteFailure()
      return false
    }
  }

  function append(body: ChunkBody): void {
    const chunk = { ...body, ...ids, seq: lastSeq + 1 }
    if (!write(chunk)) return

    lastSeq += 1
    listeners.onChunk?.(chunk)
  }

  /** Only the first call counts. Late output can still be appended afterwards. */
  function end(ending: Ending): void {
    if (hasEnded) return

    hasEnded = true
    // A request can stay open after a completed turn, as Codex's async questions do.
    if (ending.status !== 'complete') requests.withdrawAll()
    append({ kind: 'end', ...ending })
  }

  /** Marks the journal finished, so that a restart does not check it for interrupted work. */
  function close(): void {
    requests.withdrawAll()
    journal.markFinished()
    journal.close()
  }

  /** Closes the journal unfinished, so that the next start marks its running work as failed. */
  function abandon(): void {
    hasEnded = true
    journal.close()
  }

  journal.append({ kind: 'heading', ...ids })
  return {
    id: ids.turnId,
    requests,
    hasEnded: () => hasEnded,
    recordRemoteSessionId: (remoteSessionId: string) =>
      write({ kind: 'heading', ...ids, remoteSessionId }),
    append,
    end,
    close,
    abandon,
  }
}

function listMissingEndings(entries: TurnEntry[]): ChunkBody[] {
  const endings: ChunkBody[] = []
  const lateWork = entries.findLast((entry) => entry.kind === 'lateWork')
  if (!entries.some((entry) => entry.kind === 'end')) endings.push(CUT_BY_RESTART)
  if (lateWork?.status === 'working') endings.push(LATE_WORK_CUT_BY_RESTART)
  return endings
}

/** Returns the chunks that end a turn interrupted by the bridge's exit. */
function finishInterrupted(entries: TurnEntry[]): Chunk[] {
  const last = entries.at(-1)
  if (!last) return []

  const waitingIds = new Set<string>()
  for (const entry of entries) {
    if (entry.kind === 'approval' || entry.kind === 'question') waitingIds.add(entry.requestId)
    if (entry.kind === 'resolved') waitingIds.delete(entry.requestId)
  }

  const withdrawals = [...waitingIds].map((requestId): ChunkBody => ({
    kind: 'resolved',
    requestId,
  }))
  const { sessionId, turnId } = last
  const lastSeq = last.kind === 'heading' ? 0 : last.seq
  return [...withdrawals, ...listMissingEndings(entries)].map((body, index) => ({
    sessionId,
    turnId,
    seq: lastSeq + index + 1,
    ...body,
  }))
}

export function openTurnJournals(dataFolder: string) {
  const schema = v.union([chunkSchema, headingSchema])
  return openJournals<TurnEntry>(join(dataFolder, 'turns'), { schema, finishInterrupted })
}
