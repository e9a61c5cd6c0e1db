import { DocumentDirectoryPath, exists, unlink } from '@dr.pogodin/react-native-fs'

import type { Files } from '../files'

const toAbsolute = (path: string) => `${DocumentDirectoryPath}/attachments/${path}`

export const files: Files = {
  async remove(path) {
    if (await exists(toAbsolute(path))) await unlink(toAbsolute(path))
  },
}
