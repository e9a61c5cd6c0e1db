import { randomUUID } from 'node:crypto'

import { outlineTurn } from '@farperch/bridge/src/agents/desk/replay'
import type { Handlers } from '@farperch/bridge/src/server/handlers'
import type { AgentId, Chunk, DeskChat, Params } from '@farperch/protocol'

import type { createAgentScript } from './agentScript'

interface Exchange {
  prompt: string
  reply: string
}

interface FakeDeskChat extends DeskChat {
  agentId: AgentId
  history: Exchange[]
}

/** The chats that the agents keep on the Mac. A test adds to `deskChats`. */
export function createHistoryScript(agent: ReturnType<typeof createAgentScript>) {
  const deskChats: FakeDeskChat[] = []
  const chatIdsByTurn = new Map<string, string>()

  function record(sessionId: string, { prompt, reply }: Exchange) {
    const ids = { sessionId, turnId: randomUUID() }
    const chunks: Chunk[] = [
      { ...ids, seq: 1, kind: 'text', text: reply },
      { ...ids, seq: 2, kind: 'end', status: 'complete' },
    ]
    agent.turns.push({ ...ids, chunks })
    return { turnId: ids.turnId, prompt, chunks }
  }

  function importAll({ sessionId, remoteSessionId }: Params<'agent.import'>) {
    const chat = deskChats.find((each) => each.remoteSessionId === remoteSessionId)
    const turns = (chat?.history ?? []).map((exchange) => record(sessionId, exchange))
    for (const { turnId } of turns) chatIdsByTurn.set(turnId, remoteSessionId)
    return { total: turns.length, turns }
  }

  const handlers: Partial<Handlers> = {
    'agent.deskChats': ({ agentId }) => deskChats.filter((chat) => chat.agentId === agentId),
    'agent.import': importAll,
    'agent.history'(params) {
      const { total, turns } = importAll(params)
      const outline = ({ turnId, prompt, chunks }: (typeof turns)[number]) =>
        outlineTurn({ turnId, chunks, promptPieces: [{ content: { type: 'text', text: prompt } }] })
      return { total, turns: turns.map(outline) }
    },
    'agent.saveHistory': ({ turns }) => ({ turnIds: turns.map(({ turnId }) => turnId) }),
    // An imported turn belongs to the chat that it came from.
    async 'agent.follow'(params, peer) {
      const taken = await agent.handlers['agent.follow']?.(params, peer)
      return { remoteSessionId: chatIdsByTurn.get(params.turnId) ?? taken?.remoteSessionId }
    },
    'agent.release': ({ agentId, remoteSessionId }) =>
      agentId === 'terminalAgent' ? { resumeCommand: `claude --resume ${remoteSessionId}` } : {},
  }

  return { handlers, deskChats }
}
