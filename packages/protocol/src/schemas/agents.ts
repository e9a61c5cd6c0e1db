import * as v from 'valibot'

import {
  base64Schema,
  countSchema,
  emptySchema,
  idSchema,
  pathSchema,
  requiredTextSchema,
} from './common'
import { fileImageSchema } from './files'

export const AGENT_IDS = ['terminalAgent', 'aiEditor', 'editorAssistant', 'cliAgent'] as const
export type AgentId = (typeof AGENT_IDS)[number]

/** The agent in each slot, unless the bridge's `config.json` names another. */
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

/** A chat setting other than the model and the mode. Effort has the id `effort`. */
const chatOptionSchema = v.object({ ...choiceSchema.entries, ...choiceListSchema.entries })

const slashCommandSchema = v.object({
  name: v.string(),
  description: v.string(),
  hint: v.optional(v.string()),
})

/** What an agent can do in one open chat. */
const chatCapabilitiesSchema = v.object({
  acceptsImages: v.boolean(),
  commands: v.array(slashCommandSchema),
  models: v.optional(choiceListSchema),
  modes: v.optional(choiceListSchema),
  options: v.optional(v.array(chatOptionSchema)),
  /** The mode that allows edits. Set only while an agent with no ask-first mode is read-only. */
  editMode: v.optional(choiceSchema),
})

/** The params that identify a chat and say how to open it. */
export const chatEntries = {
  agentId: agentIdSchema,
  sessionId: idSchema,
  projectPath: v.optional(pathSchema),
  remoteSessionId: v.optional(requiredTextSchema),
  modelId: v.optional(v.string()),
  /** Defaults to the agent's ask-first mode, or else its read-only one. */
  modeId: v.optional(v.string()),
  /** Choice ids by option id. */
  options: v.optional(v.record(v.string(), v.string())),
}

export const agentCalls = {
  'agent.list': { params: emptySchema, result: v.array(agentSchema) },
  // Opens the chat ahead of its prompt.
  'agent.open': { params: v.object(chatEntries), result: chatCapabilitiesSchema },
  // Opens the chat, and sets its options even if the agent has since changed them itself.
  'agent.configure': { params: v.object(chatEntries), result: chatCapabilitiesSchema },
  // Returns the scaled copy of a reply's image, made from `path` if there is none yet.
  'agent.image': {
    params: v.object({ sessionId: idSchema, imageId: v.string(), path: v.optional(pathSchema) }),
    result: fileImageSchema,
  },
  // Uploads one piece of a JPEG.
  'agent.upload': {
    params: v.object({
      sessionId: idSchema,
      imageId: idSchema,
      offset: countSchema,
      data: base64Schema,
    }),
    result: emptySchema,
  },
}

export const agentEvents = {
  // Sent to the connections that opened the chat, when its commands or options change.
  'agent.offer': v.object({ sessionId: idSchema, offer: chatCapabilitiesSchema }),
}

export type Agent = v.InferOutput<typeof agentSchema>
export type Choice = v.InferOutput<typeof choiceSchema>
export type ChatOption = v.InferOutput<typeof chatOptionSchema>
export type SlashCommand = v.InferOutput<typeof slashCommandSchema>
export type ChatCapabilities = v.InferOutput<typeof chatCapabilitiesSchema>
