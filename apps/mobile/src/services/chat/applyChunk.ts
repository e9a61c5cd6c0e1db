import type { Chunk, ChunkBody } from '@farperch/protocol'

import type { ApprovalPart, Part, QuestionPart, Reply, ToolPart } from '../../types/chat'
import { markCut } from './transcript/outputCuts'

export const NEW_REPLY: Reply = {
  status: 'sending',
  parts: [],
  lastSeq: 0,
  isSettled: false,
  failure: null,
}

/** A part is copied and saved whole each time that it grows, so long text goes on in a new one. */
export const FULL_TEXT_LENGTH = 16_384

const isTool =
  (toolId: string) =>
  (part: Part): part is ToolPart =>
    part.kind === 'tool' && part.toolId === toolId

const isRequest = (part: Part): part is ApprovalPart | QuestionPart =>
  part.kind === 'approval' || part.kind === 'question'

export const isWaiting = (part: Part) => isRequest(part) && !part.outcome

/** Puts the part in the place of an older one, or at the end if there is none. */
function put(parts: Part[], part: Part, older?: Part): Part[] {
  const changed = [...parts]
  changed[older ? parts.lastIndexOf(older) : parts.length] = part
  return changed
}

function addProse(parts: Part[], { kind, text }: ChunkBody<'text' | 'thought'>): Part[] {
  const words = text.replaceAll('\r', '')
  const last = parts.at(-1)
  const isFull = last?.kind === 'text' && last.text.length >= FULL_TEXT_LENGTH
  const goesOn = last?.kind === kind && !last.isClosed && !isFull

  return goesOn
    ? put(parts, { kind, text: last.text + words }, last)
    : put(parts, { kind, text: words })
}

function addOutput(parts: Part[], { toolId, text, omittedBefore }: ChunkBody<'output'>): Part[] {
  const tool = parts.findLast(isTool(toolId))
  const cutMark = omittedBefore ? markCut(omittedBefore) : ''

  return tool ? put(parts, { ...tool, output: tool.output + cutMark + text }, tool) : parts
}

function resolveRequest(parts: Part[], { requestId, answer }: ChunkBody<'resolved'>): Part[] {
  const request = parts.filter(isRequest).find((part) => part.requestId === requestId)
  return request ? put(parts, { ...request, outcome: answer ?? 'withdrawn' }, request) : parts
}

export function withdrawRequests(parts: Part[]): Part[] {
  return parts.map((part) => (isWaiting(part) ? { ...part, outcome: 'withdrawn' } : part))
}

function closeParts(parts: Part[]): Part[] {
  const last = parts.at(-1)
  const isOpenProse = last?.kind === 'text' || last?.kind === 'thought'

  return withdrawRequests(isOpenProse ? put(parts, { ...last, isClosed: true }, last) : parts)
}

function applyToParts(parts: Part[], body: ChunkBody): Part[] {
  switch (body.kind) {
    case 'text':
    case 'thought':
      return addProse(parts, body)
    case 'tool': {
      const older = parts.findLast(isTool(body.toolId))
      return put(parts, { ...body, output: older?.output ?? '' }, older)
    }
    case 'output':
      return addOutput(parts, body)
    case 'plan':
      return put(
        parts,
        body,
        parts.findLast((part) => part.kind === 'plan'),
      )
    case 'approval':
    case 'question':
    case 'notice':
      return put(parts, body)
    case 'resolved':
      return resolveRequest(parts, body)
    default:
      return parts
  }
}

export function endReply(reply: Reply, { status, reason }: Omit<ChunkBody<'end'>, 'kind'>): Reply {
  const failure =
    status === 'failed'
      ? ({ cause: 'agent', reason: reason ?? 'The agent failed.' } as const)
      : null
  return { ...reply, parts: closeParts(reply.parts), status, isSettled: true, failure }
}

/** The one way that a reply grows, whether live, followed or imported. Any chunk but the next is ignored. */
export function applyChunk(reply: Reply, chunk: Chunk): Reply {
  const { sessionId, turnId, seq, ...body } = chunk
  if (seq !== reply.lastSeq + 1) return reply
  if (body.kind === 'end') return endReply({ ...reply, lastSeq: seq }, body)

  const grown = { ...reply, parts: applyToParts(reply.parts, body), lastSeq: seq }
  const keepsItsStatus = reply.isSettled || reply.status === 'stopped'
  return keepsItsStatus ? grown : { ...grown, status: 'streaming', failure: null }
}
