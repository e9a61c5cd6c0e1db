const { nodeProject } = require('../support/jestProjects')

module.exports = {
  ...nodeProject,
  testRegex: String.raw`/test/faults/.*\.test\.ts$`,
  testTimeout: 180_000,
}
