import {
  answerableSchema,
  type CallName,
  callSchema,
  callSchemas,
  FarperchError,
  isCallName,
  type SecureChannel,
  shorten,
  toFarperchError,
} from '@farperch/protocol'
import * as v from 'valibot'

import type { Handlers, Peer } from './handlers'

const MAX_PROBLEM_LENGTH = 200

function parseRequest<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  const parsed = v.safeParse(schema, input, { abortEarly: true })
  if (parsed.success) return parsed.output

  const [issue] = parsed.issues
  const place = v.getDotPath(issue) ?? 'params'
  const problem = shorten(`${place}: ${issue.message}`, MAX_PROBLEM_LENGTH)
  throw new FarperchError('bad_request', `The bridge couldn’t use that request (${problem}).`)
}

// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- ties a call's params to its handler
function runHandler<Name extends CallName>(
  handlers: Handlers,
  name: Name,
  params: unknown,
  peer: Peer,
): unknown {
  return handlers[name](parseRequest(callSchemas[name].params, params), peer)
}

function runCall(message: unknown, handlers: Handlers, peer: Peer): unknown {
  const { call, params } = parseRequest(callSchema, message)
  if (!isCallName(call)) {
    throw new FarperchError('unknown_call', 'This bridge can’t do that. Update it on the Mac.')
  }
  return runHandler(handlers, call, params, peer)
}

/** Never rejects: a failure is sent as the call's error. A message with no id is ignored. */
export async function answerCall(
  message: unknown,
  channel: SecureChannel,
  handlers: Handlers,
  peer: Peer,
): Promise<void> {
  if (!v.is(answerableSchema, message)) return

  const { id } = message
  try {
    await channel.send({ id, result: await runCall(message, handlers, peer) })
  } catch (thrown) {
    const error = toFarperchError(thrown)
    await channel.send({ id, error: { code: error.code, message: error.message } })
  }
}
