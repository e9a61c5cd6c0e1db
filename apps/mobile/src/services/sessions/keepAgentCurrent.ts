import type { Device } from '../../device/device'
import type { SettingsState, SettingsStore } from '../../stores/settingsStore'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import type { AgentService } from './agentService'
import { isBlank, type SessionService } from './sessionService'

interface Dependencies {
  device: Device
  connection: Connection
  settingsStore: SettingsStore
  agents: AgentService
  sessions: SessionService
  runInBackground: RunInBackground
  onClose: OnClose
}

/** Keeps an empty chat's agent true to the user's default, and to what this Mac has. */
export function keepAgentCurrent(dependencies: Dependencies): void {
  const { device, connection, settingsStore, agents, sessions, runInBackground, onClose } =
    dependencies

  /** Spares the user an empty chat with an agent that this Mac does not have. */
  async function meetAgents(): Promise<void> {
    await agents.refresh()

    const { isEmpty, agentId } = sessions.store.getState().current
    if (isEmpty) await sessions.switchTo({ agentId: agents.pickAvailable(agentId) })
  }

  function followDefaultAgent(settings: SettingsState, before: SettingsState): void {
    if (
      settings.defaultAgent !== before.defaultAgent &&
      isBlank(sessions.store.getState().current)
    ) {
      runInBackground(sessions.switchTo({ agentId: agents.pickDefault() }))
    }
  }

  /** The user may have been at the Mac, installing an agent or signing in. */
  function recheckAgents(isInForeground: boolean): void {
    const isAnyUnavailable = agents.store.getState().agents.some(({ available }) => !available)
    if (isInForeground && isAnyUnavailable) runInBackground(agents.refresh())
  }

  connection.onConnect(() => runInBackground(meetAgents()))
  onClose(settingsStore.subscribe(followDefaultAgent))
  onClose(device.lifecycle.onChange(recheckAgents))
}
