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
    const step = (summary) => ({ ...info(summary), summary })
    const failure = [step('Script'), info('lint: not found'), { text: 'It failed', level: 'error' }]

    const quote = quoteOf(run, [step('Compile'), info('ok'), ...failure, step('Link')])

    expect(quote).toBe('It failed\n\nFrom the log:\nScript\nlint: not found\nIt failed')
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
