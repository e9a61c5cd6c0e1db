import { lstat } from 'node:fs/promises'
import { join } from 'node:path'

import { isOwnFolder, readEntriesOrNone } from './ownFolders'

const SAMPLE_SIZE = 100

/** The files and folders nearest the top. Dotfiles are left out, as the Finder writes its own. */
async function sampleEntries(projectPath: string): Promise<string[]> {
  const folders = [projectPath]
  const sample: string[] = []

  for (const folder of folders) {
    for (const entry of await readEntriesOrNone(folder)) {
      const path = join(folder, entry.name)
      if (isOwnFolder(entry)) folders.push(path)
      if (!entry.name.startsWith('.')) sample.push(path)
      if (sample.length === SAMPLE_SIZE) return sample
    }
  }
  return sample
}

/** From git's index and a sample of the project, so that a large one costs no more than a small one. */
export async function estimateLastChange(projectPath: string): Promise<number> {
  const paths = [join(projectPath, '.git/index'), ...(await sampleEntries(projectPath))]
  const infos = await Promise.all(paths.map((path) => lstat(path).catch(() => undefined)))
  return Math.max(...infos.map((info) => info?.mtimeMs ?? 0))
}
