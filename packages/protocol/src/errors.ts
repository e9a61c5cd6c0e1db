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

/** Failures of the connection itself, which never travel in an answer. */
type ConnectionErrorCode = 'offline' | 'bad_frame' | 'unauthorized' | 'other_mac' | 'other_version'

export type ErrorCode = WireErrorCode | ConnectionErrorCode

/** An expected failure. Its message is a sentence fit to show the user. */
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

/** Anything but a FarperchError is a bug: it is logged, and the user gets one general sentence. */
export function toFarperchError(error: unknown): FarperchError {
  if (error instanceof FarperchError) return error

  console.error(error)
  return new FarperchError('internal', 'Something went wrong. Try again.')
}
