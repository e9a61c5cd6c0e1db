const { nodeProject, phoneProject } = require('../support/jestProjects')

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'node', testRegex: String.raw`/test/system/.*\.test\.ts$` },
    { ...phoneProject, displayName: 'phone', testRegex: String.raw`/test/system/.*\.test\.tsx$` },
  ],
}
