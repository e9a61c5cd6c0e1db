import type { SessionUpdate } from '@agentclientprotocol/sdk'

/** Copilot's own messages arrive in one chunk, unlike a model's text, which is streamed. */
const OWN_MESSAGE = /^(Info|Warning|Error): (\S+\s[\s\S]+)$/

const REPLY_UPDATES = ['agent_message_chunk', 'agent_thought_chunk', 'tool_call']

function readOwnMessage(update: SessionUpdate) {
  if (update.sessionUpdate !== 'agent_message_chunk' || update.content.type !== 'text') {
    return undefined
  }

  const [, label, title] = OWN_MESSAGE.exec(update.content.text) ?? []
  return label && title ? { severity: label.toLowerCase(), title } : undefined
}

/** Copilot sends its notices and errors as reply text, and then reports a successful turn. */
export function createCopilotMessages() {
  let held: { update: SessionUpdate; error: string } | undefined

  /** Holds an error back: if the reply continues after it, it was ordinary text. */
  function rewrite(update: SessionUpdate): SessionUpdate[] {
    if (!REPLY_UPDATES.includes(update.sessionUpdate)) return [update]

    const message = readOwnMessage(update)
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
