import { RequestError } from '@agentclientprotocol/sdk'
import { FarperchError, shorten } from '@farperch/protocol'
import * as v from 'valibot'

import type { Slot } from '../slots'
import { timeSchema } from './usage'

const AUTHENTICATION_REQUIRED = -32000
const QUOTA_EXCEEDED = -32003
const MAX_DETAIL_LENGTH = 400
const GENERIC_PREFIX = /^Internal error:? ?/

const openElsewhereSchema = v.object({ reason: v.literal('thread_active_writer') })
const resetSchema = v.object({ resetsAt: timeSchema })
const detailSchema = v.object({ message: v.optional(v.string()), details: v.optional(v.string()) })

export function isSignedOut(error: unknown): boolean {
  return error instanceof RequestError && error.code === AUTHENTICATION_REQUIRED
}

function readDetail({ message, data }: RequestError): string {
  const nested = v.is(detailSchema, data) ? (data.details ?? data.message) : undefined
  return shorten(message.replace(GENERIC_PREFIX, '') || (nested ?? ''), MAX_DETAIL_LENGTH)
}

/** The reset time includes its time zone, because the phone may be in another. */
function describeReset(error: RequestError): string {
  const reset = v.safeParse(resetSchema, error.data)
  if (!reset.success) return readDetail(error)

  const time = new Date(reset.output.resetsAt).toLocaleString('en-US', {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  })
  return `It resets on ${time}.`
}

/** Any error other than a JSON-RPC one means that the agent's process has exited. */
export function explainFailure(
  error: unknown,
  { label, command, howToSignIn }: Slot,
): FarperchError {
  // The command's arguments stay on the Mac, because those in config.json can hold keys.
  const advice = `Try again. If it keeps happening, run \`${command}\` on your Mac to see why.`

  if (!(error instanceof RequestError)) {
    return new FarperchError('unavailable', `${label} stopped unexpectedly. ${advice}`)
  }
  if (isSignedOut(error)) {
    return new FarperchError(
      'unavailable',
      `${label} needs you to sign in. ${howToSignIn} on your Mac.`,
    )
  }
  if (error.code === QUOTA_EXCEEDED) {
    return new FarperchError(
      'internal',
      `${label} has reached a usage limit. ${describeReset(error)}`,
    )
  }
  if (v.is(openElsewhereSchema, error.data)) {
    return new FarperchError(
      'busy',
      `This chat is still open in ${label} on your Mac. Close it there, then try again.`,
    )
  }

  const detail = readDetail(error)
  return new FarperchError(
    'internal',
    detail ? `${label} failed: ${detail}` : `${label} failed. ${advice}`,
  )
}
