import type { HandlersFor } from '@farperch/bridge/src/server/handlers'
import { FarperchError, type fileCalls, type FileImage } from '@farperch/protocol'

function find<Content>(files: Map<string, Content>, path: string): Content {
  const content = files.get(path)
  if (content === undefined) throw new FarperchError('not_found', 'That file is not on the Mac.')

  return content
}

export function createViewerScript() {
  /** A test fills these, by absolute path. */
  const texts = new Map<string, string>()
  const images = new Map<string, FileImage>()

  const handlers: HandlersFor<typeof fileCalls> = {
    'fs.read': ({ path }) => ({ text: find(texts, path) }),
    'fs.image': ({ path }) => find(images, path),
    'fs.size'({ path }) {
      const image = images.get(path)
      const bytes = image ? Buffer.from(image.base64, 'base64') : Buffer.from(find(texts, path))
      return { size: bytes.length }
    },
  }

  return { handlers, texts, images }
}
