import type { LogLine } from '@farperch/protocol'

import { type Diagnostic, parseDiagnostic, restatesFailure } from './diagnostics'
import { parseStep } from './steps'

export type ReadLine = Omit<LogLine, 'seq'>

/** Indented text and its closing brace, numbered source and notes belong to the line above them. */
const CONTINUATION = /^[\s}]|^\d+ \||:\d+: note: /
const FOLDER_OF_NOTE = /^\/[^:]*\/(?=[^/:]+:[\d:]+ note: )/
/** The compiler echoes a line of source, indented or not, after each place that it names. */
const BEFORE_SOURCE = /:\d+:\d+: (?:error|warning|note): /
const SCRIPT_COMMAND = /^ {4}\/bin\/sh -c /
const CHATTER = [
  /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d\.\d+ /,
  /^(?:Command line invocation|Failed frontend command|The following build commands failed):/,
  /^(?:--- xcodebuild: WARNING|\{ platform:|\(\d+ failures?\)|note: |Build description )/,
  /^(?:ClangStatCache|CreateBuild|ExecuteExternalTool|SendProject|WriteAuxiliaryFile)/,
  /^\/\S+\/usr\/bin\/\S+ -/,
]

/** Reads one build's log in order, and counts each error and warning once, as Xcode shows them. */
export function createLogReader() {
  const seen = { error: new Set<string>(), warning: new Set<string>() }
  let firstError: string | undefined
  let restatedFailure: string | undefined
  let latestStep: string | undefined
  let isUnderDetail = false
  let lastText = ''

  function readDiagnostic(text: string, { identity, ...diagnostic }: Diagnostic): ReadLine {
    const isRepeat = seen[diagnostic.level].has(identity)
    isUnderDetail = isRepeat
    if (isRepeat) return { text, level: 'info', isDetail: true }

    seen[diagnostic.level].add(identity)
    if (diagnostic.level === 'error') firstError ??= diagnostic.summary
    return { text, ...diagnostic }
  }

  function readPlain(text: string, textAbove: string): ReadLine {
    const isSource = BEFORE_SOURCE.test(textAbove) && !text.startsWith('** ')
    const isDetail =
      isSource || CONTINUATION.test(text)
        ? isUnderDetail
        : CHATTER.some((chatter) => chatter.test(text))
    // What follows a script's command is the script's own output.
    isUnderDetail = isDetail && !SCRIPT_COMMAND.test(text)

    if (restatesFailure(text)) restatedFailure ??= latestStep ? `${text} (${latestStep})` : text
    if (isDetail) return { text, level: 'info', isDetail }

    const summary = text.replace(FOLDER_OF_NOTE, '')
    return summary === text ? { text, level: 'info' } : { text, level: 'info', summary }
  }

  function read(text: string): ReadLine {
    const textAbove = lastText
    lastText = text

    const diagnostic = parseDiagnostic(text)
    if (diagnostic) return readDiagnostic(text, diagnostic)

    const step = parseStep(text)
    if (!step) return readPlain(text, textAbove)

    latestStep = step.summary
    isUnderDetail = true
    return step.isHousekeeping
      ? { text, level: 'info', isDetail: true }
      : { text, level: 'info', summary: step.summary }
  }

  /** At the log's end, a failure that nothing explains becomes its one error. */
  function finish(): ReadLine | undefined {
    if (!restatedFailure || firstError) return undefined

    const text = restatedFailure
    return readDiagnostic(text, { level: 'error', identity: text, summary: text })
  }

  return {
    read,
    finish,
    firstError: () => firstError,
  }
}
