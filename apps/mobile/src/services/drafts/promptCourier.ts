import type { Result } from '@farperch/protocol'

import type { Session } from '../../db/sessionTable'
import type { Turn } from '../../db/turnShapes'
import type { ChatOptionService } from '../chatOptions/chatOptionService'
import type { Connection } from '../connection/connection'

/** Gives the bridge's answer, or nothing if the prompt stopped being wanted before it was sent. */
export type DeliverPrompt = (
  session: Session,
  turn: Turn,
  isWanted: () => boolean,
) => Promise<Result<'agent.send'> | undefined>

interface Dependencies {
  connection: Connection
  chatOptions: ChatOptionService
}

export function createPromptCourier({ connection, chatOptions }: Dependencies): DeliverPrompt {
  return async (session, { id: turnId, prompt }, isWanted) => {
    if (!isWanted()) return undefined

    return connection.call('agent.send', {
      ...chatOptions.describeChat(session),
      turnId,
      text: prompt.text,
    })
  }
}
