import type { AgentStore } from '../../stores/agentStore'
import type { SessionStore } from '../../stores/sessionStore'
import type { SettingsState } from '../../stores/settingsStore'
import type { AgentService } from '../agents/agentService'
import type { MacContext } from '../contexts'
import { isBlank, type SessionService } from './sessionService'

interface Dependencies extends MacContext {
  agentStore: AgentStore
  agents: AgentService
  sessionStore: SessionStore
  sessions: SessionService
}

/** Keeps an empty chat's agent true to the user's default, and to what this Mac has. */
export function keepAgentCurrent(dependencies: Dependencies): void {
  const { device, connection, settingsStore, runInBackground, onClose } = dependencies
  const { agentStore, agents, sessionStore, sessions } = dependencies

  /** Spares the user an empty chat with an agent that this Mac does not have. */
  async function meetAgents(): Promise<void> {
    await agents.refresh()

    const { isEmpty, agentId } = sessionStore.getState().current
    if (isEmpty) await sessions.switchTo({ agentId: agents.pickAvailable(agentId) })
  }

  function followDefaultAgent(settings: SettingsState, before: SettingsState): void {
    if (settings.defaultAgent !== before.defaultAgent && isBlank(sessionStore.getState().current)) {
      runInBackground(sessions.switchTo({ agentId: agents.pickDefault() }))
    }
  }

  /** The user may have been at the Mac, installing an agent or signing in. */
  function recheckAgents(isInForeground: boolean): void {
    const isAnyUnavailable = agentStore.getState().agents.some(({ available }) => !available)
    if (isInForeground && isAnyUnavailable) runInBackground(agents.refresh())
  }

  connection.onConnect(() => runInBackground(meetAgents()))
  onClose(settingsStore.subscribe(followDefaultAgent))
  onClose(device.lifecycle.onChange(recheckAgents))
}
