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

/** Keeps an empty chat's agent in sync with the user's default and the Mac's available agents. */
export function keepAgentCurrent(dependencies: Dependencies): void {
  const { device, connection, settingsStore, agents, sessions, runInBackground, onClose } =
    dependencies

  /** Also moves an empty chat off an agent that this Mac does not have. */
  async function refreshAgents(): Promise<void> {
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

  connection.onConnect(() => runInBackground(refreshAgents()))
  onClose(settingsStore.subscribe(followDefaultAgent))
  onClose(device.lifecycle.onChange(recheckAgents))
}
