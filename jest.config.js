const { nodeProject, phoneProject } = require('./test/support/jestProjects')

const NATIVE_DEVICE = '/apps/mobile/src/device/native/'
const OTHER_SUITES = ['/node_modules/', '/test/browser/', '/test/faults/', '/test/system/']

module.exports = {
  testTimeout: 30_000,
  maxWorkers: '100%',
  testSequencer: './test/support/testSequencer.js',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testRegex: String.raw`\.test\.ts$`,
      testPathIgnorePatterns: [...OTHER_SUITES, NATIVE_DEVICE],
    },
    {
      ...phoneProject,
      displayName: 'phone',
      testRegex: [String.raw`\.test\.tsx$`, String.raw`${NATIVE_DEVICE}.*\.test\.ts$`],
      testPathIgnorePatterns: OTHER_SUITES,
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
      },
    },
  ],
}
