import type { ScreenImage } from '@farperch/protocol'

import type { Device } from '../../device/device'
import type { PickedPhoto } from '../../device/photos'
import type { Attachment } from '../../types/chat'

const MAX_EDGE_PX = 2048

interface Dependencies {
  device: Device
  macId: string
  createId: () => string
}

export type ImageFiles = ReturnType<typeof createImageFiles>

/** Images are stored by Mac and then by session, so deleting either folder deletes them. */
export const imageFolderOf = (macId: string, sessionId: string) => `${macId}/${sessionId}`

export function createImageFiles({ device, macId, createId }: Dependencies) {
  const pathOf = (sessionId: string, imageId: string) =>
    `${imageFolderOf(macId, sessionId)}/${imageId}.jpg`

  async function save(photo: PickedPhoto, sessionId: string): Promise<Attachment> {
    const id = createId()
    const path = pathOf(sessionId, id)
    return { id, path, ...(await device.photos.saveAsJpeg(photo, path, MAX_EDGE_PX)) }
  }

  async function saveJpeg(
    { jpeg, width, height }: ScreenImage,
    sessionId: string,
  ): Promise<Attachment> {
    const id = createId()
    const path = pathOf(sessionId, id)
    return { id, path, width, height, bytes: await device.files.writeBase64(path, jpeg) }
  }

  async function copy(image: Attachment, sessionId: string): Promise<Attachment> {
    const id = createId()
    const path = pathOf(sessionId, id)
    await device.files.copy(image.path, path)
    return { ...image, id, path }
  }

  return { save, saveJpeg, copy, remove: (image: Attachment) => device.files.remove(image.path) }
}
