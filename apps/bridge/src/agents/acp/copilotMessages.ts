import type { SessionUpdate } from '@agentclientprotocol/sdk'

/** Copilot sends one of its own messages in one piece, where a model's words come a few at a time. */
const OWN_MESSAGE = /^(Info|Warning|Error): (\S+\s[\s\S]+)$/

const REPLY_UPDATES = ['agent_message_chunk', 'agent_thought_chunk', 'tool_call']

function readOwnMessage(update: SessionUpdate) {
  if (update.sessionUpdate !== 'agent_message_chunk' || update.content.type !== 'text') {
    return undefined
  }

  const [, label, title] = OWN_MESSAGE.exec(update.content.text) ?? []
  return label && title ? { severity: label.toLowerCase(), title } : undefined
}

/** Copilot puts its notices and errors in the reply, and then ends the turn as if all were well. */
export function createCopilotMessages() {
  let held: { update: SessionUpdate; error: string } | undefined

  /** An error is held back. If the reply goes on, it was only text after all. */
  function rewrite(update: SessionUpdate): SessionUpdate[] {
    if (!REPLY_UPDATES.includes(update.sessionUpdate)) return [update]

    const message = readOwnMessage(update)
    const released = held ? [held.update] : []
    held = message?.severity === 'error' ? { update, error: message.title } : undefined
    if (held) return released

    return [...released, message ? { sessionUpdate: 'notice', ...message } : update]
  }

  /** The error that the turn ended with. */
  function takeError(): string | undefined {
    const error = held?.error
    held = undefined
    return error
  }

  return { rewrite, takeError }
}
