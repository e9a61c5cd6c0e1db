import { createHash } from 'node:crypto'
import { constants, createReadStream } from 'node:fs'
import { copyFile, mkdir, readdir, readlink, rm, rmdir, symlink } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pipeline } from 'node:stream/promises'

import type { Repository } from '../changes/repository'
import { inspect, listParents } from '../changes/workingFiles'

/** The same for the same contents and executable bit, however often git has rewritten the file. */
export async function hashContents(folder: string, name: string): Promise<string> {
  const info = inspect(folder, name)
  if (!info || info.isDirectory()) return 'absent'
  if (info.isSymbolicLink()) return `symlink ${await readlink(join(folder, name))}`
  if (!info.isFile()) return 'special'

  const hash = createHash('sha256')
  await pipeline(createReadStream(join(folder, name)), hash)
  return `${hash.digest('hex')} ${info.mode & constants.S_IXUSR}`
}

/** Copies a file with its mode, or a symlink as a symlink. It never overwrites. */
export async function copyBetween(from: string, to: string, name: string): Promise<void> {
  const [source, target] = [join(from, name), join(to, name)]
  await mkdir(dirname(target), { recursive: true })

  if (inspect(from, name)?.isSymbolicLink()) await symlink(await readlink(source), target)
  else await copyFile(source, target, constants.COPYFILE_EXCL | constants.COPYFILE_FICLONE)
}

/** The names of all the files in a folder, however deep. */
export async function listFilesIn(top: string, name: string): Promise<string[]> {
  if (!inspect(top, name)?.isDirectory()) return []

  const names: string[][] = []
  for (const entry of await readdir(join(top, name), { withFileTypes: true })) {
    const inner = join(name, entry.name)
    names.push(entry.isDirectory() ? await listFilesIn(top, inner) : [inner])
  }
  return names.flat()
}

/** Removes files and, as git does, the subfolders that this leaves empty. A folder with files stays. */
export async function removeFiles({ top, prefix }: Repository, names: string[]): Promise<void> {
  const innermostFirst = names.toSorted().reverse()

  for (const name of innermostFirst) {
    if (!inspect(top, name) || (await listFilesIn(top, name)).length > 0) continue

    await rm(join(top, name), { recursive: true })
    const parents = listParents(name).filter((parent) => parent.length > prefix.length)
    for (const parent of parents.reverse()) {
      // This fails for a folder that still holds something.
      await rmdir(join(top, parent)).catch(() => undefined)
    }
  }
}
