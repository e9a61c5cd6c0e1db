import * as v from 'valibot'

import { changedFilesEntries } from './changes'
import { countSchema, idSchema, pathSchema } from './common'
import { fileDiffSchema } from './diffs'
import { usageSchema } from './usage'

const toolActionSchema = v.picklist(['read', 'search', 'edit', 'command', 'fetch', 'other'])

/** Narrows the action `edit`. It is a separate field, as older clients reject unknown actions. */
const editKindSchema = v.picklist(['delete', 'move'])

/** Something that an approval allows beyond its command and diffs, such as a network host. */
const grantSchema = v.object({ label: v.string(), value: v.string() })

const approvalOptionSchema = v.object({
  id: v.string(),
  label: v.string(),
  kind: v.picklist(['allow_once', 'allow_always', 'reject_once', 'reject_always']),
})

const questionOptionSchema = v.object({
  id: v.string(),
  label: v.string(),
  description: v.optional(v.string()),
})

const planStepSchema = v.object({
  text: v.string(),
  status: v.picklist(['pending', 'running', 'done']),
})

const fileMentionSchema = v.object({ path: v.string(), line: v.optional(countSchema) })

const position = { sessionId: idSchema, turnId: idSchema, seq: countSchema }

function chunkOf<const Kind extends string, Entries extends v.ObjectEntries>(
  kind: Kind,
  entries: Entries,
) {
  return v.object({ ...position, ...entries, kind: v.literal(kind) })
}

const knownChunkSchemas = [
  chunkOf('text', { text: v.string() }),
  chunkOf('thought', { text: v.string() }),
  // A tool call's full state, except its output. A later chunk with the same id replaces it.
  chunkOf('tool', {
    toolId: v.string(),
    action: toolActionSchema,
    editKind: v.optional(editKindSchema),
    title: v.string(),
    status: v.picklist(['running', 'done', 'failed']),
    files: v.array(fileMentionSchema),
    command: v.optional(v.string()),
    exitCode: v.optional(v.number()),
    diffs: v.optional(v.array(fileDiffSchema)),
    /** For a sub-agent's call: the call that started the sub-agent. */
    parentToolId: v.optional(v.string()),
    /** Set while the call runs, in milliseconds since 1970. */
    startedAt: v.optional(countSchema),
  }),
  // Appended to a tool call's output. `omittedBefore` counts characters cut just before it.
  chunkOf('output', {
    toolId: v.string(),
    text: v.string(),
    omittedBefore: v.optional(countSchema),
    /** If true, this text replaces all earlier output. */
    replaces: v.optional(v.boolean()),
  }),
  // Replaces the turn's plan.
  chunkOf('plan', { steps: v.array(planStepSchema) }),
  chunkOf('approval', {
    requestId: v.string(),
    options: v.array(approvalOptionSchema),
    toolId: v.optional(v.string()),
    action: v.optional(toolActionSchema),
    editKind: v.optional(editKindSchema),
    title: v.optional(v.string()),
    command: v.optional(v.string()),
    diffs: v.optional(v.array(fileDiffSchema)),
    grants: v.optional(v.array(grantSchema)),
    /** The agent's own explanation of the request. */
    reason: v.optional(v.string()),
    /** Markdown: a plan, or any input that is not shown elsewhere. */
    detail: v.optional(v.string()),
    /** The agent has finished planning, and asks to carry out the plan in `detail`. */
    isPlan: v.optional(v.boolean()),
  }),
  chunkOf('question', {
    requestId: v.string(),
    text: v.string(),
    options: v.array(questionOptionSchema),
    allowsSeveral: v.boolean(),
    allowsNote: v.boolean(),
  }),
  // Closes an approval or a question. With no `answer`, it was withdrawn.
  chunkOf('resolved', {
    requestId: v.string(),
    answer: v.optional(v.object({ optionIds: v.array(v.string()), note: v.optional(v.string()) })),
  }),
  // A status message outside the reply. A later one with the same `noticeId` replaces it.
  chunkOf('notice', {
    text: v.string(),
    severity: v.optional(v.picklist(['info', 'warning', 'error'])),
    detail: v.optional(v.string()),
    noticeId: v.optional(v.string()),
  }),
  chunkOf('usage', usageSchema.entries),
  // The phone fetches the image with `agent.image`. `path` is its source file, if any.
  chunkOf('image', { imageId: v.string(), path: v.optional(v.string()) }),
  chunkOf('title', { title: v.string() }),
  // A user message that joined the running turn at this point.
  chunkOf('steer', { messageId: idSchema, text: v.string() }),
  // Work that continues after `end`. It is `continued` when a newer turn takes it over.
  chunkOf('lateWork', {
    status: v.picklist(['working', 'complete', 'stopped', 'failed', 'continued']),
    reason: v.optional(v.string()),
  }),
  // What the turn changed on disk. It comes just before `end`, and only if a file did change.
  chunkOf('changes', { projectPath: pathSchema, ...changedFilesEntries }),
  chunkOf('end', {
    status: v.picklist(['complete', 'stopped', 'failed']),
    reason: v.optional(v.string()),
  }),
] as const

const knownKinds: string[] = knownChunkSchemas.map((schema) => schema.entries.kind.literal)

/** A chunk of an unknown kind is not rendered, but still counts in the turn's sequence. */
const unknownChunkSchema = v.object({
  ...position,
  kind: v.pipe(
    v.string(),
    v.notValues(knownKinds),
    v.transform(() => 'unknown' as const),
  ),
})

export const chunkSchema = v.variant('kind', [...knownChunkSchemas, unknownChunkSchema])

export type Chunk = v.InferOutput<typeof chunkSchema>

type WithoutPosition<Each> = Each extends unknown ? Omit<Each, keyof typeof position> : never

/** A chunk without its session id, turn id and `seq`. */
export type ChunkBody<Kind extends Chunk['kind'] = Chunk['kind']> = WithoutPosition<
  Extract<Chunk, { kind: Kind }>
>

export type ToolAction = v.InferOutput<typeof toolActionSchema>
export type EditKind = v.InferOutput<typeof editKindSchema>
export type Grant = v.InferOutput<typeof grantSchema>
export type ApprovalOption = v.InferOutput<typeof approvalOptionSchema>
export type QuestionOption = v.InferOutput<typeof questionOptionSchema>
export type PlanStep = v.InferOutput<typeof planStepSchema>
export type FileMention = v.InferOutput<typeof fileMentionSchema>
