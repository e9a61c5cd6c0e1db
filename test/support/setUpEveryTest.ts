import { format } from 'node:util'

import { cleanUpTest } from './afterTest'

// Any logged error or warning fails the test, unless it calls `captureErrors`.
let logged: string[] = []

function record(...args: unknown[]): void {
  logged.push(format(...args))
}

beforeEach(() => {
  logged = []
  Object.assign(console, { error: record, warn: record })
})

afterEach(async () => {
  await cleanUpTest()
  if (logged.length > 0) throw new Error(`The test logged:\n${logged.join('\n')}`)
})
