import type { ContentBlock, SessionUpdate } from '@agentclientprotocol/sdk'
import * as v from 'valibot'

import type { AgentProcess } from './agentProcess'

const steerableSchema = v.object({ steering: v.object({ supported: v.literal(true) }) })
const injectedSchema = v.object({ outcome: v.literal('injected') })
const threadStatusSchema = v.object({
  codex: v.object({ threadStatus: v.object({ type: v.string() }) }),
})

/** Without this, steering an agent that has just gone idle starts a turn with no end marker. */
const ONLY_INTO_A_RUNNING_TURN = { steering: { idleBehavior: 'promptRequired' } }

/** Adds a message to the running turn (Claude Code and Codex). Resolves false if it can't. */
export async function steer(
  agent: AgentProcess,
  sessionId: string,
  prompt: ContentBlock[],
): Promise<boolean> {
  if (!v.is(steerableSchema, agent.extensions)) return false

  const params = { sessionId, prompt, _meta: ONLY_INTO_A_RUNNING_TURN }
  return v.is(injectedSchema, await agent.requestExtension('_session/steering', params))
}

/** Reads Codex's thread status from an update. Undefined if the update has none. */
export function readIsBusy({ _meta }: SessionUpdate): boolean | undefined {
  return v.is(threadStatusSchema, _meta) ? _meta.codex.threadStatus.type === 'active' : undefined
}
