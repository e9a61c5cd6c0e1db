import {
  FarperchError,
  MAX_IMAGE_BYTES,
  MAX_PROMPT_IMAGES,
  type ScreenView,
} from '@farperch/protocol'

import type { Device } from '../../device/device'
import type { PhotoSource, PickedPhoto } from '../../device/photos'
import type { Attachment } from '../../types/chat'
import { formatBytes } from '../common/format'
import type { Connection } from '../connection/connection'
import type { SessionService } from '../sessions/sessionService'
import type { DraftService } from './draftService'
import type { ImageFiles } from './imageFiles'

const LIMIT_MESSAGE = `A message can have at most ${MAX_PROMPT_IMAGES} images.`

export type ImageSource = PhotoSource | 'screen'

interface Dependencies {
  device: Device
  connection: Connection
  drafts: DraftService
  sessions: SessionService
  imageFiles: ImageFiles
}

function describeError(error: unknown, name: string): string {
  if (error instanceof FarperchError) return error.message

  return `${name} couldn’t be saved. Check that this phone has free space.`
}

export function createDraftImageService(dependencies: Dependencies) {
  const { device, connection, drafts, sessions, imageFiles } = dependencies
  const countFreeSlots = (sessionId: string) =>
    MAX_PROMPT_IMAGES - drafts.read(sessionId).images.length

  async function add(sessionId: string, photo: PickedPhoto): Promise<void> {
    if (countFreeSlots(sessionId) <= 0) throw new FarperchError('too_large', LIMIT_MESSAGE)
    if (photo.bytes > MAX_IMAGE_BYTES) {
      const limit = formatBytes(MAX_IMAGE_BYTES)
      throw new FarperchError('too_large', `${photo.name} is over the limit of ${limit}.`)
    }

    await addSaved(sessionId, await imageFiles.save(photo, sessionId))
  }

  async function addSaved(sessionId: string, image: Attachment): Promise<void> {
    // The session may have been deleted while the image was being saved.
    const images = [...drafts.read(sessionId).images, image]
    await (sessions.find(sessionId)
      ? drafts.change(sessionId, { images })
      : device.files.remove(image.path))
  }

  /** Adds the picked images to the draft, and returns the reasons that any were rejected. */
  async function attach(sessionId: string, source: ImageSource): Promise<string[]> {
    if (countFreeSlots(sessionId) <= 0) return [LIMIT_MESSAGE]
    if (source === 'screen') {
      return attachScreen(sessionId).then(
        () => [],
        (error: unknown) => [describeError(error, 'The picture')],
      )
    }

    const rejections = new Set<string>()
    // One at a time, because a decoded photo can take hundreds of megabytes.
    for (const photo of await device.photos.pick(source, countFreeSlots(sessionId))) {
      await add(sessionId, photo).catch((error: unknown) =>
        rejections.add(describeError(error, photo.name)),
      )
      await device.photos.discard(photo)
    }
    return [...rejections]
  }

  /** Adds a new picture of the Mac's screen to the draft. */
  async function attachScreen(sessionId: string, view: ScreenView = {}): Promise<void> {
    if (countFreeSlots(sessionId) <= 0) throw new FarperchError('too_large', LIMIT_MESSAGE)

    const snapshot = await connection.call('screen.snapshot', view)
    await addSaved(sessionId, await imageFiles.saveJpeg(snapshot, sessionId))
  }

  async function remove(sessionId: string, image: Attachment): Promise<void> {
    const images = drafts.read(sessionId).images.filter(({ id }) => id !== image.id)
    await drafts.change(sessionId, { images })
    await device.files.remove(image.path)
  }

  return { attach, attachScreen, remove }
}
