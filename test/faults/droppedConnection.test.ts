import { chatOn } from '../support/chatApp'
import { createTestAgent, script } from '../support/createTestAgent'
import { fc } from '../support/properties'
import { startApp } from '../support/testApp'
import { startTestBridge } from '../support/testBridge'
import { createTestPhone } from '../support/testPhone'
import { until } from '../support/until'
import { createFaultyConnection } from './faultyConnection'

const WORDS = Array.from({ length: 40 }, (_, index) => `word ${index} 🌊 `)
const PROMPT = script(...WORDS.map((say) => ({ say })))

async function startChatOnBrittleLink(cutPoints) {
  const agent = createTestAgent()
  const { bridge } = await startTestBridge({ programs: { 'claude-agent-acp': agent.program } })
  const link = createFaultyConnection()
  const { app, mac, pair } = await startApp(await createTestPhone(link.openSocket))
  await pair(bridge.invite().pairingString)

  link.byteBudgets.push(...cutPoints)
  await app.activeMac.reopen()
  return { agent, mac: mac(), cutsLeft: () => link.byteBudgets.length }
}

/** Acts as an impatient user: taps Try now whenever offline, and Retry whenever it shows. */
async function seeTurnThrough(mac) {
  const { send, retry, lastTurn } = chatOn(mac)
  const earlierId = lastTurn()?.id

  return until(async () => {
    const { status } = mac.connectionStore.getState()
    const reply = lastTurn()?.id === earlierId ? undefined : lastTurn().reply

    if (status === 'offline') mac.connection.tryNow()
    if (status === 'connected' && !reply) await send(PROMPT)
    if (status === 'connected' && reply?.status === 'failed') await retry()
    return reply?.status === 'complete' && reply
  })
}

test('a connection cut at 200 random points always gives the exact reply, from one prompt', async () => {
  const { agent, mac, cutsLeft } = await startChatOnBrittleLink(
    fc.sample(fc.noBias(fc.nat(8000)), 200),
  )

  for (let turnCount = 1; cutsLeft() > 0; turnCount += 1) {
    const { parts } = await seeTurnThrough(mac)

    expect({ parts, prompts: agent.received('session/prompt').length }).toMatchObject({
      parts: [{ text: WORDS.join('') }],
      prompts: turnCount,
    })
  }
})
