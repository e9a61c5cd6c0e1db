import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs'

import type { Files } from '../files'

const toAbsolute = (path: string) => `${DocumentDirectoryPath}/attachments/${path}`

/** Creates the file's folder, excluded from iCloud backup, and returns the absolute path. */
export async function prepareToWrite(path: string): Promise<string> {
  const folder = path.slice(0, path.lastIndexOf('/'))
  await mkdir(toAbsolute(folder), { NSURLIsExcludedFromBackupKey: true })
  return toAbsolute(path)
}

export async function unlinkIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath)
}

export const files: Files = {
  uriOf: (path) => `file://${toAbsolute(path)}`,
  readAsBase64: (path, offset, length) => read(toAbsolute(path), length, offset, 'base64'),
  async writeBase64(path, base64) {
    await writeFile(await prepareToWrite(path), base64, 'base64')
    return (await stat(toAbsolute(path))).size
  },
  copy: async (from, to) => copyFile(toAbsolute(from), await prepareToWrite(to)),
  remove: (path) => unlinkIfExists(toAbsolute(path)),
}
