import type { FileImage } from '@farperch/protocol'

import type { Preferences } from '../../device/preferences'
import type { ViewerStore } from '../../stores/viewerStore'
import type { Connection } from '../connection/connection'

const WRAP_PREFERENCE_NAME = 'wrapsLines'
const IMAGE_ENDING = /\.(png|jpe?g|gif|webp)$/i

type FileContent = { size: number } & ({ text: string } | { image: FileImage })

interface Dependencies {
  connection: Connection
  preferences: Preferences
  viewerStore: ViewerStore
}

export const readWrapsLines = (preferences: Preferences) =>
  preferences.read(WRAP_PREFERENCE_NAME) !== 'false'

export function createViewerService({ connection, preferences, viewerStore }: Dependencies) {
  function toggleWrap(): void {
    const wrapsLines = !viewerStore.getState().wrapsLines
    preferences.write(WRAP_PREFERENCE_NAME, String(wrapsLines))
    viewerStore.setState({ wrapsLines })
  }

  async function read(path: string): Promise<FileContent> {
    const reading = IMAGE_ENDING.test(path)
      ? connection.call('fs.image', { path }).then((image) => ({ image }))
      : connection.call('fs.read', { path })

    const [content, { size }] = await Promise.all([reading, connection.call('fs.size', { path })])
    return { ...content, size }
  }

  return { read, toggleWrap }
}
