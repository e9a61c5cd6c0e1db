import type { CreateElicitationResponse, ElicitationContentValue } from '@agentclientprotocol/sdk'
import type { ApprovalOption, QuestionOption } from '@farperch/protocol'
import * as v from 'valibot'

import type { Answer, Ask } from '../requests'

const titledChoiceSchema = v.object({
  const: v.string(),
  title: v.string(),
  description: v.nullish(v.string()),
})

const choicesSchema = v.object({
  enum: v.nullish(v.array(v.string())),
  oneOf: v.nullish(v.array(titledChoiceSchema)),
  anyOf: v.nullish(v.array(titledChoiceSchema)),
})

const fieldSchema = v.object({
  ...choicesSchema.entries,
  type: v.string(),
  title: v.nullish(v.string()),
  description: v.nullish(v.string()),
  items: v.nullish(choicesSchema),
})

const formSchema = v.object({
  message: v.string(),
  requestedSchema: v.object({ properties: v.optional(v.record(v.string(), fieldSchema)) }),
})

type Field = v.InferOutput<typeof fieldSchema> & { name: string }

/** One card on the phone: a field to choose in, a field to type in, or both. */
interface FormStep {
  text: string
  choiceField?: Field
  noteField?: Field
}

const YES_OR_NO: QuestionOption[] = [
  { id: 'yes', label: 'Yes' },
  { id: 'no', label: 'No' },
]

const CONFIRM_OPTIONS: ApprovalOption[] = [
  { id: 'accept', label: 'Accept', kind: 'allow_once' },
  { id: 'decline', label: 'Decline', kind: 'reject_once' },
]

function listOptions(field: Field): QuestionOption[] {
  if (field.type === 'boolean') return YES_OR_NO

  const choices = field.items ?? field
  const titled = choices.oneOf ?? choices.anyOf
  if (!titled) return (choices.enum ?? []).map((id) => ({ id, label: id }))

  return titled.map((each) => ({
    id: each.const,
    label: each.title,
    description: each.description ?? undefined,
  }))
}

/** Agents put the question in different fields, but all end it with a question mark. */
function findQuestionText({ title, description }: Field, message: string): string {
  const question = [title, description, message].find((text) => text?.trim().endsWith('?'))
  return question ?? [message, title, description].filter(Boolean).join('\n')
}

/** A text field straight after a choice is that choice's "other" answer. */
function splitIntoSteps({
  message,
  requestedSchema,
}: v.InferOutput<typeof formSchema>): FormStep[] {
  const steps: FormStep[] = []
  for (const [name, property] of Object.entries(requestedSchema.properties ?? {})) {
    const field = { ...property, name }
    const previous = steps.at(-1)
    const text = findQuestionText(field, message)

    if (listOptions(field).length > 0) steps.push({ text, choiceField: field })
    else if (previous && !previous.noteField && field.type === 'string') previous.noteField = field
    else steps.push({ text, noteField: field })
  }
  return steps
}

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

/** Returns a hint to show under the question if the typed note is invalid for its field. */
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

/** Asks the user an ACP form's questions, one at a time. */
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
