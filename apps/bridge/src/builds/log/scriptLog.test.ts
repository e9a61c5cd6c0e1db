import { join } from 'node:path'

import { fc } from '../../../../../test/support/properties'
import { createTestRunLog } from '../../../../../test/support/testRunLog'
import { createScriptLogReader, MAX_SCRIPT_DIAGNOSTICS } from './scriptLog'

const FILES = ['src/a.ts', 'app/(tabs)/My Page.tsx', 'tide.py'].map((file) => join('/My App', file))
const findFile = (printed) =>
  FILES.find((path) => [printed, join('/My App', printed)].includes(path))

function readLog(texts: string[]) {
  const log = createTestRunLog()
  texts.forEach(createScriptLogReader(log, findFile))
  return log
}

test.each([
  ['src/a.ts(3,7): error TS2322: no', FILES[0]],
  ['src/a.ts:3:7 - error TS2322: no', FILES[0]],
  ['      at Object.toBe (src/a.ts:3:15)', FILES[0]],
  ['    at sort (/My App/src/a.ts:3:15)', FILES[0]],
  ['    at file:///My%20App/src/a.ts:3:15', FILES[0]],
  ['file:///My%20App/src/a.ts:3', FILES[0]],
  [' ❯ app/(tabs)/My Page.tsx:3:1', FILES[1]],
  ['  File "tide.py", line 3, in <module>', FILES[2]],
])('%s opens its file at the line', (text, path) => {
  expect(readLog([text]).lines[0].location).toEqual({ path, line: 3 })
})

test.each(['Listening on http://app.test:3000', 'src/gone.ts:3:7'])('%s is no link', (text) => {
  expect(readLog([text]).lines[0].location).toBeUndefined()
})

test('an ESLint problem opens the file that is named above it', () => {
  const { lines } = readLog(['/My App/src/a.ts', '  3:7  warning  Unused variable  no-unused-vars'])

  expect(lines[1]).toMatchObject({ level: 'warning', location: { path: FILES[0], line: 3 } })
})

test('a failed test counts once for each file, however often Jest repeats it', () => {
  const failures = ['FAIL a.test.ts', '  ● sorts', 'FAIL b.test.ts (5.1 s)', '  ● sorts']

  expect(readLog([...failures, 'Summary of all failing tests', ...failures]).errors()).toHaveLength(
    2,
  )
})

test.each([
  ['Jest', ['Tests:       1 failed, 1 skipped, 2 passed, 4 total']],
  ['Vitest', ['      Tests  1 failed | 2 passed (3)']],
  ['Node', ['ℹ tests 3', 'ℹ pass 2', 'ℹ fail 1']],
])('the totals of %s are counted', (_runner, texts) => {
  expect(readLog(texts).tests).toEqual({ passed: 2, failed: 1 })
})

test('a script that never stops printing errors has only its first thousand counted', () => {
  const texts = Array.from({ length: 2 * MAX_SCRIPT_DIAGNOSTICS }, (_, index) => `error: ${index}`)

  expect(readLog(texts).errors()).toHaveLength(MAX_SCRIPT_DIAGNOSTICS)
})

test('the short log has only the project’s frames of a stack trace, without their folders', () => {
  const { lines } = readLog([
    '    at sort (file:///My%20App/src/a.ts:3:15)',
    '    at Test.run (node:internal/test_runner/test:796:25)',
  ])

  expect(lines).toMatchObject([{ summary: '    at sort (a.ts:3:15)' }, { isDetail: true }])
})

test('every other line is shown as it was printed', () => {
  const unit = fc.constantFrom('/', ':', '1', ' ', '%', 'file://', 'error: ', '.ts', '(', 'é')

  fc.assert(
    fc.property(fc.array(fc.string({ unit })), (texts) => {
      const shown = readLog(texts).lines.filter(({ isDetail, summary }) => !isDetail && !summary)

      expect(shown.map(({ text }) => text)).toEqual(texts)
    }),
  )
})
