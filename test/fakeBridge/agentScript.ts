import type { Handlers } from '@farperch/bridge/src/server/handlers'
import {
  type Agent,
  AGENT_IDS,
  type Chunk,
  type ChunkBody,
  DEFAULT_AGENT_LABELS,
  FarperchError,
} from '@farperch/protocol'

import type { Emit } from './script'

interface FakeTurn {
  sessionId: string
  turnId: string
  chunks: Chunk[]
}

/** Replays the chunks that a test scripts. The queue and late work need `startRealChat`. */
export function createAgentScript(emit: Emit) {
  const agents: Agent[] = AGENT_IDS.map((id) => ({
    id,
    label: DEFAULT_AGENT_LABELS[id],
    available: true,
  }))
  const turns: FakeTurn[] = []
  const findTurn = (turnId: string) => turns.find((turn) => turn.turnId === turnId)

  /** Sends to the latest turn by default. */
  function send(body: ChunkBody, turn = turns.at(-1)): void {
    if (!turn) throw new Error('No prompt has reached the fake bridge')

    const chunk = {
      sessionId: turn.sessionId,
      turnId: turn.turnId,
      seq: turn.chunks.length + 1,
      ...body,
    }
    turn.chunks.push(chunk)
    emit('agent.chunk', chunk)
  }

  function sendIfKnown(turnId: string, body: ChunkBody) {
    if (findTurn(turnId)) send(body, findTurn(turnId))
    return {}
  }

  function follow(turnId: string, afterSeq: number) {
    const turn = findTurn(turnId)
    if (!turn) throw new FarperchError('not_found', 'This prompt didn’t reach your Mac.')

    for (const chunk of turn.chunks.slice(afterSeq)) emit('agent.chunk', chunk)
    return { remoteSessionId: `remote-${turn.sessionId}` }
  }

  const handlers: Partial<Handlers> = {
    'agent.list': () => agents,
    'agent.send'({ sessionId, turnId }) {
      if (!findTurn(turnId)) turns.push({ sessionId, turnId, chunks: [] })
      return follow(turnId, 0)
    },
    'agent.follow': ({ turnId, afterSeq }) => follow(turnId, afterSeq),
    'agent.stop': ({ turnId }) => sendIfKnown(turnId, { kind: 'end', status: 'stopped' }),
    'agent.answer': ({ turnId, requestId, optionId }) =>
      sendIfKnown(turnId, { kind: 'resolved', requestId, answer: { optionIds: [optionId] } }),
    'agent.choose': ({ turnId, requestId, ...answer }) =>
      sendIfKnown(turnId, { kind: 'resolved', requestId, answer }),
    'agent.forget': () => ({}),
    'agent.openTurns': () => ({ turnIds: [] }),
    'agent.acknowledge': () => ({}),
    'queue.watch': () => ({}),
  }

  return {
    handlers,
    agents,
    turns,
    send,
    say: (text: string) => send({ kind: 'text', text }),
    finish: () => send({ kind: 'end', status: 'complete' }),
  }
}
