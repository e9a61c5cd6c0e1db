import * as v from 'valibot'

import { agentIdSchema, chatEntries } from './agents'
import { countSchema, idSchema, requiredTextSchema } from './common'

/** A chat that the agent itself keeps on the Mac. */
const deskChatSchema = v.object({
  remoteSessionId: v.string(),
  title: v.optional(v.string()),
  projectPath: v.string(),
  updatedAt: v.optional(v.number()),
})

export const REPLY_EXCERPT_LENGTH = 120

/** How much of a reply exists. Text is measured without whitespace, which a replay may change. */
const replyExtentSchema = v.object({ length: countSchema, end: v.string(), stepCount: countSchema })

const turnOutlineSchema = v.object({
  turnId: idSchema,
  prompt: v.string(),
  /** How much of `prompt` was typed. Attachments and notes follow that. */
  typedLength: countSchema,
  reply: v.object({ ...replyExtentSchema.entries, start: v.string() }),
})

const historyPageSchema = v.object({
  ...chatEntries,
  remoteSessionId: requiredTextSchema,
  offset: v.optional(countSchema),
})

export const deskChatCalls = {
  'agent.deskChats': {
    params: v.object({ agentId: agentIdSchema }),
    result: v.array(deskChatSchema),
  },
  // Saves a desk chat's history as finished turns, oldest first, for the phone to follow. Page with
  // `offset` until `total` turns have arrived.
  'agent.import': {
    params: historyPageSchema,
    result: v.object({
      total: countSchema,
      turns: v.array(v.object({ turnId: idSchema, prompt: v.string() })),
    }),
  },
  // Outlines the chat's history, paged like `agent.import`, and saves nothing.
  'agent.history': {
    params: historyPageSchema,
    result: v.object({ total: countSchema, turns: v.array(turnOutlineSchema) }),
  },
  // Saves turns of that history, each from where `known` ends. Returns those with new content.
  'agent.saveHistory': {
    params: v.object({
      sessionId: idSchema,
      turns: v.array(v.object({ turnId: idSchema, known: v.optional(replyExtentSchema) })),
    }),
    result: v.object({ turnIds: v.array(idSchema) }),
  },
  // Closes the chat on the bridge, so that a terminal can take it over.
  'agent.release': {
    params: v.object({ ...chatEntries, remoteSessionId: requiredTextSchema }),
    result: v.object({ resumeCommand: v.optional(v.string()) }),
  },
}

export type DeskChat = v.InferOutput<typeof deskChatSchema>
export type ReplyExtent = v.InferOutput<typeof replyExtentSchema>
export type TurnOutline = v.InferOutput<typeof turnOutlineSchema>

export const withoutWhitespace = (text: string) => text.replace(/\s+/g, '')

export function measureReply(words: string, stepCount: number): ReplyExtent {
  return { length: words.length, end: words.slice(-REPLY_EXCERPT_LENGTH), stepCount }
}
