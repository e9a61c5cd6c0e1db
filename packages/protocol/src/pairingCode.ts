import * as v from 'valibot'

import { FarperchError } from './errors'
import { base64KeySchema, portSchema, requiredTextSchema } from './schemas/common'
import { describeOtherVersion, PROTOCOL_VERSION } from './version'

export const DEFAULT_PORT = 7420
export const PAIRING_CODE_LIFE_MS = 120_000

const pairingCodeSchema = v.object({
  v: v.literal(PROTOCOL_VERSION),
  bridgeId: requiredTextSchema,
  name: requiredTextSchema,
  host: requiredTextSchema,
  port: portSchema,
  pairingSecret: base64KeySchema,
  expires: v.number(),
})

export type PairingCode = v.InferOutput<typeof pairingCodeSchema>

/** Tells a pairing code of any version from an unrelated QR code. */
const anyVersionSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ v: v.unknown(), bridgeId: v.string() }),
)

const LINE_BREAK_WITH_INDENT = /[\r\n]+[ \t]*/g
const NAME_OR_WHITESPACE = /("name"\s*:\s*"(?:[^"\\]|\\.)*")|\s+/g
const MAX_PAIRING_STRING_LENGTH = 4096

/** A terminal wraps and pads long lines. Only the Mac's name may hold spaces of its own. */
function undoTerminalWrapping(text: string): string {
  return text.replace(LINE_BREAK_WITH_INDENT, '').replace(NAME_OR_WHITESPACE, '$1')
}

export function expiredCodeError(cause?: FarperchError): FarperchError {
  return new FarperchError('unauthorized', 'This code has expired; refresh it on the Mac.', {
    cause,
  })
}

function foreignCodeError(): FarperchError {
  return new FarperchError(
    'bad_request',
    'This isn’t a Farperch pairing code. Use the one that the bridge shows on your Mac.',
  )
}

export function parsePairingCode(text: string, now: number): PairingCode {
  if (text.length > MAX_PAIRING_STRING_LENGTH) throw foreignCodeError()

  const anyVersion = v.safeParse(anyVersionSchema, undoTerminalWrapping(text))
  if (!anyVersion.success) throw foreignCodeError()

  const version = anyVersion.output.v
  if (version !== PROTOCOL_VERSION) {
    throw expiredCodeError(
      new FarperchError('other_version', describeOtherVersion(Number(version))),
    )
  }

  const code = v.safeParse(pairingCodeSchema, anyVersion.output)
  if (!code.success) throw foreignCodeError()
  if (now > code.output.expires) throw expiredCodeError()

  return code.output
}
