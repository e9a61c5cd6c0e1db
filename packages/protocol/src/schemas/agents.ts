import * as v from 'valibot'

import { chunkSchema } from './chunks'
import {
  base64Schema,
  countSchema,
  emptySchema,
  idSchema,
  pathSchema,
  requiredTextSchema,
} from './common'

export const AGENT_IDS = ['terminalAgent', 'aiEditor', 'editorAssistant', 'cliAgent'] as const
export type AgentId = (typeof AGENT_IDS)[number]

/** What each slot holds, unless the bridge's `config.json` puts another agent there. */
export const DEFAULT_AGENT_LABELS: Record<AgentId, string> = {
  terminalAgent: 'Claude Code',
  aiEditor: 'Cursor',
  editorAssistant: 'Copilot',
  cliAgent: 'Codex',
}

export const MAX_PROMPT_LENGTH = 20_000
export const MAX_PROMPT_IMAGES = 4
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024

export const agentIdSchema = v.picklist(AGENT_IDS)

const agentSchema = v.object({
  id: agentIdSchema,
  label: v.string(),
  available: v.boolean(),
  /** Why it is unavailable and what to do, with any command in backticks. */
  reason: v.optional(v.string()),
})

const choiceSchema = v.object({
  id: v.string(),
  label: v.string(),
  description: v.optional(v.string()),
})

const choiceListSchema = v.object({ currentId: v.string(), choices: v.array(choiceSchema) })

const slashCommandSchema = v.object({
  name: v.string(),
  description: v.string(),
  hint: v.optional(v.string()),
})

/** What an agent offers in one open chat. */
const offerSchema = v.object({
  acceptsImages: v.boolean(),
  commands: v.array(slashCommandSchema),
  models: v.optional(choiceListSchema),
  modes: v.optional(choiceListSchema),
})

/** A chat that the agent itself keeps on the Mac. */
const deskChatSchema = v.object({
  remoteSessionId: v.string(),
  title: v.optional(v.string()),
  projectPath: v.string(),
  updatedAt: v.optional(v.number()),
})

const chat = {
  agentId: agentIdSchema,
  sessionId: idSchema,
  projectPath: v.optional(pathSchema),
  remoteSessionId: v.optional(requiredTextSchema),
  modelId: v.optional(v.string()),
  /** Without one, the chat is in the agent's mode that asks first. */
  modeId: v.optional(v.string()),
}

const request = { turnId: idSchema, requestId: v.string() }

/** `remoteSessionId` is absent when the turn ended before the agent had opened a chat. */
const turnTakenSchema = v.object({ remoteSessionId: v.optional(v.string()) })

export const agentCalls = {
  'agent.list': { params: emptySchema, result: v.array(agentSchema) },
  // Opens the chat ahead of its prompt.
  'agent.open': { params: v.object(chat), result: offerSchema },
  // Opens the chat, and sets its model and mode even if the agent has since changed them itself.
  'agent.configure': { params: v.object(chat), result: offerSchema },
  // One piece of a JPEG.
  'agent.upload': {
    params: v.object({
      sessionId: idSchema,
      imageId: idSchema,
      offset: countSchema,
      data: base64Schema,
    }),
    result: emptySchema,
  },
  'agent.send': {
    params: v.object({
      ...chat,
      turnId: idSchema,
      text: v.pipe(v.string(), v.maxLength(MAX_PROMPT_LENGTH)),
      imageIds: v.optional(v.pipe(v.array(idSchema), v.maxLength(MAX_PROMPT_IMAGES))),
      filePaths: v.optional(v.array(pathSchema)),
    }),
    result: turnTakenSchema,
  },
  'agent.follow': {
    params: v.object({ turnId: idSchema, afterSeq: countSchema }),
    result: turnTakenSchema,
  },
  'agent.answer': { params: v.object({ ...request, optionId: v.string() }), result: emptySchema },
  // Answers a question. No options and no note skips it.
  'agent.choose': {
    params: v.object({ ...request, optionIds: v.array(v.string()), note: v.optional(v.string()) }),
    result: emptySchema,
  },
  'agent.stop': { params: v.object({ turnId: idSchema }), result: emptySchema },
  'agent.forget': { params: v.object({ sessionId: idSchema }), result: emptySchema },
  'agent.deskChats': {
    params: v.object({ agentId: agentIdSchema }),
    result: v.array(deskChatSchema),
  },
  // Saves a desk chat's history as ended turns, oldest first, for the phone to follow.
  // Ask on from `offset` until `total` turns have come.
  'agent.import': {
    params: v.object({
      ...chat,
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
    params: v.object({ ...chat, remoteSessionId: requiredTextSchema }),
    result: v.object({ resumeCommand: v.optional(v.string()) }),
  },
}

export const agentEvents = {
  'agent.chunk': chunkSchema,
  // Goes to the connections that opened the chat, when its commands, model or mode change.
  'agent.offer': v.object({ sessionId: idSchema, offer: offerSchema }),
}

export type Agent = v.InferOutput<typeof agentSchema>
export type Choice = v.InferOutput<typeof choiceSchema>
export type ChoiceList = v.InferOutput<typeof choiceListSchema>
export type SlashCommand = v.InferOutput<typeof slashCommandSchema>
export type Offer = v.InferOutput<typeof offerSchema>
export type DeskChat = v.InferOutput<typeof deskChatSchema>
