import { unescape as unescapeUrl } from 'node:querystring'

import type { LogLine } from '@farperch/protocol'

import type { RunLog } from '../run'
import { parseDiagnostic } from './diagnostics'
import type { FindFile } from './fileFinder'
import { createSwiftTestReader } from './swiftTests'

/** Errors and warnings are never dropped from a log, so a script that runs for days needs a limit. */
export const MAX_SCRIPT_DIAGNOSTICS = 1000

/** A file's extension and the line after it: `.ts:3`, tsc's `.ts(3,7)` or Python's `.py", line 3`. */
const END_OF_PLACE = /(\.[A-Za-z]\w{0,9})(?::|\((?=\d+,\d+\))|", line )(\d{1,9})/g
/** A path can hold spaces and brackets, so it may begin after any of these. */
const BEFORE_PATH = /file:\/\/|[\s("'=[]|^/g
const MAX_PATH_LENGTH = 300
const MAX_PLACES_TRIED = 3
const MAX_STARTS_TRIED = 6

const ERRORS = [
  // tsc, plain and pretty
  /(?:^|: | - )error TS\d+: /,
  // A failed test of Jest, Vitest, Node's own runner, pytest or Go
  /^ {2}● (?!Console$)|^ FAIL {2}\S.* > |^ *✖ .* \([\d.]+ms\)$|^ *not ok \d|^FAILED \S+::|^ *--- FAIL: /,
  // ESLint
  /^ +\d+:\d+ +error {2}/,
  // An uncaught exception, or Cargo
  /^(?:[A-Z]\w*)?Error(?: \[\w+\])?: |^error\[\w+\]: /,
]
const ESLINT_WARNING = /^ +\d+:\d+ +warning {2}/
/** ESLint names a file once, and then prints only positions. */
const ESLINT_POSITION = /^ +(\d{1,9}):\d+ +(?:error|warning) {2}/
const FILE_HEADING = /^(?:FAIL +(.+?)(?: \([\d.]+ m?s\))?|(\/[^:]+\.\w+))$/

const LIBRARY_FRAME = /^\s+at .*(?:\bnode:|node_modules\/).*[\d)]$/
const FOLDER_OF_FRAME = /(?<=^\s+at (?:[^(]*\()?)(?:file:\/\/)?\/.*\//

/** Jest's and Vitest's totals line, or the pass or fail line of Node's test runner. */
const TEST_TOTALS = /^ *Tests:? +\d+ (?:passed|failed|skipped|todo)|^[#ℹ] (?:pass|fail) \d+$/
const PASSED_COUNT = /\d{1,9}(?= passed)|(?<=pass )\d{1,9}/
const FAILED_COUNT = /\d{1,9}(?= failed)|(?<=fail )\d{1,9}/

/** Tries the longest path first, since the end of "My App/a.ts" could name another file. */
function findPathEnding(textBefore: string, findFile: FindFile): string | undefined {
  const text = textBefore.includes('file://') ? unescapeUrl(textBefore) : textBefore
  const starts = [...text.matchAll(BEFORE_PATH)].map((match) => match.index + match[0].length)

  for (const start of starts.slice(-MAX_STARTS_TRIED)) {
    const path = findFile(text.slice(start))
    if (path) return path
  }
  return undefined
}

function findLocation(text: string, findFile: FindFile): LogLine['location'] {
  for (const match of [...text.matchAll(END_OF_PLACE)].slice(0, MAX_PLACES_TRIED)) {
    const [, extension = '', line] = match
    const textBefore = text.slice(0, match.index + extension.length).slice(-MAX_PATH_LENGTH)
    const path = findPathEnding(textBefore.trimStart(), findFile)
    if (path) return { path, line: Math.max(1, Number(line)) }
  }
  return undefined
}

function findLevel(text: string): LogLine['level'] {
  if (ERRORS.some((error) => error.test(text))) return 'error'
  if (ESLINT_WARNING.test(text)) return 'warning'

  return parseDiagnostic(text)?.level ?? 'info'
}

/** Reads any command's lines. It links each `file:line`, and marks well-known errors. */
export function createScriptLogReader(log: RunLog, findFile: FindFile) {
  const readSwiftTestLine = createSwiftTestReader(log.addTests, findFile)
  const seenKeys = new Set<string>()
  let fileAbove = ''

  function locate(text: string): LogLine['location'] {
    const line = ESLINT_POSITION.exec(text)?.[1]
    const path = line && fileAbove && findFile(fileAbove)
    return path ? { path, line: Math.max(1, Number(line)) } : findLocation(text, findFile)
  }

  /** Test runners repeat their failures at the end, and watchers on every save. */
  function countOnce(text: string, level: LogLine['level']): LogLine['level'] {
    if (level === 'info') return level

    const key = `${fileAbove}\n${text.trim()}`
    if (seenKeys.has(key) || seenKeys.size >= MAX_SCRIPT_DIAGNOSTICS) return 'info'

    seenKeys.add(key)
    return level
  }

  return (text: string): void => {
    if (LIBRARY_FRAME.test(text)) return log.addLine({ text, level: 'info', isDetail: true })

    const heading = FILE_HEADING.exec(text)
    fileAbove = heading?.[1] ?? heading?.[2] ?? fileAbove

    if (TEST_TOTALS.test(text)) {
      const count = (pattern: RegExp) => Number(pattern.exec(text)?.[0] ?? 0)
      log.addTests({ passed: count(PASSED_COUNT), failed: count(FAILED_COUNT) })
    }

    const level = readSwiftTestLine(text)?.level ?? findLevel(text)
    const location = locate(text)
    const summary =
      location && FOLDER_OF_FRAME.test(text) ? text.replace(FOLDER_OF_FRAME, '') : undefined
    log.addLine({ text, level: countOnce(text, level), location, summary })
  }
}
