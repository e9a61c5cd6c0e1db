import { randomUUID } from 'node:crypto'

import { startTestBridge } from '../support/testBridge'
import { openWireSession, watchTurn } from '../support/wireChat'
import { prepareRealCodex } from './realCodex'

const agentId = 'cliAgent'

/** A bridge of its own plays the desk, so that only Codex remembers the chat. */
async function chatAtDesk(programs, prompts) {
  const desk = await startTestBridge({ programs })
  const { ask } = openWireSession(await desk.connect())
  for (const prompt of prompts) await ask(prompt, { agentId })

  await desk.bridge.close()
  return desk.root
}

async function readTurn(phone, { turnId, prompt }) {
  const turn = watchTurn(phone, turnId)
  await phone.call('agent.follow', { turnId, afterSeq: 0 })
  await turn.chunk('end')
  return { prompt, reply: turn.text() }
}

test('a chat that the real Codex lists is brought over with its history', async () => {
  const programs = { 'codex-acp': await prepareRealCodex() }
  const root = await chatAtDesk(programs, ['Why is it blank?', 'Où est le café?'])
  const mac = await startTestBridge({ programs, roots: [root] })
  const phone = await mac.connect()
  const [listed] = await phone.call('agent.deskChats', { agentId })

  const { turns } = await phone.call('agent.import', {
    ...listed,
    agentId,
    sessionId: randomUUID(),
  })

  expect(await Promise.all(turns.map((turn) => readTurn(phone, turn)))).toEqual([
    { prompt: 'Why is it blank?', reply: 'The mock model heard: Why is it blank?' },
    { prompt: 'Où est le café?', reply: 'The mock model heard: Où est le café?' },
  ])
})
