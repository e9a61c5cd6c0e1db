import * as v from 'valibot'

import { countCharacters, countOf } from '../text'
import { chatEntries, MAX_PROMPT_IMAGES, MAX_PROMPT_LENGTH } from './agents'
import { chunkSchema } from './chunks'
import { countSchema, emptySchema, idSchema, pathSchema } from './common'

export const MAX_QUEUED_MESSAGES = 10

const promptTextSchema = v.pipe(
  v.string(),
  v.check(
    (text) => text.length <= MAX_PROMPT_LENGTH || countCharacters(text) <= MAX_PROMPT_LENGTH,
    `A prompt has at most ${countOf(MAX_PROMPT_LENGTH, 'character')}`,
  ),
)
const request = { turnId: idSchema, requestId: v.string() }
const messageIds = { sessionId: idSchema, turnId: idSchema }

const promptEntries = {
  turnId: idSchema,
  text: promptTextSchema,
  imageIds: v.optional(v.pipe(v.array(idSchema), v.maxLength(MAX_PROMPT_IMAGES))),
  filePaths: v.optional(v.array(pathSchema)),
}

/** A prompt in a session's queue. Its `turnId` is the id of the turn that it will start. */
export const queuedMessageSchema = v.object({
  ...promptEntries,
  /** A message either `started` its own turn or `joined` the running one. */
  status: v.picklist(['waiting', 'started', 'joined']),
  startedAt: v.optional(countSchema),
  /** Why a waiting message will not start until the user sends it. */
  pauseReason: v.optional(v.string()),
})

/** Absent when the turn ended before the agent had opened a chat. */
const remoteSessionId = v.optional(v.string())

/** `isTooLate` when the agent already has the message. */
const queueChangeSchema = v.object({ isTooLate: v.boolean() })

export const turnCalls = {
  'agent.send': {
    params: v.object({
      ...chatEntries,
      ...promptEntries,
      whenBusy: v.optional(v.literal('queue')),
    }),
    result: v.object({ remoteSessionId, isQueued: v.optional(v.boolean()) }),
  },
  'agent.follow': {
    params: v.object({ turnId: idSchema, afterSeq: countSchema }),
    result: v.object({ remoteSessionId }),
  },
  // Lists this phone's turns that can still get chunks, including ended ones.
  'agent.openTurns': { params: emptySchema, result: v.object({ turnIds: v.array(idSchema) }) },
  // Says that the user has seen the turn up to `seq`, so `alertCommand` need not run.
  'agent.acknowledge': {
    params: v.object({ turnId: idSchema, seq: countSchema }),
    result: emptySchema,
  },
  // A `reason` is sent to the agent after the answer, ahead of the queue.
  'agent.answer': {
    params: v.object({ ...request, optionId: v.string(), reason: v.optional(promptTextSchema) }),
    result: emptySchema,
  },
  // Answers a question. No options and no note skips it.
  'agent.choose': {
    params: v.object({ ...request, optionIds: v.array(v.string()), note: v.optional(v.string()) }),
    result: emptySchema,
  },
  'agent.stop': { params: v.object({ turnId: idSchema }), result: emptySchema },
  'agent.forget': { params: v.object({ sessionId: idSchema }), result: emptySchema },

  // Sends `queue.changed` for these sessions and every other with a queue, and then on each change.
  'queue.watch': { params: v.object({ sessionIds: v.array(idSchema) }), result: emptySchema },
  'queue.edit': {
    params: v.object({ ...messageIds, ...promptEntries }),
    result: queueChangeSchema,
  },
  'queue.remove': { params: v.object(messageIds), result: queueChangeSchema },
  // Steers the running turn with the message, or stops that turn and starts the message.
  'queue.sendNow': { params: v.object({ ...chatEntries, turnId: idSchema }), result: emptySchema },
  // Removes a started or joined message from the list, once the phone has stored its outcome.
  'queue.acknowledge': { params: v.object(messageIds), result: emptySchema },
}

export const turnEvents = {
  'agent.chunk': chunkSchema,
  'queue.changed': v.object({ sessionId: idSchema, messages: v.array(queuedMessageSchema) }),
}

export type QueueEntry = v.InferOutput<typeof queuedMessageSchema>
export type WirePrompt = Pick<QueueEntry, keyof typeof promptEntries>
