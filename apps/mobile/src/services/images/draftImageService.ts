import { MAX_IMAGE_BYTES, MAX_PROMPT_IMAGES } from '@farperch/protocol'

import type { Attachment } from '../../db/turnShapes'
import type { Device } from '../../device/device'
import type { PhotoSource, PickedPhoto } from '../../device/photos'
import type { DraftService } from '../drafts/draftService'
import type { SessionService } from '../sessions/sessionService'
import { formatBytes } from '../text/format'
import type { ImageFiles } from './imageFiles'

const LIMIT_MESSAGE = `A message can have at most ${MAX_PROMPT_IMAGES} images.`

interface Dependencies {
  device: Device
  drafts: DraftService
  sessions: SessionService
  imageFiles: ImageFiles
}

export function createDraftImageService({ device, drafts, sessions, imageFiles }: Dependencies) {
  const roomIn = (sessionId: string) => MAX_PROMPT_IMAGES - drafts.read(sessionId).images.length

  /** Gives the reason, if the photo is refused. */
  async function add(sessionId: string, photo: PickedPhoto): Promise<string | undefined> {
    if (roomIn(sessionId) === 0) return LIMIT_MESSAGE
    if (photo.bytes > MAX_IMAGE_BYTES)
      return `${photo.name} is over the limit of ${formatBytes(MAX_IMAGE_BYTES)}.`

    const image = await imageFiles.save(photo, sessionId).catch(() => undefined)
    if (!image) return `${photo.name} couldn’t be read as an image.`

    // The session may have been deleted while the photo was being scaled.
    const images = [...drafts.read(sessionId).images, image]
    await (sessions.find(sessionId)
      ? drafts.change(sessionId, { images })
      : device.files.remove(image.path))
    return undefined
  }

  /** Adds what the user picks to the draft, and gives the reasons for whatever was left out. */
  async function attach(sessionId: string, source: PhotoSource): Promise<string[]> {
    if (roomIn(sessionId) === 0) return [LIMIT_MESSAGE]

    const refusals = new Set<string>()
    // One at a time, because a decoded photo can take hundreds of megabytes.
    for (const photo of await device.photos.pick(source, roomIn(sessionId))) {
      const refusal = await add(sessionId, photo)
      if (refusal) refusals.add(refusal)
      await device.photos.discard(photo)
    }
    return [...refusals]
  }

  async function remove(sessionId: string, image: Attachment): Promise<void> {
    const images = drafts.read(sessionId).images.filter(({ id }) => id !== image.id)
    await drafts.change(sessionId, { images })
    await device.files.remove(image.path)
  }

  return { attach, remove }
}
