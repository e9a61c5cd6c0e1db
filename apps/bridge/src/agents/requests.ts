import { randomUUID } from 'node:crypto'

import { type ChunkBody, FarperchError, MAX_FRAME_BYTES } from '@farperch/protocol'

const BYTES_AROUND_A_REQUEST = 1024
const TOO_LARGE = 'The agent asked something too large to show, so it was rejected.'

export type Answer = NonNullable<ChunkBody<'resolved'>['answer']>

type Request = Omit<ChunkBody<'approval'>, 'requestId'> | Omit<ChunkBody<'question'>, 'requestId'>

/** Resolves with the user's answer, or undefined if the request was withdrawn. */
export type Ask = (request: Request, signal: AbortSignal) => Promise<Answer | undefined>

function fitsInFrame(request: Request): boolean {
  return Buffer.byteLength(JSON.stringify(request)) + BYTES_AROUND_A_REQUEST <= MAX_FRAME_BYTES
}

/** Tracks one turn's pending approvals and questions. */
export function createRequests(append: (chunk: ChunkBody) => void) {
  const waiting = new Map<string, { request: Request; resolve: (answer?: Answer) => void }>()

  function settle(requestId: string, answer?: Answer): void {
    const entry = waiting.get(requestId)
    if (!entry) return

    waiting.delete(requestId)
    append({ kind: 'resolved', requestId, answer })
    entry.resolve(answer)
  }

  const ask: Ask = async (request, signal) => {
    if (signal.aborted) return undefined

    // The request is too large to send, and a truncated one would hide what the user approves.
    if (!fitsInFrame(request)) {
      append({ kind: 'notice', text: TOO_LARGE })
      return undefined
    }

    return new Promise((resolve) => {
      const requestId = randomUUID()
      waiting.set(requestId, { request, resolve })
      signal.addEventListener('abort', () => settle(requestId))
      append({ ...request, requestId })
    })
  }

  /** A second answer changes nothing, so a double tap or a second phone is harmless. */
  function answer(requestId: string, given: Answer, beforeAnswering?: () => void): void {
    const offeredIds = waiting.get(requestId)?.request.options.map((option) => option.id)
    if (!offeredIds) return
    if (!given.optionIds.every((id) => offeredIds.includes(id))) {
      throw new FarperchError('bad_request', 'The agent didn’t offer that answer.')
    }

    beforeAnswering?.()
    settle(requestId, given)
  }

  function withdrawAll(): void {
    for (const requestId of waiting.keys()) settle(requestId)
  }

  return { ask, answer, withdrawAll }
}
