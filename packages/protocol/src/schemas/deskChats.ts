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

export const deskChatCalls = {
  'agent.deskChats': {
    params: v.object({ agentId: agentIdSchema }),
    result: v.array(deskChatSchema),
  },
  // Saves a desk chat's history as ended turns, oldest first, for the phone to follow.
  // Ask on from `offset` until `total` turns have come.
  'agent.import': {
    params: v.object({
      ...chatEntries,
      remoteSessionId: requiredTextSchema,
      offset: v.optional(countSchema),
    }),
    result: v.object({
      total: countSchema,
      turns: v.array(v.object({ turnId: idSchema, prompt: v.string() })),
    }),
  },
  // Closes the chat on the bridge, so that a terminal can take it over.
  'agent.release': {
    params: v.object({ ...chatEntries, remoteSessionId: requiredTextSchema }),
    result: v.object({ resumeCommand: v.optional(v.string()) }),
  },
}

export type DeskChat = v.InferOutput<typeof deskChatSchema>
