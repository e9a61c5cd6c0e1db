import type { PlanEntry, SessionUpdate } from '@agentclientprotocol/sdk'
import type { ChunkBody, PlanStep } from '@farperch/protocol'

import { createToolImages, findImage, type KeepImage } from './images'
import { createCompactions, translateNotice } from './notices'
import { createTextChunker, readContent } from './textChunker'
import { createToolCalls } from './toolCalls'
import { readParentToolId } from './toolFields'
import { translateUsage } from './usage'

const STEP_STATUSES = { pending: 'pending', in_progress: 'running', completed: 'done' } as const

const toPlanStep = ({ content, status }: PlanEntry): PlanStep => ({
  text: content,
  status: STEP_STATUSES[status],
})

/** Translates one chat's ACP updates into chunks. */
export function createTranslator(keepImage: KeepImage) {
  const text = createTextChunker('text')
  const thought = createTextChunker('thought')
  const toolCalls = createToolCalls()
  const toolImages = createToolImages(keepImage)
  const compactions = createCompactions()

  function interruptText(): void {
    text.interrupt()
    thought.interrupt()
  }

  /** A sub-agent's text becomes its parent call's output. Its thoughts and plan are dropped. */
  function translateSubAgent(update: SessionUpdate, parentToolId: string): ChunkBody[] {
    switch (update.sessionUpdate) {
      case 'agent_message_chunk':
        return toolCalls.appendOutput(parentToolId, readContent(update.content))
      case 'tool_call':
      case 'tool_call_update':
        return toolCalls.apply(update)
      default:
        return []
    }
  }

  function translate(update: SessionUpdate): ChunkBody[] {
    const parentToolId = readParentToolId(update)
    if (parentToolId) return translateSubAgent(update, parentToolId)

    switch (update.sessionUpdate) {
      case 'agent_message_chunk': {
        const image = findImage(update.content)
        return image ? [keepImage(image)] : text.apply(update)
      }
      case 'agent_thought_chunk':
        return thought.apply(update)
      case 'tool_call':
        interruptText()
        return [...toolCalls.apply(update), ...toolImages.apply(update)]
      case 'tool_call_update':
        return [...toolCalls.apply(update), ...toolImages.apply(update)]
      case 'plan':
        return [{ kind: 'plan', steps: update.entries.map(toPlanStep) }]
      case 'session_info_update':
        return update.title ? [{ kind: 'title', title: update.title }] : []
      case 'notice':
        return [translateNotice(update)]
      case 'compaction_update':
        return compactions.apply(update)
      case 'compaction_summary_chunk':
        compactions.addToSummary(update)
        return []
      case 'usage_update':
        return [translateUsage(update)]
      default:
        return []
    }
  }

  function finishTurn(): ChunkBody[] {
    interruptText()
    toolImages.finishTurn()
    return [...toolCalls.finishTurn(), ...compactions.finishTurn()]
  }

  const { mergeRequest, restartClock } = toolCalls
  return { translate, mergeRequest, restartClock, finishTurn }
}
