import { createWorkQueue, type Result } from '@farperch/protocol'

import type { Session } from '../../db/sessionTable'
import type { Turn } from '../../types/chat'
import type { Connection } from '../connection/connection'
import type { SessionService } from '../sessions/sessionService'
import type { ChatOptionService } from './chatOptionService'
import type { UploadImages } from './imageUploader'

/** Returns the bridge's answer, or undefined if the prompt was cancelled before it was sent. */
export type SendPrompt = (
  session: Session,
  turn: Pick<Turn, 'id' | 'sessionId' | 'prompt'>,
  isWanted: () => boolean,
  whenBusy?: 'queue',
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
  /** A session's prompts go one at a time, so that a short one never overtakes an upload. */
  const sendsBySession = new Map<string, ReturnType<typeof createWorkQueue>>()

  return (session, turn, isWanted, whenBusy) => {
    // The project is read first, so that switching during a slow upload cannot redirect the prompt.
    const { projectPath } = chatOptions.describeChat(session)
    const { text, images, filePaths } = turn.prompt
    const sends = sendsBySession.get(session.id) ?? createWorkQueue()
    sendsBySession.set(session.id, sends)

    return sends.add(async () => {
      await chatOptions.pinChoices(sessions.find(session.id) ?? session)
      if (images.length > 0) await uploadImages(turn, isWanted)
      if (!isWanted()) return undefined

      // The options are read last, so that the prompt cannot undo a mode picked during the upload.
      const chat = {
        ...chatOptions.describeChat(sessions.find(session.id) ?? session),
        projectPath,
      }
      const prompt = { turnId: turn.id, text, imageIds: images.map(({ id }) => id), filePaths }
      return connection.call('agent.send', { ...chat, ...prompt, whenBusy })
    })
  }
}
