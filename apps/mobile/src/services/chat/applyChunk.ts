import type { Chunk, ChunkBody } from '@farperch/protocol'

import {
  findPart,
  isRequest,
  listRequests,
  putPart,
  replaceLastPart,
  requestKey,
  toolKey,
} from '../../db/partList'
import type { Part, Reply, ToolPart } from '../../types/chat'
import { markCut } from './transcript/toolOutput'

export const NEW_REPLY: Reply = {
  status: 'sending',
  parts: [],
  lastSeq: 0,
  isSettled: false,
  failure: null,
}

/** A part is copied and saved whole each time it grows, so longer text starts a new part. */
export const FULL_TEXT_LENGTH = 16_384

const STOP_CAME_TOO_LATE: ChunkBody<'notice'> = {
  kind: 'notice',
  severity: 'warning',
  text: 'Stop came too late. The agent had already finished.',
}

type LateWork = Omit<ChunkBody<'lateWork'>, 'kind'>

/** The requests that still wait for an answer, oldest first. */
export const listWaiting = (parts: Part[]) => listRequests(parts).filter(({ outcome }) => !outcome)

function findTool(parts: Part[], toolId: string): ToolPart | undefined {
  const part = findPart(parts, toolKey(toolId))
  return part?.kind === 'tool' ? part : undefined
}

function addProse(parts: Part[], { kind, text }: ChunkBody<'text' | 'thought'>): Part[] {
  const cleanText = text.replaceAll('\r', '')
  const last = parts.at(-1)
  const isFull = last?.kind === 'text' && last.text.length >= FULL_TEXT_LENGTH
  const continuesLast = last?.kind === kind && !last.isClosed && !isFull

  return continuesLast
    ? replaceLastPart(parts, { kind, text: last.text + cleanText })
    : putPart(parts, { kind, text: cleanText })
}

function addOutput(
  parts: Part[],
  { toolId, text, omittedBefore, replaces }: ChunkBody<'output'>,
): Part[] {
  const tool = findTool(parts, toolId)
  if (!tool) return parts

  const cutMark = omittedBefore ? markCut(omittedBefore) : ''
  return putPart(parts, { ...tool, output: (replaces ? '' : tool.output) + cutMark + text })
}

function resolveRequest(parts: Part[], { requestId, answer }: ChunkBody<'resolved'>): Part[] {
  const request = findPart(parts, requestKey(requestId))
  return isRequest(request) ? putPart(parts, { ...request, outcome: answer ?? 'withdrawn' }) : parts
}

export function withdrawRequests(parts: Part[]): Part[] {
  return listWaiting(parts).reduce(
    (all, request) => putPart(all, { ...request, outcome: 'withdrawn' }),
    parts,
  )
}

function closeProse(parts: Part[]): Part[] {
  const last = parts.at(-1)
  const isOpenProse = last?.kind === 'text' || last?.kind === 'thought'

  return isOpenProse ? replaceLastPart(parts, { ...last, isClosed: true }) : parts
}

function applyToParts(parts: Part[], body: ChunkBody): Part[] {
  switch (body.kind) {
    case 'text':
    case 'thought':
      return addProse(parts, body)
    case 'tool':
      return putPart(parts, { ...body, output: findTool(parts, body.toolId)?.output ?? '' })
    case 'output':
      return addOutput(parts, body)
    case 'plan':
    case 'approval':
    case 'question':
    case 'notice':
    case 'image':
    case 'changes':
    case 'steer':
      return putPart(parts, body)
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
  const wasStopTooLate = reply.status === 'stopped' && status === 'complete'
  const closed = closeProse(reply.parts)
  // A request can stay open after a successful turn, as Codex's async questions do.
  const parts = status === 'complete' ? closed : withdrawRequests(closed)

  return {
    ...reply,
    parts: wasStopTooLate ? putPart(parts, STOP_CAME_TOO_LATE) : parts,
    status,
    isSettled: true,
    failure,
  }
}

const isRunningCommand = (part: Part) =>
  part.kind === 'tool' && part.action === 'command' && part.status === 'running'

function describeLateEnding(
  reply: Reply,
  { status, reason }: LateWork,
): ChunkBody<'notice'> | undefined {
  if (status === 'failed') {
    return { kind: 'notice', severity: 'error', text: reason ?? 'The background work failed.' }
  }
  if (status === 'continued' && reply.parts.some(isRunningCommand)) {
    return { kind: 'notice', severity: 'info', text: 'The command continues below' }
  }
  if (status === 'stopped') {
    return { kind: 'notice', severity: 'info', text: 'Stopped the background work' }
  }

  return status === 'complete' && reply.lateWork === 'stopping' ? STOP_CAME_TOO_LATE : undefined
}

export function applyLateWork(reply: Reply, lateWork: LateWork): Reply {
  if (lateWork.status === 'working') return { ...reply, lateWork: 'working' }

  const notice = describeLateEnding(reply, lateWork)
  const parts = withdrawRequests(closeProse(reply.parts))
  return { ...reply, parts: notice ? putPart(parts, notice) : parts, lateWork: undefined }
}

/** The reducer for live, followed and imported replies. It ignores out-of-sequence chunks. */
export function applyChunk(reply: Reply, chunk: Chunk): Reply {
  const { sessionId, turnId, seq, ...body } = chunk
  if (seq !== reply.lastSeq + 1) return reply
  if (body.kind === 'end') return endReply({ ...reply, lastSeq: seq }, body)
  if (body.kind === 'lateWork') return applyLateWork({ ...reply, lastSeq: seq }, body)

  const grown = { ...reply, parts: applyToParts(reply.parts, body), lastSeq: seq }
  const keepsItsStatus = reply.isSettled || reply.status === 'stopped'
  return keepsItsStatus ? grown : { ...grown, status: 'streaming', failure: null }
}

export function hasChangedFiles(chunk: Chunk): boolean {
  if (chunk.kind === 'changes') return chunk.files.length > 0

  return chunk.kind === 'tool' && chunk.status !== 'running' && chunk.action === 'edit'
}

export function mayHaveChangedFiles(chunk: Chunk): boolean {
  if (hasChangedFiles(chunk)) return true
  if (chunk.kind !== 'tool') return chunk.kind === 'end' || chunk.kind === 'lateWork'

  return chunk.status !== 'running' && chunk.action === 'command'
}
