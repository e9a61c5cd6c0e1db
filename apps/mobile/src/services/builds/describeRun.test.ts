import { describeBlockingRun, describeLatest, describeTests, describeTimes } from './describeRun'
import { applyProgress, findRerun, queueRun } from './runStates'

const BUILD = { action: 'build', projectPath: '/Tides', scheme: 'Tides' }
const SCRIPT = { action: 'script', projectPath: '/Tides', command: 'npm start' }
const RUNNING = { ...queueRun('run', BUILD), status: 'running', startedAt: 0 }

test.each([
  ['Building', {}],
  ['Testing', { request: { ...BUILD, action: 'test' } }],
  ['Installing', { step: 'installing' }],
  ['Stopping', { step: 'installing', isStopping: true }],
  ['Built 4 min ago', { status: 'succeeded', endedAt: 0 }],
])('the latest run reads "%s"', (label, changes) => {
  expect(describeLatest({ ...RUNNING, ...changes }, 240_000).label).toBe(label)
})

test('a long build’s time is in minutes and seconds', () => {
  expect(describeTimes(RUNNING, 245_000)).toBe('4 min 5 s')
})

test('a run’s duration is the Mac’s own', () => {
  expect(applyProgress(RUNNING, { status: 'succeeded', elapsedMs: 38_000 }).durationMs).toBe(38_000)
})

test('a run that ends with an error has failed, whatever the Mac calls it', () => {
  expect(applyProgress(RUNNING, { status: 'succeeded', errors: 1 }).status).toBe('failed')
})

test('a run that the Mac did not time shows no duration', () => {
  expect(describeTimes({ ...RUNNING, status: 'failed', endedAt: 103_000 }, 103_000)).toBe(
    'just now',
  )
})

test('a build in progress is the reason why no other can start', () => {
  expect(describeBlockingRun(RUNNING)).toBe('Tides is building. One build at a time.')
})

test.each([
  ['12 tests passed', { passed: 12, failed: 0 }],
  ['1 test failed, 11 passed', { passed: 11, failed: 1 }],
  ['No tests ran', { passed: 0, failed: 0 }],
])('a test run reads "%s"', (expected, tests) => {
  expect(describeTests({ ...RUNNING, tests })).toBe(expected)
})

test('a script that may be a test watcher shows no totals', () => {
  expect(
    describeTests({ ...RUNNING, request: SCRIPT, tests: { passed: 9, failed: 1 } }),
  ).toBeUndefined()
})

test('a chat offers the last build, not a dev server that is still running', () => {
  const server = { ...RUNNING, id: 'server', request: SCRIPT, isOutdated: true }

  expect(findRerun([server, RUNNING], '/Tides', '/Tides').request).toBe(BUILD)
})

test('a new worktree’s chat offers its project’s last build, in the worktree and with no result', () => {
  expect(findRerun([RUNNING], '/Tides.worktrees/sort', '/Tides')).toEqual({
    request: { ...BUILD, projectPath: '/Tides.worktrees/sort' },
  })
})
