import * as v from 'valibot'

import type { ByteTools } from './byteTools'
import { FarperchError } from './errors'

const jsonTextSchema = v.pipe(v.string(), v.parseJson())

export function encodeJson(tools: ByteTools, value: unknown): Uint8Array {
  return tools.encodeUtf8(JSON.stringify(value))
}

export function decodeJson<Output>(
  tools: ByteTools,
  schema: v.GenericSchema<unknown, Output>,
  bytes: Uint8Array,
): Output {
  const parsed = v.safeParse(v.pipe(jsonTextSchema, schema), tools.decodeUtf8(bytes))
  if (!parsed.success) throw new FarperchError('bad_frame', 'A frame was malformed.')

  return parsed.output
}
