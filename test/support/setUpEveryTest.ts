import { format } from 'node:util'

import { cleanUpTest } from './afterTest'

// Any logged error or warning fails the test, unless it calls `captureErrors`.
let complaints: string[] = []

function complain(...words: unknown[]): void {
  complaints.push(format(...words))
}

beforeEach(() => {
  complaints = []
  Object.assign(console, { error: complain, warn: complain })
})

afterEach(async () => {
  await cleanUpTest()
  if (complaints.length > 0) throw new Error(`The test logged:\n${complaints.join('\n')}`)
})
