import { useStore } from 'zustand'

import { useAction } from '../../hooks/useAction'
import { useMac } from '../../hooks/useMac'
import { AgentPicker } from './AgentPicker'

/** Switches the Chat tab's agent. */
export function AgentChips() {
  const { sessionStore, sessions } = useMac()
  const selectedId = useStore(sessionStore, ({ current }) => current.agentId)
  const switchTo = useAction(sessions.switchTo)

  return <AgentPicker selectedId={selectedId} onPick={(agentId) => switchTo.run({ agentId })} />
}
