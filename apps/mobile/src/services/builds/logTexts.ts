import { countOf, type LogLine, shorten } from '@farperch/protocol'

import type { BuildRun, ScriptRequest, XcodeRequest } from '../../types/builds'
import type { Quote } from '../../types/draft'
import { relativeTo } from '../common/paths'
import { describeCounts, describeRequest, describeStatus } from './describeRun'
import { listErrors, withoutDetail, displayTextOf } from './logLines'

// Together these keep a quote to about half of the longest prompt.
const MAX_QUOTED_ERRORS = 20
const MAX_QUOTED_LINE_LENGTH = 300
const MAX_CONTEXT_LINES = 12
export const MAX_QUOTED_OUTPUT_LENGTH = 9000
/** A long output's quote keeps this much of its end, where tools print their totals. */
const QUOTED_END_LENGTH = 3000
const MAX_SOURCE_LENGTH = 60

/** Android passes shared text through a buffer of 1 MB, which the whole app shares. */
export const MAX_SHARED_LENGTH = 100_000

const INDENTED = /^\s/
/** Swift Testing puts an arrow, or an SF Symbol of one, before a failure's values and comments. */
const TEST_DETAIL = /^\u200b?[↳\u{100135}]/u

interface LogQuote {
  instruction: string
  quote: Quote
}

const shortenLine = (text: string) => shorten(text, MAX_QUOTED_LINE_LENGTH)

/** A summary starts with the file's bare name. An agent needs its path within the project. */
function describeError(error: LogLine, projectPath: string): string {
  if (!error.location || !error.summary) return displayTextOf(error)

  const path = relativeTo(projectPath, error.location.path)
  return path.slice(0, path.lastIndexOf('/') + 1) + error.summary
}

/** Only the first line of an Xcode build step has both a summary and a target. */
const isStep = ({ level, summary, text }: LogLine) =>
  level === 'info' && summary !== undefined && text.includes(" (in target '")

function takeWhile(lines: LogLine[], belongs: (line: LogLine) => boolean): LogLine[] {
  const end = lines.findIndex((line) => !belongs(line))
  return end === -1 ? lines : lines.slice(0, end)
}

/** The lines that explain an error: a failed step's output, or the details printed below it. */
function findContext(error: LogLine, lines: LogLine[]): LogLine[] {
  const index = lines.indexOf(error)
  const above = lines.slice(0, index)
  const stepIndex = above.findLastIndex(
    (line) => isStep(line) && displayTextOf(error).startsWith(`${displayTextOf(line)} failed`),
  )
  if (stepIndex !== -1) {
    return takeWhile(above.slice(stepIndex + 1), (line) => !isStep(line)).slice(-MAX_CONTEXT_LINES)
  }

  // Under an error in a file, indented lines only echo source, which the agent can read for itself.
  const detail = error.location ? TEST_DETAIL : INDENTED
  const below = lines.slice(index + 1, index + 1 + MAX_CONTEXT_LINES)
  return takeWhile(below, ({ level, text }) => level === 'info' && detail.test(text))
}

function describeErrors(lines: LogLine[], projectPath: string): string[] {
  const errors = listErrors(lines)
  const entries = errors.slice(0, MAX_QUOTED_ERRORS).map((error) => {
    const context = findContext(error, lines).map((line) => `  ${displayTextOf(line).trim()}`)
    return [describeError(error, projectPath), ...context].map(shortenLine).join('\n')
  })

  const listed = takeFirstThatFit(entries, MAX_QUOTED_OUTPUT_LENGTH)
  const unlisted = errors.length - listed.length
  return unlisted > 0 ? [...listed, `and ${countOf(unlisted, 'more error')}`] : listed
}

/** `source` has no error count, so that the next build's quote replaces this one in the draft. */
function quoteErrors(request: XcodeRequest, lines: LogLine[]): LogQuote {
  const { action, projectPath, scheme, simulatorName } = request
  const text = describeErrors(lines, projectPath).join('\n')
  if (action === 'test') {
    const instruction = `Testing the ${scheme} scheme on ${simulatorName} fails. Fix these failures.`
    return { instruction, quote: { source: `Test failures in ${scheme}`, text } }
  }

  const instruction = `The ${scheme} scheme fails to build for ${simulatorName}. Fix these errors.`
  return { instruction, quote: { source: `Build errors in ${scheme}`, text } }
}

function takeFirstThatFit(texts: string[], maxLength: number): string[] {
  let length = 0
  const firstOver = texts.findIndex((text) => {
    length += text.length + 1
    return length > maxLength
  })
  return firstOver === -1 ? texts : texts.slice(0, firstOver)
}

function takeLastThatFit(texts: string[], maxLength: number): string[] {
  return takeFirstThatFit([...texts].reverse(), maxLength).reverse()
}

/** Returns a short output whole. A long one is cut to its first error and its end. */
function excerptOutput(lines: LogLine[]): string[] {
  const texts = lines.map(({ text }) => shortenLine(text))
  const end = takeLastThatFit(texts, MAX_QUOTED_OUTPUT_LENGTH)
  if (end.length === texts.length) return texts

  const firstError = lines.findIndex(({ level }) => level === 'error')
  if (firstError === -1 || firstError >= texts.length - end.length) return ['…', ...end]

  // Jest and ESLint name the file on the line above an error.
  const fromError = texts.slice(Math.max(0, firstError - 1))
  return [
    ...takeFirstThatFit(fromError, MAX_QUOTED_OUTPUT_LENGTH - QUOTED_END_LENGTH),
    '…',
    ...takeLastThatFit(end, QUOTED_END_LENGTH),
  ]
}

function quoteOutput(run: BuildRun, { command }: ScriptRequest, lines: LogLine[]): LogQuote {
  const source = shorten(command.replace(/\s+/g, ' '), MAX_SOURCE_LENGTH)
  const texts = [`$ ${shortenLine(command)}`, ...excerptOutput(lines)]
  if (run.reason !== null) texts.push(`(${run.reason})`)

  const instruction =
    run.status === 'failed' ? 'This command fails. Find the cause and fix it.' : ''
  return { instruction, quote: { source, text: texts.join('\n') } }
}

/** What Fix with agent, or a script's Send to agent, adds to the draft. */
export function quoteLog(run: BuildRun, allLines: LogLine[]): LogQuote {
  const lines = withoutDetail(allLines)
  const { request } = run
  return request.action === 'script'
    ? quoteOutput(run, request, lines)
    : quoteErrors(request, lines)
}

/** The outcome and the errors, then as much of the log's end as can be shared. */
export function writeSharedLog(run: BuildRun, lines: LogLine[]): string {
  const errors = run.status === 'succeeded' ? [] : describeErrors(lines, run.request.projectPath)
  const heading = [
    describeRequest(run.request),
    `${describeStatus(run).label}: ${describeCounts(run)}`,
    ...errors,
  ].join('\n')

  const allTexts = lines.map(({ text }) => text)
  const texts = takeLastThatFit(allTexts, MAX_SHARED_LENGTH - heading.length)
  const ellipsis = texts.length < lines.length ? ['…'] : []
  return [heading, '', ...ellipsis, ...texts].join('\n')
}
