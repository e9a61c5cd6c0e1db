import { type Chunk, type ChunkBody, toFarperchError } from '@farperch/protocol'

import type { Journal } from '../storage/journals'
import { createRequests } from './requests'
import type { TurnEntry } from './turnRecords'

export type Ending = Omit<ChunkBody<'end'>, 'kind'>
export type Turn = ReturnType<typeof beginTurn>

export interface TurnIds {
  sessionId: string
  turnId: string
}

interface Listeners {
  onWriteFailure: () => void
  onChunk?: (chunk: Chunk) => void
}

/** Numbers one turn's chunks and writes them down. If a write fails, the turn fails with it. */
export function beginTurn(journal: Journal<TurnEntry>, ids: TurnIds, listeners: Listeners) {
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
    const chunk = { ...ids, seq: lastSeq + 1, ...body }
    if (!write(chunk)) return

    lastSeq += 1
    listeners.onChunk?.(chunk)
  }

  /** Only the first ending counts. What the agent says later can still be appended. */
  function end(ending: Ending): void {
    if (hasEnded) return

    hasEnded = true
    // A request can outlive a turn that went well, as Codex's async questions do.
    if (ending.status !== 'complete') requests.withdrawAll()
    append({ kind: 'end', ...ending })
  }

  /** Nothing more will be appended. Until then, a restart checks the turn for work that it cut off. */
  function close(): void {
    requests.withdrawAll()
    journal.markFinished()
    journal.close()
  }

  /** Closes the journal as it stands, so that the next start ends whatever was still working. */
  function abandon(): void {
    hasEnded = true
    journal.close()
  }

  journal.append({ kind: 'heading', ...ids })
  return {
    id: ids.turnId,
    requests,
    hasEnded: () => hasEnded,
    noteChat: (remoteSessionId: string) => write({ kind: 'heading', ...ids, remoteSessionId }),
    append,
    end,
    close,
    abandon,
  }
}
