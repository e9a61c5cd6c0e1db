import * as v from 'valibot'

import { countCharacters, countOf } from '../text'
import { chatEntries, MAX_PROMPT_IMAGES, MAX_PROMPT_LENGTH } from './agents'
import { chunkSchema } from './chunks'
import { countSchema, emptySchema, idSchema, pathSchema } from './common'

const promptTextSchema = v.pipe(
  v.string(),
  v.check(
    (text) => text.length <= MAX_PROMPT_LENGTH || countCharacters(text) <= MAX_PROMPT_LENGTH,
    `A prompt has at most ${countOf(MAX_PROMPT_LENGTH, 'character')}`,
  ),
)
const request = { turnId: idSchema, requestId: v.string() }

/** `remoteSessionId` is absent when the turn ended before the agent had opened a chat. */
const turnAcceptedSchema = v.object({ remoteSessionId: v.optional(v.string()) })

export const turnCalls = {
  'agent.send': {
    params: v.object({
      ...chatEntries,
      turnId: idSchema,
      text: promptTextSchema,
      imageIds: v.optional(v.pipe(v.array(idSchema), v.maxLength(MAX_PROMPT_IMAGES))),
      filePaths: v.optional(v.array(pathSchema)),
    }),
    result: turnAcceptedSchema,
  },
  'agent.follow': {
    params: v.object({ turnId: idSchema, afterSeq: countSchema }),
    result: turnAcceptedSchema,
  },
  // A `reason` follows the answer to the agent, as a message that is sent now.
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
}

export const turnEvents = {
  'agent.chunk': chunkSchema,
}
