import type { Device } from '../../device/device'
import type { UploadStore } from '../../stores/uploadStore'
import type { Attachment, Turn } from '../../types/chat'
import type { Connection } from '../connection/connection'

const PIECE_BYTES = 64 * 1024

/** Uploads a prompt's images, and stops early once `isWanted` returns false. */
export type UploadImages = (
  turn: Pick<Turn, 'id' | 'sessionId' | 'prompt'>,
  isWanted: () => boolean,
) => Promise<void>

interface Dependencies {
  device: Device
  connection: Connection
  uploadStore: UploadStore
}

function cutIntoPieces(image: Attachment) {
  return Array.from({ length: Math.ceil(image.bytes / PIECE_BYTES) }, (_, index) => {
    const offset = index * PIECE_BYTES
    return { image, offset, length: Math.min(PIECE_BYTES, image.bytes - offset) }
  })
}

/** Uploads one piece at a time, so that pings and Stop never wait behind a whole image. */
export function createImageUploader({
  device,
  connection,
  uploadStore,
}: Dependencies): UploadImages {
  return async ({ id: turnId, sessionId, prompt: { images } }, isWanted) => {
    const totalBytes = images.reduce((sum, { bytes }) => sum + bytes, 0)
    let sentBytes = 0

    try {
      for (const { image, offset, length } of images.flatMap(cutIntoPieces)) {
        uploadStore.setState({ [turnId]: sentBytes / totalBytes })
        const data = await device.files.readAsBase64(image.path, offset, length)
        if (!isWanted()) return

        await connection.call('agent.upload', { sessionId, imageId: image.id, offset, data })
        sentBytes += length
      }
    } finally {
      uploadStore.setState({ [turnId]: undefined })
    }
  }
}
