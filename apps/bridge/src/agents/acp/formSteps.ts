import type { QuestionOption } from '@farperch/protocol'
import * as v from 'valibot'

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

export const formSchema = v.object({
  message: v.string(),
  requestedSchema: v.object({ properties: v.optional(v.record(v.string(), fieldSchema)) }),
})

export type Field = v.InferOutput<typeof fieldSchema> & { name: string }

/** One card on the phone: a field to choose in, a field to type in, or both. */
export interface FormStep {
  text: string
  choiceField?: Field
  noteField?: Field
}

const YES_OR_NO: QuestionOption[] = [
  { id: 'yes', label: 'Yes' },
  { id: 'no', label: 'No' },
]

export function listOptions(field: Field): QuestionOption[] {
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

/** Agents differ in where they put the question, but they all end it with a question mark. */
function findWording({ title, description }: Field, message: string): string {
  const question = [title, description, message].find((text) => text?.trim().endsWith('?'))
  return question ?? [message, title, description].filter(Boolean).join('\n')
}

/** A text field straight after a choice is that choice's "other" answer. */
export function splitIntoSteps({
  message,
  requestedSchema,
}: v.InferOutput<typeof formSchema>): FormStep[] {
  const steps: FormStep[] = []
  for (const [name, property] of Object.entries(requestedSchema.properties ?? {})) {
    const field = { ...property, name }
    const previous = steps.at(-1)
    const text = findWording(field, message)

    if (listOptions(field).length > 0) steps.push({ text, choiceField: field })
    else if (previous && !previous.noteField && field.type === 'string') previous.noteField = field
    else steps.push({ text, noteField: field })
  }
  return steps
}
