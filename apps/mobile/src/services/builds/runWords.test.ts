import { describeLatest, describeMacObstacle, describeTimes } from './runWords'

const RUNNING = { scheme: 'Tides', status: 'running', step: null, startedAt: 0, endedAt: null }

test.each([
  ['Building', {}],
  ['Installing', { step: 'installing' }],
  ['Stopping', { step: 'installing', isStopping: true }],
  ['Built 4 min ago', { status: 'succeeded', endedAt: 0 }],
])('the latest run reads "%s"', (label, changes) => {
  expect(describeLatest({ ...RUNNING, ...changes }, 240_000).label).toBe(label)
})

test('a long build’s time is in minutes and seconds', () => {
  expect(describeTimes(RUNNING, 245_000)).toBe('4 min 5 s')
})

test('a build in progress is the reason why no other can start', () => {
  expect(describeMacObstacle(undefined, RUNNING)).toBe('Tides is building. One build at a time.')
})
