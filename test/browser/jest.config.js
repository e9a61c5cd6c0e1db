const { nodeProject } = require('../support/jestProjects')

module.exports = {
  ...nodeProject,
  testRegex: String.raw`/test/browser/.*\.test\.ts$`,
  testEnvironment: '<rootDir>/test/browser/environment.js',
  globalSetup: '<rootDir>/test/browser/startDemo.ts',
  globalTeardown: '<rootDir>/test/browser/stopDemo.ts',
  testTimeout: 120_000,
}
