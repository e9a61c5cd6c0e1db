import type { Params } from '@farperch/protocol'

import type { Session } from '../../db/sessionTable'
import type { SessionService } from '../sessions/sessionService'

export type ChatOptionService = ReturnType<typeof createChatOptionService>

export function createChatOptionService({ sessions }: { sessions: SessionService }) {
  /** How the bridge is to open this session's chat. */
  function describeChat(session: Session): Params<'agent.open'> {
    return {
      agentId: session.agentId,
      sessionId: session.id,
      projectPath: sessions.projectPathOf(session),
      remoteSessionId: session.remoteSessionId ?? undefined,
    }
  }

  return { describeChat }
}
