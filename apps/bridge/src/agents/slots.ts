import { type AgentId, DEFAULT_AGENT_LABELS } from '@farperch/protocol'

import type { Config } from '../config'

/** One of the four agent slots: how to run, install and sign in to its agent. */
export interface Slot {
  id: AgentId
  label: string
  command: string
  args: string[]
  howToInstall: string
  howToSignIn: string
  /** The agent's own CLI, if `command` is a separate ACP adapter. */
  adaptedCommand?: string
  /** Followed by a chat's id, this resumes the chat in a terminal. */
  resumeCommand?: string
  /** The mode in which this agent is known to ask before it edits. Cursor has none. */
  askFirstModeId?: string
}

export const BUILT_IN_SLOTS: Record<AgentId, Omit<Slot, 'id' | 'label'>> = {
  terminalAgent: {
    command: 'claude-agent-acp',
    args: [],
    howToInstall:
      'With Node 22 or later, run `npm install -g @agentclientprotocol/claude-agent-acp`',
    howToSignIn: 'Run `claude-agent-acp --cli auth login`',
    adaptedCommand: 'claude',
    resumeCommand: 'claude --resume',
    askFirstModeId: 'default',
  },
  aiEditor: {
    command: 'cursor-agent',
    args: ['acp'],
    howToInstall: 'Install Cursor’s command-line tool from cursor.com/cli',
    howToSignIn: 'Run `cursor-agent login`',
  },
  editorAssistant: {
    command: 'copilot',
    args: ['--acp'],
    howToInstall: 'Run `npm install -g @github/copilot`',
    howToSignIn: 'Run `copilot login`',
    resumeCommand: 'copilot --resume',
    askFirstModeId: 'https://agentclientprotocol.com/protocol/session-modes#agent',
  },
  cliAgent: {
    command: 'codex-acp',
    args: [],
    howToInstall: 'With Node 20 or later, run `npm install -g @agentclientprotocol/codex-acp`',
    howToSignIn: 'Run `codex login`',
    adaptedCommand: 'codex',
    resumeCommand: 'codex resume',
    askFirstModeId: 'read-only',
  },
}

export function slotFor(id: AgentId, config: Config): Slot {
  const builtIn = { id, label: DEFAULT_AGENT_LABELS[id], ...BUILT_IN_SLOTS[id] }
  const custom = config.agents[id]
  if (!custom) return builtIn

  // An entry without its own label is assumed to be the built-in agent at another path.
  const isOtherAgent = custom.label !== undefined && custom.label !== builtIn.label
  return {
    id,
    label: custom.label ?? builtIn.label,
    command: custom.command,
    args: custom.args,
    howToInstall: `Check \`${custom.command}\` in the bridge’s config.json`,
    howToSignIn: isOtherAgent ? 'Sign in to it' : builtIn.howToSignIn,
    resumeCommand: isOtherAgent ? undefined : builtIn.resumeCommand,
    askFirstModeId: isOtherAgent ? undefined : builtIn.askFirstModeId,
  }
}
