import { createChatChoiceTable } from '../../db/chatChoiceTable'
import { createDraftTable } from '../../db/draftTable'
import type { Database } from '../../device/database'
import type { Device } from '../../device/device'
import type { PlayHaptic } from '../../device/haptics'
import { createChatOptionStore } from '../../stores/chatOptionStore'
import { createDraftStore } from '../../stores/draftStore'
import { createUploadStore } from '../../stores/uploadStore'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import type { ProjectService } from '../projects/projectService'
import type { SessionService } from '../sessions/sessionService'
import { createChatOptionService } from './chatOptionService'
import { createDictationService } from './dictationService'
import { createDraftImageService } from './draftImageService'
import { createDraftService } from './draftService'
import { createImageFiles } from './imageFiles'
import { createImageUploader } from './imageUploader'
import { keepChatReady } from './keepChatReady'
import { createPromptSender } from './promptSender'

interface Dependencies {
  device: Device
  database: Database
  macId: string
  connection: Connection
  projects: ProjectService
  sessions: SessionService
  createId: () => string
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
  onClose: OnClose
}

export type ComposerServices = Awaited<ReturnType<typeof createComposer>>

export async function createComposer(dependencies: Dependencies) {
  const { device, database, macId, connection, projects, sessions } = dependencies
  const { createId, playHaptic, runInBackground, onClose } = dependencies
  const sessionStore = sessions.store
  const draftTable = createDraftTable(database, macId)
  const chatChoiceTable = createChatChoiceTable(database, macId)
  const draftStore = createDraftStore(await draftTable.readAll())
  const chatOptionStore = createChatOptionStore(await chatChoiceTable.list())
  const uploadStore = createUploadStore()

  const imageFiles = createImageFiles({ device, macId, createId })
  const drafts = createDraftService({ draftTable, draftStore, sessionStore, sessions, imageFiles })
  const draftImages = createDraftImageService({ device, connection, drafts, sessions, imageFiles })
  const dictation = createDictationService({
    device,
    draftStore,
    sessionStore,
    drafts,
    playHaptic,
    runInBackground,
  })
  const chatOptions = createChatOptionService({
    connection,
    chatChoiceTable,
    chatOptionStore,
    sessionStore,
    sessions,
  })
  const uploadImages = createImageUploader({ device, connection, uploadStore })
  const sendPrompt = createPromptSender({ connection, sessions, chatOptions, uploadImages })

  keepChatReady({
    connection,
    chatOptions,
    chatOptionStore,
    draftStore,
    projectStore: projects.store,
    sessions,
    runInBackground,
  })
  onClose(dictation.stop)

  return {
    draftStore,
    chatOptionStore,
    uploadStore,
    drafts,
    draftImages,
    imageFiles,
    dictation,
    chatOptions,
    sendPrompt,
  }
}
