// Cursor's two blocking requests, as documented at cursor.com/docs/cli/acp.
import type { ApprovalOption } from '@farperch/protocol'
import * as v from 'valibot'

import type { Ask } from '../requests'

export const cursorQuestionsSchema = v.object({
  questions: v.array(
    v.object({
      id: v.string(),
      prompt: v.string(),
      options: v.array(v.object({ id: v.string(), label: v.string() })),
      allowMultiple: v.optional(v.boolean(), false),
    }),
  ),
})

export const cursorPlanSchema = v.object({
  name: v.optional(v.string(), 'Follow this plan'),
  plan: v.string(),
})

const PLAN_OPTIONS: ApprovalOption[] = [
  { id: 'accepted', label: 'Accept', kind: 'allow_once' },
  { id: 'rejected', label: 'Reject', kind: 'reject_once' },
]

export async function askCursorQuestions(
  { questions }: v.InferOutput<typeof cursorQuestionsSchema>,
  ask: Ask,
  signal: AbortSignal,
) {
  const answers = []
  for (const { id, prompt, options, allowMultiple } of questions) {
    const question = { text: prompt, options, allowsSeveral: allowMultiple, allowsNote: false }
    const answer = await ask({ kind: 'question', ...question }, signal)

    if (!answer) return { outcome: { outcome: 'cancelled' } }
    if (answer.optionIds.length > 0) {
      answers.push({ questionId: id, selectedOptionIds: answer.optionIds })
    }
  }
  return { outcome: answers.length > 0 ? { outcome: 'answered', answers } : { outcome: 'skipped' } }
}

export async function approveCursorPlan(
  { name, plan }: v.InferOutput<typeof cursorPlanSchema>,
  ask: Ask,
  signal: AbortSignal,
) {
  const answer = await ask(
    { kind: 'approval', title: name, detail: plan, isPlan: true, options: PLAN_OPTIONS },
    signal,
  )
  return { outcome: { outcome: answer?.optionIds[0] ?? 'cancelled' } }
}
