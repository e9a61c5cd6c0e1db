import {
  type Agent,
  AGENT_IDS,
  type AgentId,
  FarperchError,
  toFarperchError,
} from '@farperch/protocol'

import type { Config } from '../config'
import type { Host } from '../host'
import type { Processes, Program } from '../system/processes'
import { type AgentProcess, startAgentProcess } from './acp/agentProcess'
import type { AgentListener } from './acp/clientApp'
import { type Slot, slotFor } from './slots'

export interface Launch {
  agentId: AgentId
  cwd: string
  signal: AbortSignal
  listener?: AgentListener
}

interface Dependencies {
  host: Host
  config: Config
  processes: Processes
  dataFolder: string
}

export type AgentRegistry = ReturnType<typeof createAgentRegistry>

/** Tracks which agents are installed and signed in, and starts them. */
export function createAgentRegistry({ host, config, processes, dataFolder }: Dependencies) {
  const signedOut = new Set<AgentId>()
  const signInChecks = new Map<AgentId, Promise<void>>()
  const slot = (agentId: AgentId) => slotFor(agentId, config)

  async function findAgent({
    label,
    command,
    adaptedCommand,
    howToInstall,
  }: Slot): Promise<Program> {
    const program = await host.findProgram(command)
    if (program) return program

    const lacksOnlyAdapter = adaptedCommand && (await host.findProgram(adaptedCommand))
    const problem = lacksOnlyAdapter ? 'is installed, but its ACP adapter isn’t' : 'isn’t installed'
    throw new FarperchError('unavailable', `${label} ${problem}. ${howToInstall} on your Mac.`)
  }

  async function start({ agentId, ...launch }: Launch): Promise<AgentProcess> {
    const program = await findAgent(slot(agentId))
    const onSignedOut = () => signedOut.add(agentId)
    return startAgentProcess({ ...launch, slot: slot(agentId), program, processes, onSignedOut })
  }

  /** Starts the agent for one short request, and then stops it. */
  async function withAgent<Answer>(
    agentId: AgentId,
    ask: (agent: AgentProcess) => Promise<Answer>,
  ): Promise<Answer> {
    const lifetime = new AbortController()
    try {
      return await ask(await start({ agentId, cwd: dataFolder, signal: lifetime.signal }))
    } finally {
      lifetime.abort()
    }
  }

  async function checkSignIn(agentId: AgentId): Promise<void> {
    try {
      // An agent without `auth/status` reports a sign-out only when a session is created.
      await withAgent(agentId, async (agent) => {
        if (!agent.capabilities.auth?.status) {
          await agent.request('session/new', { cwd: dataFolder, mcpServers: [] })
        }
      })
      signedOut.delete(agentId)
    } finally {
      signInChecks.delete(agentId)
    }
  }

  async function describe(id: AgentId): Promise<Agent> {
    const { label } = slot(id)
    try {
      await findAgent(slot(id))
      // Starting an agent takes a second, so only signed-out agents are checked again.
      if (signedOut.has(id) && !signInChecks.has(id)) signInChecks.set(id, checkSignIn(id))
      await signInChecks.get(id)
      return { id, label, available: true }
    } catch (error) {
      return { id, label, available: false, reason: toFarperchError(error).message }
    }
  }

  return { slot, start, withAgent, list: () => Promise.all(AGENT_IDS.map(describe)) }
}
