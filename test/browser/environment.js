const { TestEnvironment } = require('jest-environment-node')

/** Adds what the page showed to a failure, which by itself says only what was missing. */
module.exports = class extends TestEnvironment {
  async handleTestEvent({ name, test }) {
    const page = this.global.previewPage
    if (name !== 'test_fn_failure' || !page || page.isClosed()) return

    const shown = await page
      .locator('body')
      .ariaSnapshot({ timeout: 5000 })
      .catch((error) => `Nothing could be read. ${error.message}`)
    test.errors.push(new Error(`The page showed:\n${shown}`))
  }
}
