import { type ChunkBody, toFarperchError } from '@farperch/protocol'

import type { Journal } from '../storage/journals'
import { createRequests } from './requests'
import type { TurnEntry } from './turnRecords'

export type Ending = Omit<ChunkBody<'end'>, 'kind'>
export type Turn = ReturnType<typeof beginTurn>

export interface TurnIds {
  sessionId: string
  turnId: string
}

/** Numbers one turn's chunks and writes them down. If a write fails, the turn fails with it. */
export function beginTurn(journal: Journal<TurnEntry>, ids: TurnIds, onWriteFailure: () => void) {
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
      onWriteFailure()
      return false
    }
  }

  function append(body: ChunkBody): void {
    if (write({ ...ids, seq: lastSeq + 1, ...body })) lastSeq += 1
  }

  /** Only the first ending counts. What the agent says later can still be appended. */
  function end(ending: Ending): void {
    if (hasEnded) return

    hasEnded = true
    requests.withdrawAll()
    append({ kind: 'end', ...ending })
    journal.markFinished()
  }

  function close(): void {
    hasEnded = true
    requests.withdrawAll()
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
  }
}
