import { readdirSync } from 'node:fs'
import { join } from 'node:path'

import { script } from '../../../../test/support/createTestAgent'
import { openWireSession, startWireChat, watchTurn } from '../../../../test/support/wireChat'

const NEVER_ENDS = script({ say: 'Working' }, { waitForCancel: true })

async function revokeWorkingPhone() {
  const { agent, mac, send } = await startWireChat()
  const other = await mac.connect()
  const [turn, otherTurn] = [await send(NEVER_ENDS), await openWireSession(other).send(NEVER_ENDS)]
  await Promise.all([turn.chunk('text'), otherTurn.chunk('text')])
  const queued = await send('Next', { whenBusy: 'queue' })

  await mac.bridge.revoke(mac.bridge.phones()[0].id)
  await other.call('agent.follow', { turnId: turn.turnId, afterSeq: 0 })
  await watchTurn(other, turn.turnId).chunk('end')
  return { agent, mac, turn, queued }
}

test('revoking a phone stops its turn, and no other phone’s', async () => {
  const { agent, turn } = await revokeWorkingPhone()

  expect(agent.received('session/cancel')).toMatchObject([
    { params: { sessionId: turn.remoteSessionId } },
  ])
})

test('a revoked phone’s queue never starts', async () => {
  const { mac, queued } = await revokeWorkingPhone()

  expect(readdirSync(join(mac.dataFolder, 'turns'))).not.toContain(`${queued.turnId}.jsonl`)
})
