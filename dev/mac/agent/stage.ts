import { setTimeout as sleep } from 'node:timers/promises'

import type { AgentContext, ContentBlock, SessionUpdate } from '@agentclientprotocol/sdk'

import { agentSays } from './memory'

const WORD_DELAY_MS = 18
const WORDS = /\s*\S+\s*/g
const SENTENCE_END = /[.?!\n]\s*$/

/** A scene's context: the prompt, the project, and the connection to the bridge. */
export interface Stage {
  client: AgentContext
  sessionId: string
  cwd: string
  prompt: ContentBlock[]
  text: string
  asksFirst: boolean
  /** Switches to the ask-first mode. Undefined for an agent that has none. */
  startAsking?: () => Promise<void>
  /** Aborts when the user taps Stop. */
  signal: AbortSignal
  /** Aborts when a message joins the turn. The scene then stops at the end of its sentence. */
  steerSignal?: AbortSignal
  send: (update: SessionUpdate) => Promise<void>
}

export function pause({ signal }: Stage, ms = 350): Promise<void> {
  return sleep(ms, undefined, { signal })
}

export async function say(stage: Stage, ...paragraphs: string[]): Promise<void> {
  for (const [word] of paragraphs.join('\n\n').matchAll(WORDS)) {
    await stage.send(agentSays(word))
    await pause(stage, WORD_DELAY_MS)
    if (SENTENCE_END.test(word)) stage.steerSignal?.throwIfAborted()
  }
}

export async function think(stage: Stage, text: string): Promise<void> {
  await stage.send({ sessionUpdate: 'agent_thought_chunk', content: { type: 'text', text } })
  await pause(stage)
}

export function showPlan(stage: Stage, steps: string[], doneCount: number): Promise<void> {
  const entries = steps.map((content, index) => {
    const unfinished = index === doneCount ? 'in_progress' : 'pending'
    return {
      content,
      priority: 'medium',
      status: index < doneCount ? 'completed' : unfinished,
    } as const
  })
  return stage.send({ sessionUpdate: 'plan', entries })
}
