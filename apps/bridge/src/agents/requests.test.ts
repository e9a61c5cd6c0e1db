import { MAX_FRAME_BYTES } from '@farperch/protocol'

import { createRequests } from './requests'

describe('an approval too large to reach the phone', () => {
  function askTooMuch() {
    const chunks = []
    const approval = { kind: 'approval', options: [], detail: 'x'.repeat(MAX_FRAME_BYTES) }
    const requests = createRequests((chunk) => chunks.push(chunk))
    return { chunks, answer: requests.ask(approval, new AbortController().signal) }
  }

  test('does not keep the agent waiting', async () => {
    expect(await askTooMuch().answer).toBeUndefined()
  })

  test('leaves a notice in the chat', () => {
    expect(askTooMuch().chunks).toEqual([
      { kind: 'notice', text: expect.stringContaining('rejected') },
    ])
  })
})
