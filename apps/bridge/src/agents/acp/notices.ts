// Notices are an agent's status messages, which are shown apart from its reply.
import type { CompactionSummaryChunk, CompactionUpdate, Notice } from '@agentclientprotocol/sdk'
import { type ChunkBody, shorten } from '@farperch/protocol'

import { readContent } from './textChunker'

type NoticeChunk = ChunkBody<'notice'>

const MAX_TEXT_LENGTH = 1000
const MAX_DETAIL_LENGTH = 32_000

const COMPACTION_STATES: Record<string, Pick<NoticeChunk, 'text' | 'severity'>> = {
  in_progress: { text: 'Compacting the conversation…', severity: 'info' },
  completed: { text: 'Compacted the conversation', severity: 'info' },
  cancelled: { text: 'Compacting was cancelled', severity: 'info' },
  failed: { text: 'Couldn’t compact the conversation', severity: 'error' },
}

export function translateNotice({ severity, title, description }: Notice): NoticeChunk {
  return {
    kind: 'notice',
    text: shorten([title, description].filter(Boolean).join('\n'), MAX_TEXT_LENGTH),
    severity: severity === 'warning' || severity === 'error' ? severity : 'info',
  }
}

/** Each compaction is one notice, which is replaced as its status changes. */
export function createCompactions() {
  /** The partial summary of each running compaction, by id. */
  const summaries = new Map<string, string>()

  function apply({ compactionId, status, summary, error }: CompactionUpdate): NoticeChunk[] {
    const state = COMPACTION_STATES[status]
    if (!state) return []

    const detail = error ?? summary?.map(readContent).join('') ?? summaries.get(compactionId) ?? ''
    if (status === 'in_progress') summaries.set(compactionId, detail)
    else summaries.delete(compactionId)

    return [
      {
        kind: 'notice',
        noticeId: compactionId,
        ...state,
        detail: shorten(detail, MAX_DETAIL_LENGTH) || undefined,
      },
    ]
  }

  function addToSummary({ compactionId, content }: CompactionSummaryChunk): void {
    const summary = summaries.get(compactionId)
    if (summary !== undefined) summaries.set(compactionId, summary + readContent(content))
  }

  /** Cancels unfinished compactions, whose notices would otherwise say "Compacting…" for ever. */
  function finishTurn(): NoticeChunk[] {
    return [...summaries.keys()].flatMap((compactionId) =>
      apply({ compactionId, status: 'cancelled' }),
    )
  }

  return { apply, addToSummary, finishTurn }
}
