import { applyChunk, NEW_REPLY } from '@farperch/mobile/src/services/chat/applyChunk'
import type { Reply } from '@farperch/mobile/src/types/chat'
import type { ChunkBody } from '@farperch/protocol'

export function replyTo(bodies: ChunkBody[], start = NEW_REPLY): Reply {
  const apply = (reply: Reply, body: ChunkBody) =>
    applyChunk(reply, { sessionId: 'session', turnId: 'turn', seq: reply.lastSeq + 1, ...body })
  return bodies.reduce(apply, start)
}

export const textChunk = (text: string): ChunkBody => ({ kind: 'text', text })

export const toolChunk = (changes: Partial<ChunkBody<'tool'>> = {}): ChunkBody => ({
  kind: 'tool',
  toolId: 'tool',
  action: 'command',
  title: 'swift test',
  status: 'done',
  files: [],
  ...changes,
})

export const approvalChunk = (changes: Partial<ChunkBody<'approval'>> = {}): ChunkBody => ({
  kind: 'approval',
  requestId: 'request',
  command: 'swift test --filter TideTableTests',
  options: [
    { id: 'yes', label: 'Yes', kind: 'allow_once' },
    { id: 'no', label: 'No', kind: 'reject_once' },
  ],
  ...changes,
})

export const END_CHUNK: ChunkBody = { kind: 'end', status: 'complete' }
