import type { SessionUpdate } from '@agentclientprotocol/sdk'
import { type AgentId, FarperchError } from '@farperch/protocol'
import * as v from 'valibot'

const COPILOT_MESSAGE = /^(Info|Warning|Error): (\S+\s[\s\S]+)$/

/** Several words, and then a blank line. */
const CODEX_MESSAGE = /^\S+ [\s\S]+\n\n$/
const CODEX_FAILURE = 'Codex turn failed.'

const REPLY_UPDATES = ['agent_message_chunk', 'agent_thought_chunk', 'tool_call']

const apiErrorSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ error: v.object({ message: v.pipe(v.string(), v.nonEmpty()) }) }),
)

interface OwnMessage {
  severity: string
  title: string
}

const isNotice = ({ severity }: OwnMessage) => severity === 'info' || severity === 'warning'

function readCopilotMessage(text: string): OwnMessage | undefined {
  const [, label, title] = COPILOT_MESSAGE.exec(text) ?? []
  return label && title ? { severity: label.toLowerCase(), title } : undefined
}

/** JSON is the body of a rejected API request. Other text may be a slash command's output. */
function readCodexMessage(text: string): OwnMessage | undefined {
  const body = v.safeParse(apiErrorSchema, text)
  if (body.success) return { severity: 'error', title: body.output.error.message }

  return CODEX_MESSAGE.test(text) ? { severity: 'unknown', title: text.trim() } : undefined
}

/** An agent's own message arrives in one chunk, unlike a model's text, which is streamed. */
function readOwnMessage(agentId: AgentId, update: SessionUpdate): OwnMessage | undefined {
  if (update.sessionUpdate !== 'agent_message_chunk' || update.content.type !== 'text') {
    return undefined
  }

  if (agentId === 'editorAssistant') return readCopilotMessage(update.content.text)
  // Codex gives an id only to its model's text.
  if (agentId === 'cliAgent' && !update.messageId) return readCodexMessage(update.content.text)

  return undefined
}

/** Copilot and Codex send some notices and errors as reply text. This tells them from the reply. */
export function createOwnMessages(
  agentId: AgentId,
  label: string,
  show: (update: SessionUpdate) => void,
) {
  let isInTurn = false
  let held: { update: SessionUpdate; message: OwnMessage } | undefined

  function showHeld(): void {
    if (held) show(held.update)
    held = undefined
  }

  /** Holds a possible error back: if the reply continues after it, it was ordinary text. */
  function handleUpdate(update: SessionUpdate): void {
    if (REPLY_UPDATES.includes(update.sessionUpdate)) showHeld()

    const message = readOwnMessage(agentId, update)
    if (message && isNotice(message)) show({ sessionUpdate: 'notice', ...message })
    else if (message && isInTurn) held = { update, message }
    else show(update)
  }

  function failWithHeld(): void {
    if (!held) return

    const { title } = held.message
    held = undefined
    throw new FarperchError('internal', `${label} failed: ${title}`)
  }

  /** Copilot reports success after its error, and Codex a failure with no cause. */
  async function awaitAnswer<Answer>(answer: Promise<Answer>): Promise<Answer> {
    isInTurn = true
    try {
      return await answer.finally(() => {
        if (held?.message.severity === 'error') failWithHeld()
      })
    } catch (error) {
      if (String(error).endsWith(CODEX_FAILURE)) failWithHeld()
      throw error
    } finally {
      isInTurn = false
      showHeld()
    }
  }

  return { handleUpdate, awaitAnswer }
}
