import type { ContentBlock, SessionUpdate } from '@agentclientprotocol/sdk'
import * as v from 'valibot'

import type { AgentProcess } from './agentProcess'

const steerableSchema = v.object({ steering: v.object({ supported: v.literal(true) }) })
const injectedSchema = v.object({ outcome: v.literal('injected') })
const threadStatusSchema = v.object({
  codex: v.object({ threadStatus: v.object({ type: v.string() }) }),
})

/** Without this, an agent that has just gone idle starts a turn whose end nothing would mark. */
const ONLY_INTO_A_RUNNING_TURN = { steering: { idleBehavior: 'promptRequired' } }

/** Adds a message to the running turn, as Claude Code and Codex allow. Resolves false if it did not join. */
export async function steer(
  agent: AgentProcess,
  sessionId: string,
  prompt: ContentBlock[],
): Promise<boolean> {
  if (!v.is(steerableSchema, agent.extensions)) return false

  const params = { sessionId, prompt, _meta: ONLY_INTO_A_RUNNING_TURN }
  return v.is(injectedSchema, await agent.requestExtension('_session/steering', params))
}

/** Whether the agent is at work, for an update that says so. Only Codex sends these. */
export function readIsBusy({ _meta }: SessionUpdate): boolean | undefined {
  return v.is(threadStatusSchema, _meta) ? _meta.codex.threadStatus.type === 'active' : undefined
}
