import * as v from 'valibot'

import { WIRE_ERROR_CODES } from '../errors'

/** Any message with an id can be answered, even if only with an error. */
export const answerableSchema = v.object({ id: v.number() })

export const callSchema = v.object({ id: v.number(), call: v.string(), params: v.unknown() })

const errorSchema = v.object({
  code: v.fallback(v.picklist(WIRE_ERROR_CODES), 'internal'),
  message: v.string(),
})

export const bridgeMessageSchema = v.union([
  v.object({ event: v.string(), data: v.unknown() }),
  v.object({ id: v.number(), error: errorSchema }),
  v.object({ id: v.number(), result: v.unknown() }),
])
