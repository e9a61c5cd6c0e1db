import * as v from 'valibot'

const usageLimitSchema = v.object({
  label: v.string(),
  usedPercent: v.number(),
  /** Milliseconds since 1970. */
  resetsAt: v.optional(v.number()),
})

/** Agents report each usage field at a different time, so one that is absent keeps its last value. */
export const usageSchema = v.object({
  /** In tokens. */
  context: v.optional(v.object({ used: v.number(), size: v.number() })),
  /** The chat's running total. */
  cost: v.optional(v.object({ amount: v.number(), currency: v.string() })),
  /** The limits of the user's plan, which all chats with the agent share. */
  limits: v.optional(v.array(usageLimitSchema)),
})

export type Usage = v.InferOutput<typeof usageSchema>
export type UsageLimit = v.InferOutput<typeof usageLimitSchema>
