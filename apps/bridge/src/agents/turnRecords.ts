import { join } from 'node:path'

import { type Chunk, type ChunkBody, chunkSchema, idSchema } from '@farperch/protocol'
import * as v from 'valibot'

import { openJournals } from '../storage/journals'

/** A turn's file starts with a heading, and gets a second once the agent has opened the chat. */
const headingSchema = v.object({
  kind: v.literal('heading'),
  sessionId: idSchema,
  turnId: idSchema,
  remoteSessionId: v.optional(v.string()),
})

type Heading = v.InferOutput<typeof headingSchema>
export type TurnEntry = Heading | Chunk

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

function listMissingEndings(entries: TurnEntry[]): ChunkBody[] {
  const endings: ChunkBody[] = []
  const lateWork = entries.findLast((entry) => entry.kind === 'lateWork')
  if (!entries.some((entry) => entry.kind === 'end')) endings.push(CUT_BY_RESTART)
  if (lateWork?.status === 'working') endings.push(LATE_WORK_CUT_BY_RESTART)
  return endings
}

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
