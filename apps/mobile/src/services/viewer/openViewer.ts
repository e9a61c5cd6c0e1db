import type { FileImage } from '@farperch/protocol'

import { createViewerStore } from '../../stores/viewerStore'
import type { MacContext } from '../contexts'

const WRAP_PREFERENCE = 'wrapsLines'
const IMAGE_ENDING = /\.(png|jpe?g|gif|webp)$/i

export type FileContent = { size: number } & ({ text: string } | { image: FileImage })

export function openViewer({ connection, device: { preferences } }: MacContext) {
  const viewerStore = createViewerStore({
    wrapsLines: preferences.read(WRAP_PREFERENCE) !== 'false',
  })

  function toggleWrap(): void {
    const wrapsLines = !viewerStore.getState().wrapsLines
    preferences.write(WRAP_PREFERENCE, String(wrapsLines))
    viewerStore.setState({ wrapsLines })
  }

  async function read(path: string): Promise<FileContent> {
    const reading = IMAGE_ENDING.test(path)
      ? connection.call('fs.image', { path }).then((image) => ({ image }))
      : connection.call('fs.read', { path })

    const [content, { size }] = await Promise.all([reading, connection.call('fs.size', { path })])
    return { ...content, size }
  }

  return { viewerStore, viewer: { read, toggleWrap } }
}
