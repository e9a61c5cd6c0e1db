export const WIRE_ERROR_CODES = [
  'bad_request',
  'unknown_call',
  'not_found',
  'forbidden',
  'too_large',
  'not_text',
  'busy',
  'conflict',
  'rejected',
  'unavailable',
  'permission_missing',
  'internal',
] as const

type WireErrorCode = (typeof WIRE_ERROR_CODES)[number]

/** Failures of the connection itself, which are never sent as a call's error. */
type ConnectionErrorCode = 'offline' | 'bad_frame' | 'unauthorized' | 'other_mac' | 'other_version'

export type ErrorCode = WireErrorCode | ConnectionErrorCode

/** An expected failure, whose message can be shown to the user. */
export class FarperchError extends Error {
  readonly code: ErrorCode

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.name = 'FarperchError'
    this.code = code
  }
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): error is FarperchError {
  return error instanceof FarperchError && codes.includes(error.code)
}

/** Any other error is a bug: it is logged, and the user gets a generic message. */
export function toFarperchError(error: unknown): FarperchError {
  if (error instanceof FarperchError) return error

  console.error(error)
  return new FarperchError('internal', 'Something went wrong. Try again.')
}
