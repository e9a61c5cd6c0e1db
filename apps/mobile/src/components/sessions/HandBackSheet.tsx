import { useCallback } from 'react'

import { useAgentLabel } from '../../hooks/useAgentLabel'
import { useMac } from '../../hooks/useMac'
import { useMacLoad } from '../../hooks/useMacLoad'
import type { SharedSession } from '../../services/history/deskChatService'
import { MacCommand } from '../agents/MacCommand'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { SheetWork } from './SheetWork'

interface Props {
  session: SharedSession
  onClose: () => void
}

/** Opening it has the bridge let go of the chat. */
export function HandBackSheet({ session, onClose }: Props) {
  const { deskChats } = useMac()
  const agentLabel = useAgentLabel(session.agentId)
  const released = useMacLoad(useCallback(() => deskChats.handBack(session), [deskChats, session]))

  return (
    <Sheet title="Continue in a terminal" onClose={onClose}>
      <SheetWork loaded={released} label="Handing the chat back">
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
      </SheetWork>
    </Sheet>
  )
}
