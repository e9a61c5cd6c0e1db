import { basename } from 'node:path'

import type { RunLog } from '../run'
import { type Diagnostic, parseDiagnostic, restatesFailure, TARGET_SUFFIX } from './diagnostics'
import type { FindFile } from './fileFinder'
import { parseStep, SCRIPT_STEP, type Step } from './steps'
import { createSwiftTestReader } from './swiftTests'

/** Indented text, closing braces, numbered source and notes continue the previous line. */
const CONTINUATION = /^[\s}]|^\d+ \||:\d+: note: /
const FOLDER_OF_NOTE = /(?<=^(?:`- )?)\/[^:]*\/(?=[^/:]+:[\d:]+ note: )/
/** The compiler echoes a line of source, indented or not, after each place that it names. */
const BEFORE_SOURCE = /:\d+:\d+: (?:error|warning|note): /
const SCRIPT_COMMAND = /^ {4}\/bin\/sh -c /
const NOISE = [
  /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d\.\d+ /,
  /^(?:Command line invocation|Failed frontend command|The following build commands failed):/,
  /^(?:--- xcodebuild: WARNING|\{ platform:|\(\d+ failures?\)|note: |Build description )/,
  /^(?:ClangStatCache|CreateBuild|ExecuteExternalTool|SendProject|WriteAuxiliaryFile)/,
  /^\/\S+\/usr\/bin\/\S+ -/,
  /^(?:\S+ +)?(?:Test|Suite) .* started(?:\.$| at | on )/,
]

const TESTS_START = /^(?:Testing started|Test [Ss]uite '.*' started|\S* *Test run started)/
const FAILED_COMMAND = /^(?:error: )?Command (\S+) /
/** When the app under test crashes at launch, only the line below this heading says so. */
const LIST_OF_FAILURES = /^(?:Testing|The following build commands) failed:$/
const FOLDER_OF_SCRIPT = /^\/[^:]*\/(?=[^/:]+: )/
const NAMES_A_CAUSE = /error|not found|no such|denied|failed/i

const IN_MACRO = /^(?:macro expansion \S+|\S*@__swiftmacro_\S+):\d+:\d+: (.*)/
const MACRO_ORIGIN =
  /^(?:\S+ )?(\/(?!.*@__swiftmacro_)[^:]+):(\d{1,9}):(\d+): note: (?:expanded code originates|in expansion of macro)/
const MAX_LINES_BEFORE_ORIGIN = 12

interface StepOutput extends Step {
  hasError: boolean
  lastLine?: string
  /** The last line that looks like the cause of a failure. */
  cause?: string
}

/** The compiler's errors for one batch of files can come after that batch's "Command … failed". */
const mayGetErrorLater = (step: Step) => step.name.includes('Swift')

/** Such as "** BUILD FAILED **". */
const isOutcome = (text: string) => text.startsWith('** ')

function explainFailure(text: string, step?: StepOutput): Diagnostic {
  const cause = (step?.cause ?? step?.lastLine)?.trim().replace(FOLDER_OF_SCRIPT, '')
  const summary = step ? `${step.summary} failed: ${cause ?? 'it printed nothing'}` : text
  return { level: 'error', key: summary, summary }
}

/** Moves a diagnostic from a macro's generated code to the source location in the note. */
function placeAtOrigin(diagnostic: Diagnostic, note: string): Diagnostic | undefined {
  const [, path, line = '', column = ''] = MACRO_ORIGIN.exec(note) ?? []
  if (!path) return undefined

  const afterPath = `:${line}:${column}: ${IN_MACRO.exec(diagnostic.key)?.[1] ?? ''}`
  const location = { path, line: Number(line) }
  return { ...diagnostic, key: path + afterPath, summary: basename(path) + afterPath, location }
}

/** Reads `xcodebuild`'s lines in order, and counts each error and warning once, as Xcode does. */
export function createXcodeLogReader(log: RunLog, findFile?: FindFile) {
  const readTestLine = createSwiftTestReader(log.addTests, findFile)
  const seenKeys = new Set<string>()
  /** Keyed by both name and summary, since a failure can refer to its step by either. */
  const latestSteps = new Map<string, StepOutput>()
  let step: StepOutput | undefined
  let firstError: string | undefined
  /** Reported if the build fails and its log has no other error. */
  let fallbackError: Diagnostic | undefined
  let lastScriptError: Diagnostic | undefined
  /** Buffers a macro's diagnostic and the lines after it, until a note says where it came from. */
  let macro: { text: string; diagnostic: Diagnostic; linesBelow: string[] } | undefined
  let isTesting = false
  let isUnderDetail = false
  let textAbove = ''

  function addDiagnostic(text: string, { key, ...diagnostic }: Diagnostic): void {
    const isRepeat = seenKeys.has(key)
    seenKeys.add(key)
    isUnderDetail = isRepeat
    textAbove = text
    if (diagnostic.level === 'error') {
      firstError ??= diagnostic.summary
      if (step) step.hasError = true
    }

    log.addLine(isRepeat ? { text, level: 'info', isDetail: true } : { text, ...diagnostic })
  }

  function addStep(text: string, started: Step): void {
    step = { ...started, hasError: false }
    latestSteps.set(step.name, step).set(step.summary, step)
    isUnderDetail = true
    textAbove = text

    const { summary, isHousekeeping } = started
    log.addLine({ text, level: 'info', ...(isHousekeeping ? { isDetail: true } : { summary }) })
  }

  function addPlain(text: string): void {
    if (isOutcome(text)) step = undefined
    if (LIST_OF_FAILURES.test(textAbove)) {
      const listed = parseStep(text.trim())
      fallbackError ??= explainFailure(text.trim(), listed && latestSteps.get(listed.summary))
    }

    const isSource = BEFORE_SOURCE.test(textAbove) && !isOutcome(text)
    const isDetail =
      isSource || CONTINUATION.test(text)
        ? isUnderDetail
        : NOISE.some((pattern) => pattern.test(text))
    // What follows a script's command is the script's own output.
    isUnderDetail = isDetail && !SCRIPT_COMMAND.test(text)
    textAbove = text
    if (isDetail) return log.addLine({ text, level: 'info', isDetail })

    if (step) step.lastLine = text
    if (step && NAMES_A_CAUSE.test(text)) step.cause = text
    const summary = text.includes(' note: ') ? text.replace(FOLDER_OF_NOTE, '') : text
    log.addLine({ text, level: 'info', summary: summary === text ? undefined : summary })
  }

  /** A step that fails with no error of its own gets one here, beside its output. */
  function addFailure(text: string): void {
    const stepName = FAILED_COMMAND.exec(text)?.[1]
    const failed = stepName ? latestSteps.get(stepName) : undefined
    const failure = explainFailure(text, failed)
    if (failed && !failed.hasError && !mayGetErrorLater(failed)) {
      failed.hasError = true
      return addDiagnostic(text, failure)
    }

    fallbackError ??= failure
    addPlain(text)
  }

  /** Scripts and apps under test print "error:" for problems that they recover from. */
  function isOnlyOutput(text: string, { level, location }: Diagnostic): boolean {
    if (level !== 'error' || location || !(isTesting || step?.name === SCRIPT_STEP)) return false

    const isFromXcode = /^(?:xcodebuild|<unknown>):/.test(text) || TARGET_SUFFIX.test(text)
    return !isFromXcode
  }

  function addOutput(text: string, diagnostic: Diagnostic): void {
    if (!isTesting) lastScriptError = diagnostic
    addPlain(text)
  }

  function releaseMacro(placed?: Diagnostic): void {
    if (!macro) return

    addDiagnostic(macro.text, placed ?? macro.diagnostic)
    macro.linesBelow.forEach(addPlain)
    macro = undefined
  }

  function read(text: string): void {
    isTesting ||= TESTS_START.test(text)
    const testFailure = isTesting ? readTestLine(text) : undefined
    const diagnostic = testFailure ?? parseDiagnostic(text)
    const started = diagnostic ? undefined : parseStep(text)

    if (macro && !diagnostic && !started && macro.linesBelow.length < MAX_LINES_BEFORE_ORIGIN) {
      macro.linesBelow.push(text)
      const placed = placeAtOrigin(macro.diagnostic, text)
      if (placed) releaseMacro(placed)
      return
    }
    releaseMacro()

    if (started) addStep(text, started)
    else if (testFailure) addDiagnostic(text, testFailure)
    else if (restatesFailure(text)) addFailure(text)
    else if (!diagnostic) addPlain(text)
    else if (isOnlyOutput(text, diagnostic)) addOutput(text, diagnostic)
    else if (IN_MACRO.test(text)) macro = { text, diagnostic, linesBelow: [] }
    else addDiagnostic(text, diagnostic)
  }

  /** Call this at the log's end. Returns the first error. */
  function finish({ hasFailed }: { hasFailed: boolean }): string | undefined {
    releaseMacro()
    const error = fallbackError ?? lastScriptError
    if (hasFailed && !firstError && error) addDiagnostic(error.summary, error)

    return firstError
  }

  return { read, finish }
}
