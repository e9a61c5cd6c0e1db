import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { AgentPicker } from './AgentPicker'

/** Switches the Chat tab's agent. */
export function AgentChips() {
  const { sessions, composer } = useMac()
  const selectedId = useStore(sessions.store, ({ current }) => current.agentId)
  const switchTo = useAction(composer.drafts.switchTo)

  return <AgentPicker selectedId={selectedId} onPick={(agentId) => switchTo.run({ agentId })} />
}
