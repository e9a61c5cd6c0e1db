import { useStore } from 'zustand'

import { useAction } from '../../hooks/useAction'
import { useMac } from '../../hooks/useMac'
import { AgentPicker } from './AgentPicker'

/** Switches the Chat tab's agent. */
export function AgentChips() {
  const { sessionStore, drafts } = useMac()
  const selectedId = useStore(sessionStore, ({ current }) => current.agentId)
  const switchTo = useAction(drafts.switchTo)

  return <AgentPicker selectedId={selectedId} onPick={(agentId) => switchTo.run({ agentId })} />
}
