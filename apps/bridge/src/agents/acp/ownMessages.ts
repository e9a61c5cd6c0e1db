import type { SessionUpdate } from '@agentclientprotocol/sdk'
import type { AgentId } from '@farperch/protocol'
import * as v from 'valibot'

const COPILOT_MESSAGE = /^(Info|Warning|Error): (\S+\s[\s\S]+)$/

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

function readCopilotMessage(text: string): OwnMessage | undefined {
  const [, label, title] = COPILOT_MESSAGE.exec(text) ?? []
  return label && title ? { severity: label.toLowerCase(), title } : undefined
}

/** Codex passes on the JSON body of a rejected API request. */
function readCodexMessage(text: string): OwnMessage | undefined {
  const body = v.safeParse(apiErrorSchema, text)
  return body.success ? { severity: 'error', title: body.output.error.message } : undefined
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
export function createOwnMessages(agentId: AgentId) {
  let held: { update: SessionUpdate; error: string } | undefined

  /** Holds an error back: if the reply continues after it, it was ordinary text. */
  function rewrite(update: SessionUpdate): SessionUpdate[] {
    if (!REPLY_UPDATES.includes(update.sessionUpdate)) return [update]

    const message = readOwnMessage(agentId, update)
    const released = held ? [held.update] : []
    held = message?.severity === 'error' ? { update, error: message.title } : undefined
    if (held) return released

    return [...released, message ? { sessionUpdate: 'notice', ...message } : update]
  }

  function takeError(): string | undefined {
    const error = held?.error
    held = undefined
    return error
  }

  return { rewrite, takeError }
}
