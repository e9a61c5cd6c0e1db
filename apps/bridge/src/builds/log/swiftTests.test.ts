import { createTestRunLog } from '../../../../../test/support/testRunLog'
import { createXcodeLogReader } from './xcodeLog'

const findFile = (name) => (name.includes('/') ? undefined : `/a/${name}`)

function readTests(texts: string[]) {
  const log = createTestRunLog()
  const reader = createXcodeLogReader(log, findFile)
  for (const text of ['Testing started', ...texts]) reader.read(text)
  reader.finish({ hasFailed: true })
  return log
}

describe('a test run', () => {
  const XCTEST = [
    "Test Case '-[TidesTests.TableTests testEmpty]' passed (0.001 seconds).",
    '/a/TableTests.swift:12: error: -[TidesTests.TableTests testOrder] : XCTAssertTrue failed',
    "Test Case '-[TidesTests.TableTests testOrder]' failed (0.120 seconds).",
    "Test Suite 'TableTests' failed at 2026-01-01 12:00:00.000.",
  ]
  const SWIFT_TESTING = [
    '✔ Test "An empty table" passed after 0.001 seconds.',
    '✘ Test sorts(count:) recorded an issue with 1 argument count → 2 at TableTests.swift:12:5: Expectation failed',
    '✘ Test sorts(count:) with 3 test cases failed after 0.002 seconds with 1 issue.',
    '✘ Suite TableTests failed after 0.002 seconds with 1 issue.',
    '✘ Test run with 2 tests in 1 suite failed after 0.002 seconds with 1 issue.',
  ]

  describe.each([
    ['XCTest', XCTEST],
    ['Swift Testing', SWIFT_TESTING],
  ])('of %s', (_framework, texts) => {
    test('counts its tests', () => {
      expect(readTests(texts).tests).toEqual({ passed: 1, failed: 1 })
    })

    test('has one error for a failure, at its line', () => {
      expect(readTests(texts).errors()).toMatchObject([
        { location: { path: '/a/TableTests.swift', line: 12 } },
      ])
    })
  })

  test('has an error for a test that fails without saying why', () => {
    expect(readTests([XCTEST[2]]).errors()).toMatchObject([{ text: XCTEST[2] }])
  })

  test('that could not start says why', () => {
    const errors = readTests([
      'CoreData: error: no',
      'Testing failed:',
      '\tEarly unexpected exit',
    ]).errors()

    expect(errors).toMatchObject([{ text: 'Early unexpected exit' }])
  })

  describe('in which a test crashes', () => {
    const STARTED = '◇ Test sorts() started.'
    const RESTART = 'Restarting after unexpected exit, crash, or test timeout; summary will follow'

    test('counts that test as failed', () => {
      expect(readTests([STARTED, RESTART]).tests).toEqual({ passed: 0, failed: 1 })
    })

    test('names the test, when the crash has no line', () => {
      expect(readTests([STARTED, RESTART]).errors()).toMatchObject([
        { summary: 'sorts() crashed or timed out' },
      ])
    })

    test('has only the crash as its error, when that has a line', () => {
      const crash = 'Tides/Table.swift:8: Fatal error: Index out of range'

      expect(readTests([STARTED, crash, RESTART]).errors()).toMatchObject([
        { location: { path: '/a/Table.swift', line: 8 } },
      ])
    })
  })

  test.each([
    'CoreData: error: Failed to stat path',
    '✘ Test sorts() recorded a known issue at TableTests.swift:12:5: Expectation failed',
  ])('has no error for %s', (text) => {
    expect(readTests([text]).errors()).toEqual([])
  })
})
