import { countOf, type LogLine, shorten } from '@farperch/protocol'

import type { BuildRun } from '../../db/buildRunTable'
import { relativeTo } from '../common/paths'
import { describeCounts, describeRequest, describeStatus } from './runWords'

// Together these keep the errors to about half of the longest prompt.
const MAX_QUOTED_ERRORS = 20
const MAX_QUOTED_LENGTH = 300
const CONTEXT_LINES = 16

/** Android passes shared text through a buffer of 1 MB, which the whole app shares. */
export const MAX_SHARED_LENGTH = 100_000

export const wordingOf = ({ summary, text }: LogLine) => summary ?? text
export const listErrors = (lines: LogLine[]) => lines.filter(({ level }) => level === 'error')
export const withoutDetail = (lines: LogLine[]) => lines.filter(({ isDetail }) => !isDetail)

function quote(texts: string[]): string {
  return ['```', ...texts.map((text) => shorten(text, MAX_QUOTED_LENGTH)), '```'].join('\n')
}

function describeErrors(errors: LogLine[], projectPath: string): string[] {
  const unlisted = errors.length - MAX_QUOTED_ERRORS
  const listed = errors
    .slice(0, MAX_QUOTED_ERRORS)
    .map((error) => (error.location ? relativeTo(projectPath, error.text) : wordingOf(error)))

  return unlisted > 0 ? [...listed, `and ${countOf(unlisted, 'more error')}`] : listed
}

export function writeFixPrompt(run: BuildRun, allLines: LogLine[]): string {
  const lines = withoutDetail(allLines)
  const paragraphs = [
    `The ${run.scheme} scheme fails to build for ${run.simulatorName}. Fix these errors:`,
    quote(describeErrors(listErrors(lines), run.projectPath)),
  ]

  // An error that names no file, as from a script or the linker, has its cause beside it.
  const vagueIndex = lines.findIndex(({ level, location }) => level === 'error' && !location)
  if (vagueIndex >= 0) {
    const context = lines.slice(0, vagueIndex + CONTEXT_LINES / 2).slice(-CONTEXT_LINES)
    paragraphs.push('From the log:', quote(context.map(wordingOf)))
  }
  return paragraphs.join('\n\n')
}

function takeNewestThatFit(lines: LogLine[], maxLength: number): string[] {
  const texts: string[] = []
  let length = 0
  for (const { text } of [...lines].reverse()) {
    length += text.length + 1
    if (length > maxLength) break

    texts.push(text)
  }
  return texts.reverse()
}

/** The outcome and the errors, then as much of the log's end as can be shared. */
export function writeSharedLog(run: BuildRun, lines: LogLine[]): string {
  const heading = [
    describeRequest(run),
    `${describeStatus(run).label}: ${describeCounts(run)}`,
    ...describeErrors(listErrors(lines), run.projectPath),
  ].join('\n')

  const texts = takeNewestThatFit(lines, MAX_SHARED_LENGTH - heading.length)
  const ellipsis = texts.length < lines.length ? ['…'] : []
  return [heading, '', ...ellipsis, ...texts].join('\n')
}
