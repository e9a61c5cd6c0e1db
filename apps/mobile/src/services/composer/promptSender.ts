import type { Result } from '@farperch/protocol'

import type { Session } from '../../db/sessionTable'
import type { Turn } from '../../types/chat'
import type { Connection } from '../connection/connection'
import type { SessionService } from '../sessions/sessionService'
import type { ChatOptionService } from './chatOptionService'
import type { UploadImages } from './imageUploader'

/** Gives the bridge's answer, or nothing if the prompt stopped being wanted before it was sent. */
export type SendPrompt = (
  session: Session,
  turn: Turn,
  isWanted: () => boolean,
) => Promise<Result<'agent.send'> | undefined>

interface Dependencies {
  connection: Connection
  sessions: SessionService
  chatOptions: ChatOptionService
  uploadImages: UploadImages
}

export function createPromptSender({
  connection,
  sessions,
  chatOptions,
  uploadImages,
}: Dependencies): SendPrompt {
  return async (session, turn, isWanted) => {
    // The project is settled first, so that nothing picked during a slow upload redirects the prompt.
    const { projectPath } = chatOptions.describeChat(session)
    const { text, images, filePaths } = turn.prompt

    await chatOptions.pinChoices(session)
    if (images.length > 0) await uploadImages(turn, isWanted)
    if (!isWanted()) return undefined

    // The options are read last, so that the prompt cannot undo a mode picked during the upload.
    const chat = { ...chatOptions.describeChat(sessions.find(session.id) ?? session), projectPath }
    const imageIds = images.map(({ id }) => id)
    return connection.call('agent.send', { ...chat, turnId: turn.id, text, imageIds, filePaths })
  }
}
