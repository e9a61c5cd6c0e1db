import { MAX_QUOTED_OUTPUT_LENGTH, MAX_SHARED_LENGTH, quoteLog, writeSharedLog } from './logTexts'
import { queueRun } from './runStates'

const run = queueRun('run', {
  projectPath: '/My Apps/Tides',
  scheme: 'Tides',
  simulatorId: 'phone',
  simulatorName: 'iPhone 17',
  action: 'build',
})

const quoteOf = (quoted, lines) => quoteLog(quoted, lines).quote.text
const info = (text) => ({ text, level: 'info' })

function errorAt(line, message = 'no') {
  const path = `${run.request.projectPath}/Sources/Tide.swift`
  const summary = `Tide.swift:${line}:1: error: ${message}`
  return {
    text: `${run.request.projectPath}/Sources/${summary}`,
    summary,
    level: 'error',
    location: { path, line },
  }
}

describe('the prompt for a fix', () => {
  test('names each error’s file within the project', () => {
    const prompt = quoteOf(run, [errorAt(4), info('Compiling'), errorAt(9)])

    expect(prompt).toContain('Sources/Tide.swift:4:1: error: no\nSources/Tide.swift:9:1: error: no')
  })

  test('quotes the output of a step that failed, and of no other', () => {
    const step = (summary) => ({ ...info(`${summary} (in target 'Tides')`), summary })
    const failure = { text: 'Command failed', summary: 'Lint failed: no', level: 'error' }
    const lint = [step('Lint'), info('lint: not found')]
    const compile = [step('Compile'), info('ok')]

    const quote = quoteOf(run, [...compile, ...lint, ...compile, failure, ...compile])

    expect(quote).toBe('Lint failed: no\n  lint: not found')
  })

  test('quotes the cause that is indented below an error with no file', () => {
    const lines = [
      { text: 'error: no packages:', level: 'error' },
      info('  Not found'),
      info('Done'),
    ]

    expect(quoteOf(run, lines)).toBe('error: no packages:\n  Not found')
  })

  test('quotes the values that Swift Testing prints below a failure', () => {
    expect(quoteOf(run, [errorAt(4), info('↳ count → 3'), info('Done')])).toMatch(
      /\n {2}↳ count → 3$/,
    )
  })

  test('has the same source after another build, so that it replaces the earlier quote', () => {
    const sourceOf = (lines) => quoteLog(run, lines).quote.source

    expect(sourceOf([errorAt(4)])).toBe(sourceOf([errorAt(4), errorAt(9)]))
  })

  test('counts the errors that it has no room for', () => {
    const errors = Array.from({ length: 500 }, (_, line) => errorAt(line))

    expect(quoteOf(run, errors)).toContain('and 480 more errors')
  })
})

describe('the quote of a script’s output', () => {
  const script = queueRun('script', { action: 'script', projectPath: '/Web', command: 'npm test' })
  const noise = Array(1000).fill(info('x'.repeat(99)))
  const longOutput = [...noise, { text: '● sorts', level: 'error' }, ...noise, info('1 failed')]

  test('has the command, all of a short output and the exit code', () => {
    const quote = quoteOf({ ...script, reason: 'It exited with code 1.' }, [
      info('one'),
      info('two'),
    ])

    expect(quote).toBe('$ npm test\none\ntwo\n(It exited with code 1.)')
  })

  test('has the first error and the end of a long output', () => {
    expect(quoteOf(script, longOutput)).toMatch(/● sorts.*…\n.*1 failed$/s)
  })

  test('fits in a prompt', () => {
    expect(quoteOf(script, longOutput).length).toBeLessThan(MAX_QUOTED_OUTPUT_LENGTH * 1.01)
  })
})

describe('a log too long to share', () => {
  const lines = [errorAt(4, 'early'), ...Array(5000).fill(info('x'.repeat(99))), info('the end')]

  test('is cut to fit', () => {
    expect(writeSharedLog(run, lines).length).toBeLessThan(MAX_SHARED_LENGTH * 1.01)
  })

  test('keeps its errors and its end', () => {
    expect(writeSharedLog(run, lines)).toMatch(/error: early.*the end$/s)
  })
})
