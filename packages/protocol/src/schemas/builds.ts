import * as v from 'valibot'

import { countSchema, emptySchema, idSchema, pathSchema, requiredTextSchema } from './common'

/** A phone keeps this many of a run's newest lines, and every error before them. */
export const KEPT_LOG_LINES = 5000
const MAX_ARGUMENT_LENGTH = 1024

/** Becomes one argument of one of Xcode's tools. */
const argumentSchema = v.pipe(
  requiredTextSchema,
  v.excludes('\0', 'A name cannot hold a NUL'),
  v.maxLength(MAX_ARGUMENT_LENGTH, 'The name is too long'),
)

const buildActionSchema = v.picklist(['build', 'run'])
const buildStatusSchema = v.picklist(['queued', 'running', 'succeeded', 'failed', 'stopped'])
const runStepSchema = v.picklist(['booting', 'installing', 'launching'])

const simulatorSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** Such as "iOS 26.1". */
  runtime: v.string(),
  isBooted: v.boolean(),
})

export const logLineSchema = v.object({
  seq: countSchema,
  text: v.string(),
  /** Only the first sight of an error or a warning has its level. A repeat is `info`. */
  level: v.picklist(['info', 'warning', 'error']),
  /** A shorter wording, for a narrow screen. */
  summary: v.optional(v.string()),
  /** A command, a repeat or a tool's chatter, which a reader can do without. */
  isDetail: v.optional(v.boolean()),
  location: v.optional(v.object({ path: pathSchema, line: countSchema })),
})

export const buildProgressSchema = v.object({
  status: buildStatusSchema,
  errors: countSchema,
  warnings: countSchema,
  reason: v.optional(v.string()),
  /** What a run is doing once it has built. */
  step: v.optional(runStepSchema),
  /** How long it took on the Mac, since a phone may hear of the end much later. */
  elapsedMs: v.optional(countSchema),
})

/** Lets the bridge skip the lines that a phone would not keep. */
const tailOnlySchema = v.optional(v.boolean())

export const buildCalls = {
  'build.schemes': { params: v.object({ projectPath: pathSchema }), result: v.array(v.string()) },
  'build.simulators': { params: emptySchema, result: v.array(simulatorSchema) },
  'build.start': {
    params: v.object({
      runId: idSchema,
      projectPath: pathSchema,
      scheme: argumentSchema,
      simulatorId: argumentSchema,
      action: buildActionSchema,
      tailOnly: tailOnlySchema,
    }),
    result: emptySchema,
  },
  'build.follow': {
    params: v.object({ runId: idSchema, afterSeq: countSchema, tailOnly: tailOnlySchema }),
    result: emptySchema,
  },
  'build.stop': { params: v.object({ runId: idSchema }), result: emptySchema },
}

export const buildEvents = {
  'build.log': v.object({ runId: idSchema, lines: v.array(logLineSchema) }),
  'build.status': v.object({ runId: idSchema, ...buildProgressSchema.entries }),
}

export type BuildAction = v.InferOutput<typeof buildActionSchema>
export type BuildProgress = v.InferOutput<typeof buildProgressSchema>
export type BuildStatus = v.InferOutput<typeof buildStatusSchema>
export type LogLine = v.InferOutput<typeof logLineSchema>
export type RunStep = v.InferOutput<typeof runStepSchema>
export type Simulator = v.InferOutput<typeof simulatorSchema>

export function isBuildActive({ status }: { status: BuildStatus }): boolean {
  return status === 'queued' || status === 'running'
}
