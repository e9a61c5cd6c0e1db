import { format } from 'node:util'

import { cleanUpTest } from './afterTest'

// Each Node child would parse these certificates as it starts, and no test uses TLS.
delete process.env.NODE_EXTRA_CA_CERTS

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
