import { randomUUID } from 'node:crypto'

import { type ChunkBody, FarperchError } from '@farperch/protocol'

export type Answer = NonNullable<ChunkBody<'resolved'>['answer']>

type Request = Omit<ChunkBody<'approval'>, 'requestId'> | Omit<ChunkBody<'question'>, 'requestId'>

/** Resolves with the user's answer, or with nothing if the request was withdrawn. */
export type Ask = (request: Request, signal: AbortSignal) => Promise<Answer | undefined>

/** The approvals and questions of one turn that still wait for the user. */
export function createRequests(append: (chunk: ChunkBody) => void) {
  const waiting = new Map<string, { request: Request; resolve: (answer?: Answer) => void }>()

  function settle(requestId: string, answer?: Answer): void {
    const entry = waiting.get(requestId)
    if (!entry) return

    waiting.delete(requestId)
    append({ kind: 'resolved', requestId, answer })
    entry.resolve(answer)
  }

  const ask: Ask = (request, signal) =>
    new Promise((resolve) => {
      if (signal.aborted) return resolve(undefined)

      const requestId = randomUUID()
      waiting.set(requestId, { request, resolve })
      signal.addEventListener('abort', () => settle(requestId))
      append({ ...request, requestId })
    })

  /** A second answer changes nothing, so a double tap or a second phone is harmless. */
  function answer(requestId: string, given: Answer): void {
    const offeredIds = waiting.get(requestId)?.request.options.map((option) => option.id)
    if (offeredIds && !given.optionIds.every((id) => offeredIds.includes(id))) {
      throw new FarperchError('bad_request', 'The agent did not offer that answer.')
    }
    settle(requestId, given)
  }

  function withdrawAll(): void {
    for (const requestId of waiting.keys()) settle(requestId)
  }

  return { ask, answer, withdrawAll }
}
