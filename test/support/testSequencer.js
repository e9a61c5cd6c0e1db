const { default: Sequencer } = require('@jest/test-sequencer')

const loadsReactNative = ({ context }) => context.config.displayName.name === 'phone'

/**
 * One worker compiles React Native into Jest's cache while the others run the Node tests. In Jest's
 * own order, every worker would compile the same files at the same time.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests)
    const phoneTests = sorted.filter(loadsReactNative)
    const nodeTests = sorted.filter((test) => !loadsReactNative(test))

    return [...phoneTests.slice(0, 1), ...nodeTests, ...phoneTests.slice(1)]
  }
}
