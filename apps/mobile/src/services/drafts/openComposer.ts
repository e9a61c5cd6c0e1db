import { createChatChoiceTable } from '../../db/chatChoiceTable'
import { createDraftTable } from '../../db/draftTable'
import { createChatOptionStore } from '../../stores/chatOptionStore'
import { createDraftStore } from '../../stores/draftStore'
import type { ProjectStore } from '../../stores/projectStore'
import type { SessionStore } from '../../stores/sessionStore'
import { createUploadStore } from '../../stores/uploadStore'
import { createChatOptionService } from '../chatOptions/chatOptionService'
import { keepChatReady } from '../chatOptions/keepChatReady'
import type { MacContext } from '../contexts'
import { createDictationService } from '../dictation/dictationService'
import { createDraftImageService } from '../images/draftImageService'
import { createImageFiles } from '../images/imageFiles'
import { createImageUploader } from '../images/imageUploader'
import type { SessionService } from '../sessions/sessionService'
import { createDraftService } from './draftService'
import { createPromptCourier } from './promptCourier'

interface Dependencies extends MacContext {
  projectStore: ProjectStore
  sessionStore: SessionStore
  sessions: SessionService
}

export async function openComposer(dependencies: Dependencies) {
  const { database, macId, onClose } = dependencies
  const draftTable = createDraftTable(database, macId)
  const chatChoiceTable = createChatChoiceTable(database, macId)
  const stores = {
    draftStore: createDraftStore(await draftTable.readAll()),
    chatOptionStore: createChatOptionStore(await chatChoiceTable.list()),
    uploadStore: createUploadStore(),
  }

  const shared = { ...dependencies, ...stores, imageFiles: createImageFiles(dependencies) }
  const drafts = createDraftService({ ...shared, draftTable })
  const draftImages = createDraftImageService({ ...shared, drafts })
  const dictation = createDictationService({ ...shared, drafts })
  const chatOptions = createChatOptionService({ ...shared, chatChoiceTable })
  const uploadImages = createImageUploader(shared)
  const deliverPrompt = createPromptCourier({ ...shared, chatOptions, uploadImages })

  keepChatReady({ ...shared, chatOptions })
  onClose(dictation.stop)

  return { ...stores, drafts, draftImages, dictation, chatOptions, deliverPrompt }
}
