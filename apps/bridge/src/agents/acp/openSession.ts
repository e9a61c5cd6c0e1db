import type { NewSessionResponse } from '@agentclientprotocol/sdk'
import { FarperchError, hasCode } from '@farperch/protocol'

import type { AgentProcess } from './agentProcess'

interface SessionRequest {
  cwd: string
  remoteSessionId?: string
}

async function restore(
  agent: AgentProcess,
  sessionId: string,
  { cwd }: SessionRequest,
): Promise<NewSessionResponse> {
  const { loadSession, sessionCapabilities } = agent.capabilities
  const canSkipReplay = sessionCapabilities?.resume
  if (!canSkipReplay && !loadSession) {
    throw new FarperchError('internal', `${agent.label} can’t reopen a chat.`)
  }

  const method = canSkipReplay ? 'session/resume' : 'session/load'
  return { ...(await agent.request(method, { sessionId, cwd, mcpServers: [] })), sessionId }
}

/** Goes on with the agent's memory of the chat where it has one, and otherwise starts afresh. */
export async function openSession(
  agent: AgentProcess,
  request: SessionRequest,
): Promise<NewSessionResponse> {
  const { cwd, remoteSessionId } = request
  try {
    if (remoteSessionId) return await restore(agent, remoteSessionId, request)
  } catch (error) {
    // A sign-out, a crash or a chat open at the desk will pass, and the memory is still there.
    if (!hasCode(error, 'internal')) throw error
  }
  return agent.request('session/new', { cwd, mcpServers: [] })
}
