import * as v from 'valibot'

import { countSchema, emptySchema, idSchema, pathSchema, requiredTextSchema } from './common'

/** A phone keeps this many of a run's newest lines, and every error and warning before them. */
export const KEPT_LOG_LINES = 5000
/** The most that one `build.lines` call returns. */
export const LOG_PAGE_LINES = 500
export const MAX_RUNNING_SCRIPTS = 4
const MAX_COMMAND_LENGTH = 4000
const MAX_ARGUMENT_LENGTH = 1024

/** A value that is passed to an Xcode tool as one argument. */
const argumentSchema = v.pipe(
  requiredTextSchema,
  v.excludes('\0', 'A name cannot hold a NUL'),
  v.maxLength(MAX_ARGUMENT_LENGTH, 'The name is too long'),
)

export const commandSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Type a command to run.'),
  v.excludes('\0', 'A command cannot hold a NUL.'),
  v.maxLength(MAX_COMMAND_LENGTH, 'A command can have at most 4,000 characters.'),
)

const packageScriptSchema = v.object({
  name: v.string(),
  /** The script's text in package.json. */
  body: v.string(),
  /** The command that runs the script, such as "pnpm run test". */
  command: v.string(),
})

const scriptRunSchema = v.object({
  runId: idSchema,
  projectPath: pathSchema,
  command: commandSchema,
})

const buildActionSchema = v.picklist(['build', 'run', 'test'])
const buildStatusSchema = v.picklist(['queued', 'running', 'succeeded', 'failed', 'stopped'])
const runStepSchema = v.picklist(['booting', 'installing', 'launching'])

const simulatorSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** Such as "iOS 26.1". */
  runtime: v.string(),
  isBooted: v.boolean(),
})

/** The destination that needs no simulator. `build.start` takes its id as a `simulatorId`. */
export const MY_MAC = { id: 'my-mac', name: 'My Mac' }

const testCountsSchema = v.object({ passed: countSchema, failed: countSchema })

/** Identifies a launched app's window, by its owning app and a simulator's title. */
const launchedAppSchema = v.object({ app: v.string(), title: v.optional(v.string()) })

export const logLineSchema = v.object({
  seq: countSchema,
  text: v.string(),
  /** An error or a warning has its level only the first time that it appears. A repeat is `info`. */
  level: v.picklist(['info', 'warning', 'error']),
  /** A shorter wording, for a narrow screen. */
  summary: v.optional(v.string()),
  /** A command, a repeat or tool noise, which the log can hide. */
  isDetail: v.optional(v.boolean()),
  location: v.optional(v.object({ path: pathSchema, line: countSchema })),
})

export const buildProgressSchema = v.object({
  status: buildStatusSchema,
  errors: countSchema,
  warnings: countSchema,
  reason: v.optional(v.string()),
  /** The run's current step after a successful build. */
  step: v.optional(runStepSchema),
  /** The duration as measured on the Mac, since a phone may learn of the end much later. */
  elapsedMs: v.optional(countSchema),
  tests: v.optional(testCountsSchema),
  launched: v.optional(launchedAppSchema),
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
  'build.lines': {
    params: v.object({ runId: idSchema, afterSeq: countSchema }),
    result: v.array(logLineSchema),
  },
  'script.list': {
    params: v.object({ projectPath: pathSchema }),
    result: v.array(packageScriptSchema),
  },
  'script.start': { params: scriptRunSchema, result: emptySchema },
  'script.running': { params: emptySchema, result: v.array(scriptRunSchema) },
}

export const buildEvents = {
  'build.log': v.object({ runId: idSchema, lines: v.array(logLineSchema) }),
  'build.status': v.object({ runId: idSchema, ...buildProgressSchema.entries }),
}

export type BuildAction = v.InferOutput<typeof buildActionSchema>
export type BuildProgress = v.InferOutput<typeof buildProgressSchema>
export type BuildStatus = v.InferOutput<typeof buildStatusSchema>
export type LaunchedApp = v.InferOutput<typeof launchedAppSchema>
export type LogLine = v.InferOutput<typeof logLineSchema>
export type PackageScript = v.InferOutput<typeof packageScriptSchema>
export type ScriptRun = v.InferOutput<typeof scriptRunSchema>
export type RunStep = v.InferOutput<typeof runStepSchema>
export type Simulator = v.InferOutput<typeof simulatorSchema>
export type TestCounts = v.InferOutput<typeof testCountsSchema>

export function isBuildActive({ status }: { status: BuildStatus }): boolean {
  return status === 'queued' || status === 'running'
}
