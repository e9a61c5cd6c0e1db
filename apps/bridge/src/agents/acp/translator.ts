import type { PlanEntry, SessionUpdate } from '@agentclientprotocol/sdk'
import type { ChunkBody, PlanStep } from '@farperch/protocol'

import { createProse } from './prose'
import { createToolCalls } from './toolCalls'
import { translateUsage } from './usage'

const STEP_STATUSES = { pending: 'pending', in_progress: 'running', completed: 'done' } as const

const toPlanStep = ({ content, status }: PlanEntry): PlanStep => ({
  text: content,
  status: STEP_STATUSES[status],
})

/** Turns one chat's ACP updates into our chunks. */
export function createTranslator() {
  const text = createProse('text')
  const thought = createProse('thought')
  const toolCalls = createToolCalls()

  function interruptProse(): void {
    text.interrupt()
    thought.interrupt()
  }

  function translate(update: SessionUpdate): ChunkBody[] {
    switch (update.sessionUpdate) {
      case 'agent_message_chunk':
        return text.apply(update)
      case 'agent_thought_chunk':
        return thought.apply(update)
      case 'tool_call':
        interruptProse()
        return toolCalls.apply(update)
      case 'tool_call_update':
        return toolCalls.apply(update)
      case 'plan':
        return [{ kind: 'plan', steps: update.entries.map(toPlanStep) }]
      case 'session_info_update':
        return update.title ? [{ kind: 'title', title: update.title }] : []
      case 'usage_update':
        return [translateUsage(update)]
      default:
        return []
    }
  }

  function finishTurn(): ChunkBody[] {
    interruptProse()
    return toolCalls.finishTurn()
  }

  return { translate, describeApproval: toolCalls.describeApproval, finishTurn }
}
