import { type FileImage, FOLDER_PAGE_SIZE, type FolderEntry } from '@farperch/protocol'

import type { Connection } from '../connection/connection'
import { projectKey, type Queries } from '../connection/queries'

const IMAGE_EXTENSION = /\.(png|jpe?g|gif|webp)$/i

type FileContent = { size: number } & ({ text: string } | { image: FileImage })

interface Dependencies {
  connection: Connection
  queries: Queries
}

export function createFileService({ connection, queries }: Dependencies) {
  /** `onFirstPage` lets a folder of several pages fill the screen while the rest loads. */
  async function listFolder(
    path: string,
    onFirstPage?: (entries: FolderEntry[]) => void,
  ): Promise<FolderEntry[]> {
    const entries: FolderEntry[] = []
    for (;;) {
      const page = await connection.call('fs.list', { path, offset: entries.length })
      entries.push(...page)
      if (page.length < FOLDER_PAGE_SIZE) return entries
      if (entries.length === page.length) onFirstPage?.(page)
    }
  }

  async function read(path: string): Promise<FileContent> {
    const reading = IMAGE_EXTENSION.test(path)
      ? connection.call('fs.image', { path }).then((image) => ({ image }))
      : connection.call('fs.read', { path })

    const [content, { size }] = await Promise.all([reading, connection.call('fs.size', { path })])
    return { ...content, size }
  }

  function findNames(projectPath: string, query: string) {
    // The bridge reuses its list of files between keystrokes. This cache entry stands for that list,
    // so whatever invalidates the project's queries also has the bridge list the files again.
    const fileListKey = projectKey(projectPath, 'fileList')
    const relist = queries.client.getQueryState(fileListKey)?.isInvalidated ?? true
    queries.client.setQueryData(fileListKey, true)

    return connection.call('fs.find', { path: projectPath, query, relist })
  }

  function findText(projectPath: string, query: string) {
    return connection.call('fs.search', { path: projectPath, query })
  }

  return { listFolder, read, findNames, findText }
}
