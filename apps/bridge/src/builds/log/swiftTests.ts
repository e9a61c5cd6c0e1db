import { basename } from 'node:path'

import type { RunLog } from '../run'
import type { Diagnostic } from './diagnostics'
import type { FindFile } from './fileFinder'

const XCTEST_START = /^Test Case '(.+)' started\.$/
const XCTEST_RESULT = /^Test [Cc]ase '(.+)' (passed|failed)(?: on '.*')? \([\d.,]+ seconds\)/
const XCTEST_FAILURE = /:\d+: error: (-\[.+?\]|[\w.]+) : /

/** Swift Testing starts each line with a symbol, and names a test as `sorts()` or "Sorts". */
const SWIFT_TEST = String.raw`^\S* *Test (".*"|\S+\))`
const SWIFT_TEST_START = new RegExp(String.raw`${SWIFT_TEST} started\.$`)
const SWIFT_TEST_RESULT = new RegExp(
  String.raw`${SWIFT_TEST}(?: with \d+ test cases?)? (passed|failed) after `,
)
const SWIFT_TEST_ISSUE = new RegExp(
  String.raw`${SWIFT_TEST} recorded an issue( with .*?)? at ([^:"]+\.swift):(\d{1,9}):\d+: (.*)`,
)

const SWIFT_CRASH =
  /^([^\s:][^:]*\.swift):(\d{1,9}): (?:Fatal error|(?:Precondition|Assertion) failed)/
/** A test that crashes gets no result of its own, only this line. */
const RESTART_AFTER_CRASH = 'Restarting after unexpected exit'
const UNKNOWN_TEST = 'A test'

/** Counts XCTest and Swift Testing results. The reader returns an error for a failure line. */
export function createSwiftTestReader(addTests: RunLog['addTests'], findFile?: FindFile) {
  const testsWithError = new Set<string>()
  let runningTest = UNKNOWN_TEST

  function errorAt(file: string, line: string, message: string): Diagnostic {
    const path = findFile?.(file) ?? findFile?.(basename(file))
    const summary = `${basename(file)}:${line}: ${message}`
    const location = path ? { path, line: Number(line) } : undefined
    return { level: 'error', key: summary, summary, location }
  }

  function readResult(text: string, name: string, outcome?: string): Diagnostic | undefined {
    addTests(outcome === 'passed' ? { passed: 1 } : { failed: 1 })
    runningTest = UNKNOWN_TEST

    const isExplained = testsWithError.delete(name)
    if (outcome === 'passed' || isExplained) return undefined

    return { level: 'error', key: text, summary: text }
  }

  return (text: string): Diagnostic | undefined => {
    runningTest = (XCTEST_START.exec(text) ?? SWIFT_TEST_START.exec(text))?.[1] ?? runningTest
    if (text.startsWith(RESTART_AFTER_CRASH)) {
      return readResult(`${runningTest} crashed or timed out`, runningTest, 'failed')
    }

    const [, name, outcome] = XCTEST_RESULT.exec(text) ?? SWIFT_TEST_RESULT.exec(text) ?? []
    if (name) return readResult(text, name, outcome)

    const issue = SWIFT_TEST_ISSUE.exec(text)
    if (issue) {
      const [, test = '', testArguments = '', file = '', line = '', message = ''] = issue
      testsWithError.add(test)
      return errorAt(file, line, `${test}${testArguments}: ${message}`)
    }

    // XCTest prints a failure in the compiler's format, so the caller parses that error itself.
    const failedTest = XCTEST_FAILURE.exec(text)?.[1]
    if (failedTest) testsWithError.add(failedTest)

    const [, file, line = ''] = SWIFT_CRASH.exec(text) ?? []
    if (!file) return undefined

    testsWithError.add(runningTest)
    return errorAt(file, line, text.slice(`${file}:${line}: `.length))
  }
}
