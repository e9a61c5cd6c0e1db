import type { Result } from '@farperch/protocol'

import type { Session } from '../../db/sessionTable'
import type { Turn } from '../../types/chat'
import type { Connection } from '../connection/connection'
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
  chatOptions: ChatOptionService
  uploadImages: UploadImages
}

export function createPromptSender({
  connection,
  chatOptions,
  uploadImages,
}: Dependencies): SendPrompt {
  return async (session, turn, isWanted) => {
    // Settled first, so that nothing picked during a slow upload redirects the prompt.
    const chat = chatOptions.describeChat(session)
    const { text, images, filePaths } = turn.prompt

    await chatOptions.pinChoices(session)
    if (images.length > 0) await uploadImages(turn, isWanted)
    if (!isWanted()) return undefined

    const imageIds = images.map(({ id }) => id)
    return connection.call('agent.send', { ...chat, turnId: turn.id, text, imageIds, filePaths })
  }
}
