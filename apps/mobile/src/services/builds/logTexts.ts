import { countOf, type LogLine, shorten } from '@farperch/protocol'

import type { BuildRun, ScriptRequest, XcodeRequest } from '../../types/builds'
import type { Quote } from '../../types/draft'
import { relativeTo } from '../common/paths'
import { listErrors, withoutDetail, wordingOf } from './logLines'
import { describeCounts, describeRequest, describeStatus } from './runWords'

// Together these keep a quote to about half of the longest prompt.
const MAX_QUOTED_ERRORS = 20
const MAX_QUOTED_LINE_LENGTH = 300
const MAX_CONTEXT_LINES = 8
export const MAX_QUOTED_OUTPUT_LENGTH = 9000
/** Of a long output, the quote keeps this much of the end, where tools print their totals. */
const QUOTED_END_LENGTH = 3000
const MAX_SOURCE_LENGTH = 60

/** Android passes shared text through a buffer of 1 MB, which the whole app shares. */
export const MAX_SHARED_LENGTH = 100_000

interface LogQuote {
  words: string
  quote: Quote
}

const shortenLine = (text: string) => shorten(text, MAX_QUOTED_LINE_LENGTH)

/** A summary starts with the file's bare name. An agent needs its path within the project. */
function describeError(error: LogLine, projectPath: string): string {
  if (!error.location || !error.summary) return wordingOf(error)

  const path = relativeTo(projectPath, error.location.path)
  return path.slice(0, path.lastIndexOf('/') + 1) + error.summary
}

function describeErrors(errors: LogLine[], projectPath: string): string[] {
  const unlisted = errors.length - MAX_QUOTED_ERRORS
  const listed = errors
    .slice(0, MAX_QUOTED_ERRORS)
    .map((error) => describeError(error, projectPath))

  return unlisted > 0 ? [...listed, `and ${countOf(unlisted, 'more error')}`] : listed
}

/** An error that names no file has its cause beside it: its step's output, or indented lines below. */
function findContext(lines: LogLine[]): LogLine[] {
  const index = lines.findIndex(({ level, location }) => level === 'error' && !location)
  if (index === -1) return []

  const above = lines.slice(0, index + 1).slice(-MAX_CONTEXT_LINES)
  const isStep = above.map(({ level, summary }) => level === 'info' && summary !== undefined)
  const below = lines.slice(index + 1, index + 1 + MAX_CONTEXT_LINES)
  const unindented = below.findIndex(({ text }) => !/^\s/.test(text))

  return [
    ...above.slice(Math.max(0, isStep.lastIndexOf(true))),
    ...(unindented === -1 ? below : below.slice(0, unindented)),
  ]
}

function quoteErrors(run: BuildRun, request: XcodeRequest, lines: LogLine[]): LogQuote {
  const { projectPath, scheme, simulatorName } = request
  const errors = listErrors(lines)
  const context = findContext(lines).map(wordingOf)
  const texts = describeErrors(errors, projectPath)
  if (context.length > 1) texts.push('', 'From the log:', ...context)

  const text = texts.map(shortenLine).join('\n')
  if (run.tests && run.tests.failed > 0) {
    const words = `Tests of the ${scheme} scheme fail on ${simulatorName}. Fix these failures.`
    return { words, quote: { source: countOf(run.tests.failed, 'failed test'), text } }
  }

  const words = `The ${scheme} scheme fails to build for ${simulatorName}. Fix these errors.`
  return { words, quote: { source: countOf(errors.length, 'build error'), text } }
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

/** All of a short output. Of a long one its end, and its first error if that comes earlier. */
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

  const words = run.status === 'failed' ? 'This command fails. Find the cause and fix it.' : ''
  return { words, quote: { source, text: texts.join('\n') } }
}

/** What Fix with agent, or a script's Send to agent, adds to the draft. */
export function quoteLog(run: BuildRun, allLines: LogLine[]): LogQuote {
  const lines = withoutDetail(allLines)
  const { request } = run
  return request.action === 'script'
    ? quoteOutput(run, request, lines)
    : quoteErrors(run, request, lines)
}

/** The outcome and the errors, then as much of the log's end as can be shared. */
export function writeSharedLog(run: BuildRun, lines: LogLine[]): string {
  const errors = run.status === 'succeeded' ? [] : listErrors(lines)
  const heading = [
    describeRequest(run.request),
    `${describeStatus(run).label}: ${describeCounts(run)}`,
    ...describeErrors(errors, run.request.projectPath),
  ].join('\n')

  const allTexts = lines.map(({ text }) => text)
  const texts = takeLastThatFit(allTexts, MAX_SHARED_LENGTH - heading.length)
  const ellipsis = texts.length < lines.length ? ['…'] : []
  return [heading, '', ...ellipsis, ...texts].join('\n')
}
