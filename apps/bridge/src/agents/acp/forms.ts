import type { CreateElicitationResponse, ElicitationContentValue } from '@agentclientprotocol/sdk'
import type { ApprovalOption } from '@farperch/protocol'
import * as v from 'valibot'

import type { Answer, Ask } from '../requests'
import { type Field, formSchema, type FormStep, listOptions, splitIntoSteps } from './formSteps'

const CONFIRM_OPTIONS: ApprovalOption[] = [
  { id: 'accept', label: 'Accept', kind: 'allow_once' },
  { id: 'decline', label: 'Decline', kind: 'reject_once' },
]

function toValue({ type }: Field, given: string[]): ElicitationContentValue {
  const [first = ''] = given
  if (type === 'array') return given
  if (type === 'boolean') return first === 'yes'

  return type === 'string' ? first : Number(first)
}

function toContent({ choiceField, noteField }: FormStep, { optionIds, note }: Answer) {
  const content: Record<string, ElicitationContentValue> = {}
  if (choiceField && optionIds.length > 0) {
    content[choiceField.name] = toValue(choiceField, optionIds)
  }
  if (noteField && note) content[noteField.name] = toValue(noteField, [note])
  return content
}

/** What to add to the question, if its field cannot hold the note. */
function findHint({ noteField }: FormStep, { note }: Answer): string | undefined {
  if (!note) return undefined
  if (noteField?.type === 'integer' && !Number.isInteger(Number(note))) {
    return 'Type a whole number, such as 3.'
  }
  if (noteField?.type === 'number' && !Number.isFinite(Number(note))) {
    return 'Type a number, such as 2.5.'
  }
  return undefined
}

async function askUntilValid(
  step: FormStep,
  ask: Ask,
  signal: AbortSignal,
  text = step.text,
): Promise<Answer | undefined> {
  const question = {
    text,
    options: step.choiceField ? listOptions(step.choiceField) : [],
    allowsSeveral: step.choiceField?.type === 'array',
    allowsNote: step.noteField !== undefined,
  }
  const answer = await ask({ kind: 'question', ...question }, signal)

  const hint = answer && findHint(step, answer)
  return hint ? askUntilValid(step, ask, signal, `${step.text}\n${hint}`) : answer
}

/** A form with no fields asks only for a yes or a no. */
async function confirm(
  message: string,
  ask: Ask,
  signal: AbortSignal,
): Promise<CreateElicitationResponse> {
  const answer = await ask(
    { kind: 'approval', title: 'Confirm a request', detail: message, options: CONFIRM_OPTIONS },
    signal,
  )
  if (!answer) return { action: 'cancel' }

  return answer.optionIds.includes('accept')
    ? { action: 'accept', content: {} }
    : { action: 'decline' }
}

/** Puts an ACP form to the user, one question at a time. */
export async function fillForm(
  form: unknown,
  ask: Ask,
  signal: AbortSignal,
): Promise<CreateElicitationResponse> {
  if (!v.is(formSchema, form)) return { action: 'decline' }

  const steps = splitIntoSteps(form)
  if (steps.length === 0) return confirm(form.message, ask, signal)

  const content = {}
  for (const step of steps) {
    const answer = await askUntilValid(step, ask, signal)
    if (!answer) return { action: 'cancel' }

    Object.assign(content, toContent(step, answer))
  }
  return Object.keys(content).length > 0 ? { action: 'accept', content } : { action: 'decline' }
}
