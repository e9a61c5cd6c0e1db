import { client, type SessionUpdate, type ToolCallUpdate } from '@agentclientprotocol/sdk'
import type { ChunkBody } from '@farperch/protocol'
import * as v from 'valibot'

import type { Ask } from '../requests'
import type { ApprovalSubject } from './approvals'
import {
  approveCursorPlan,
  askCursorQuestions,
  cursorPlanSchema,
  cursorQuestionsSchema,
} from './cursorRequests'
import { fillForm } from './forms'
import { quotaSchema, translateQuota } from './usage'

interface UpdateListener {
  onUpdate: (update: SessionUpdate) => void
}

interface ChatListener extends UpdateListener {
  /** Receives chunks that do not come from `session/update`, such as quota changes. */
  onChunk: (chunk: ChunkBody) => void
  /** A permission request is partial, so this merges it with the tool call of the same id. */
  describeApproval: (toolCall: ToolCallUpdate) => Promise<ApprovalSubject>
  onAllowed: (toolCallId: string) => void
  ask: Ask
}

export type AgentListener = UpdateListener | ChatListener

/** Registers the ACP client's handlers. Without a chat listener, the agent's requests fail. */
export function createClientApp(listener?: AgentListener) {
  const app = client({ name: 'farperch' })
  if (!listener) return app

  app.onNotification('session/update', ({ params }) => listener.onUpdate(params.update))
  if (!('ask' in listener)) return app

  const { onChunk, describeApproval, onAllowed, ask } = listener
  return app

    .onNotification('quota/status_update', v.parser(quotaSchema), ({ params }) =>
      onChunk(translateQuota(params)),
    )
    .onRequest('session/request_permission', async ({ params, signal }) => {
      const options = params.options.map(({ optionId, name, kind }) => ({
        id: optionId,
        label: name,
        kind,
      }))
      const subject = await describeApproval(params.toolCall)
      const answer = await ask({ kind: 'approval', ...subject, options }, signal)

      const option = options.find(({ id }) => id === answer?.optionIds[0])
      if (!option) return { outcome: { outcome: 'cancelled' } }

      if (option.kind.startsWith('allow')) onAllowed(params.toolCall.toolCallId)
      return { outcome: { outcome: 'selected', optionId: option.id } }
    })
    .onRequest('elicitation/create', ({ params, signal }) => fillForm(params, ask, signal))
    .onRequest('cursor/ask_question', v.parser(cursorQuestionsSchema), ({ params, signal }) =>
      askCursorQuestions(params, ask, signal),
    )
    .onRequest('cursor/create_plan', v.parser(cursorPlanSchema), ({ params, signal }) =>
      approveCursorPlan(params, ask, signal),
    )
}
