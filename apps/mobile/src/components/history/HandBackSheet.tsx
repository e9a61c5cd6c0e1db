import type { AgentId, Result } from '@farperch/protocol'
import type { UseMutationResult } from '@tanstack/react-query'

import { useAgentLabel } from '../../hooks/sessions/useAgentLabel'
import type { SharedSession } from '../../services/history/deskChatService'
import { MacCommand } from '../code/MacCommand'
import { Text } from '../ui/Text'
import { TransferSheet } from './TransferSheet'

interface Props {
  handBack: UseMutationResult<Result<'agent.release'>, Error, SharedSession>
  agentId: AgentId
}

export function HandBackSheet({ handBack, agentId }: Props) {
  const agentLabel = useAgentLabel(agentId)

  return (
    <TransferSheet title="Continue in a terminal" label="Handing the chat back" transfer={handBack}>
      {({ resumeCommand }) => (
        <>
          <Text tone="secondary">The bridge has let go of this chat.</Text>
          {resumeCommand === undefined ? (
            <Text>Farperch knows no command that resumes it. Look for it in {agentLabel}.</Text>
          ) : (
            <MacCommand command={resumeCommand} />
          )}
          <Text variant="small" tone="faint">
            To see here what is said there, use “Catch up with your Mac”.
          </Text>
        </>
      )}
    </TransferSheet>
  )
}
