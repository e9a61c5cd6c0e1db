import { MAX_SHARED_LENGTH, writeFixPrompt, writeSharedLog } from './logTexts'
import { queueRun } from './runStates'

const run = queueRun('run', {
  projectPath: '/My Apps/Tides',
  scheme: 'Tides',
  simulatorId: 'phone',
  simulatorName: 'iPhone 17',
  action: 'build',
})

const info = (text) => ({ text, level: 'info' })

function errorAt(line, message = 'no') {
  const path = `${run.projectPath}/Sources/Tide.swift`
  return { text: `${path}:${line}:1: error: ${message}`, level: 'error', location: { path, line } }
}

describe('the prompt for a fix', () => {
  test('names each error’s file within the project', () => {
    const prompt = writeFixPrompt(run, [errorAt(4), info('Compiling'), errorAt(9)])

    expect(prompt).toContain(
      '\nSources/Tide.swift:4:1: error: no\nSources/Tide.swift:9:1: error: no\n',
    )
  })

  test('quotes the log around an error that names no file', () => {
    const lines = [info('lint: command not found'), { text: 'Script failed', level: 'error' }]

    expect(writeFixPrompt(run, lines)).toContain('lint: command not found')
  })

  test('counts the errors that it has no room for', () => {
    const errors = Array.from({ length: 500 }, (_, line) => errorAt(line))

    expect(writeFixPrompt(run, errors)).toContain('and 480 more errors')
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
