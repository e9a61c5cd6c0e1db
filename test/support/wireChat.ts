import { randomUUID } from 'node:crypto'

import type { Chunk, Params } from '@farperch/protocol'

import { createTestAgent, type Quirks } from './createTestAgent'
import { startTestBridge } from './testBridge'
import { until } from './until'
import type { WireClient } from './wireClient'

/** Reads one turn's chunks as this connection has received them. */
export function watchTurn(phone: WireClient, turnId: string) {
  const chunks = () => phone.events('agent.chunk').filter((chunk) => chunk.turnId === turnId)

  return {
    turnId,
    chunks,
    text: () =>
      chunks().reduce((text, chunk) => (chunk.kind === 'text' ? text + chunk.text : text), ''),
    chunk: (kind: Chunk['kind']) => until(() => chunks().find((chunk) => chunk.kind === kind)),
  }
}

export function openWireSession(phone: WireClient, sessionId: string = randomUUID()) {
  const chat = { agentId: 'terminalAgent', sessionId } as const

  async function send(text: string, changes: Partial<Params<'agent.send'>> = {}) {
    const params = { ...chat, turnId: randomUUID(), text, ...changes }
    return { ...(await phone.call('agent.send', params)), ...watchTurn(phone, params.turnId) }
  }

  /** Sends, and waits for the turn's end. */
  async function ask(text: string, changes?: Partial<Params<'agent.send'>>) {
    const turn = await send(text, changes)
    return { ...turn, end: await turn.chunk('end') }
  }

  return { chat, sessionId, send, ask }
}

/** The real bridge with the test agent in its first slot, and a session on a paired connection. */
export async function startWireChat(quirks?: Quirks) {
  const agent = createTestAgent(quirks)
  const mac = await startTestBridge({ programs: { 'claude-agent-acp': agent.program } })
  const phone = await mac.connect()

  return { agent, mac, phone, ...openWireSession(phone) }
}
