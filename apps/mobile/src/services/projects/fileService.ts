import { type FileImage, FOLDER_PAGE_SIZE, type FolderEntry, hasCode } from '@farperch/protocol'

import { findLanguageOfFile } from '../code/languages'
import { isImagePath, resolvePath } from '../common/paths'
import type { Connection } from '../connection/connection'
import { projectKey, type Queries } from '../connection/queries'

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

  async function readFile(path: string): Promise<FileContent> {
    const reading = isImagePath(path)
      ? connection.call('fs.image', { path }).then((image) => ({ image }))
      : connection.call('fs.read', { path })

    const [content, { size }] = await Promise.all([reading, connection.call('fs.size', { path })])
    return { ...content, size }
  }

  /** A link may point to a folder, which the bridge rejects with `not_text`, like a binary file. */
  async function read(path: string): Promise<FileContent | { entries: FolderEntry[] }> {
    try {
      return await readFile(path)
    } catch (error) {
      const entries = hasCode(error, 'not_text') && (await listFolder(path).catch(() => undefined))
      if (!entries) throw error

      return { entries }
    }
  }

  function findNames(projectPath: string, query: string) {
    // The bridge caches its file list between keystrokes. This entry is a marker for that cache, so
    // that invalidating the project's queries also makes the bridge list the files again.
    const fileListKey = projectKey(projectPath, 'fileList')
    const relist = queries.client.getQueryState(fileListKey)?.isInvalidated ?? true
    queries.client.setQueryData(fileListKey, true)

    return connection.call('fs.find', { path: projectPath, query, relist })
  }

  function findText(projectPath: string, query: string) {
    return connection.call('fs.search', { path: projectPath, query })
  }

  async function isFile(path: string): Promise<boolean> {
    try {
      await connection.call('fs.size', { path })
      return true
    } catch (error) {
      if (hasCode(error, 'offline')) throw error

      return false
    }
  }

  /** Finds the file at this path, or else the project's only file whose path ends with it. */
  async function locate(projectPath: string, name: string): Promise<string | null> {
    const path = resolvePath(projectPath, name)
    if (await isFile(path)) return path
    // Code such as `tides.count` is not worth listing the project's files for.
    if (!findLanguageOfFile(name) && !isImagePath(name)) return null

    const suffix = `/${name}`.normalize('NFC')
    const matches = await findNames(projectPath, name)
    const [first, second] = matches.filter((match) => match.path.normalize('NFC').endsWith(suffix))
    return first && !second ? first.path : null
  }

  const locationQuery = (projectPath: string, name: string) => ({
    queryKey: projectKey(projectPath, 'location', name),
    queryFn: () => locate(projectPath, name),
    staleTime: Infinity,
  })

  return { listFolder, read, locate, locationQuery, findNames, findText }
}
