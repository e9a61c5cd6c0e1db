import { randomUUID } from 'node:crypto'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'

import { readProse } from '@farperch/mobile/src/db/readProse'

import { chatOn } from '../support/chatApp'
import { openNodeSocket } from '../support/nodeSocket'
import { startApp } from '../support/testApp'
import { startTestBridge } from '../support/testBridge'
import { createTestPhone } from '../support/testPhone'
import { until } from '../support/until'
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

test('a chat goes from the phone to the desk and back, with each turn once and in order', async () => {
  const programs = { 'codex-acp': await prepareRealCodex() }
  const bridge = await startTestBridge({ programs, files: { 'Tides/Package.swift': '' } })
  const { pair, mac } = await startApp(await createTestPhone(openNodeSocket))
  await pair(bridge.bridge.invite().pairingString)
  const { sessions, history, chat } = mac()
  const session = () => sessions.store.getState().current
  const ask = (text) =>
    chatOn(mac())
      .send(text)
      .then(() => chatOn(mac()).reply('complete'))
  await until(() => session().agentId === agentId && mac().projects.store.getState().projects[0])

  await ask('Drop the table?')
  await history.deskChats.handBack(session())
  const desk = await startTestBridge({ programs, roots: [bridge.root] })
  const { projectPath, remoteSessionId } = session()
  await openWireSession(await desk.connect()).ask('yes, but keep the old table', {
    agentId,
    projectPath,
    remoteSessionId,
  })
  await desk.bridge.close()
  await ask('yes')

  const counts = [
    await history.deskChats.catchUp(session()),
    await history.deskChats.catchUp(session()),
  ]

  const { turns } = chat.transcriptStore.getState()
  const prompts = ['Drop the table?', 'yes, but keep the old table', 'yes']
  expect(turns.map(({ prompt, reply }) => [prompt.text, readProse(reply.parts)])).toEqual(
    prompts.map((prompt) => [prompt, `The mock model heard: ${prompt}`]),
  )
  expect(counts).toEqual([1, 0])
  expect(
    readdirSync(join(bridge.dataFolder, 'turns')).filter((name) => name.endsWith('.jsonl')),
  ).toHaveLength(3)
})
