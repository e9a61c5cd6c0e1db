import * as v from 'valibot'

import { base64KeySchema, base64Schema } from './common'

/** The fields that every version's challenge has, so that a phone can say which side to update. */
export const anyChallengeSchema = v.object({
  type: v.literal('challenge'),
  v: v.number(),
  bridgeId: v.string(),
})

export const challengeSchema = v.object({ ...anyChallengeSchema.entries, nonce: base64KeySchema })

export const proofSchema = v.object({
  type: v.literal('proof'),
  hmac: base64Schema,
  noise: base64Schema,
})

export const verdictSchema = v.variant('type', [
  v.object({ type: v.literal('accepted'), noise: base64Schema }),
  v.object({ type: v.literal('refused'), code: v.literal('unauthorized') }),
])

/** The payload of Noise message 1. */
export const helloSchema = v.object({
  phoneName: v.string(),
  /** Sent by a phone that pairs again: the nonce, signed with its previous channel key. */
  previousKeyProof: v.optional(base64Schema),
})

/** The payload of Noise message 2. */
export const welcomeSchema = v.object({ name: v.string(), channelKey: v.optional(base64KeySchema) })
