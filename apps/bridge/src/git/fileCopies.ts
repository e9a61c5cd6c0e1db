import { createHash } from 'node:crypto'
import { constants, createReadStream } from 'node:fs'
import { copyFile, mkdir, readdir, readlink, rm, rmdir, symlink } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pipeline } from 'node:stream/promises'

import type { Repository } from '../changes/repository'
import { inspect, listParents } from '../changes/workingFiles'

/** Hashes only the contents and the executable bit, so a rewrite by git does not change it. */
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

/** Lists a folder's files recursively. */
export async function listFilesIn(top: string, name: string): Promise<string[]> {
  if (!inspect(top, name)?.isDirectory()) return []

  const names: string[][] = []
  for (const entry of await readdir(join(top, name), { withFileTypes: true })) {
    const inner = join(name, entry.name)
    names.push(entry.isDirectory() ? await listFilesIn(top, inner) : [inner])
  }
  return names.flat()
}

/** Removes files and, as git does, any folders left empty. A folder with files is skipped. */
export async function removeFiles({ top, prefix }: Repository, names: string[]): Promise<void> {
  const innermostFirst = names.toSorted().reverse()

  for (const name of innermostFirst) {
    if (!inspect(top, name) || (await listFilesIn(top, name)).length > 0) continue

    await rm(join(top, name), { recursive: true })
    const parents = listParents(name).filter((parent) => parent.length > prefix.length)
    for (const parent of parents.reverse()) {
      // `rmdir` fails for a folder that is not empty, which is intended.
      await rmdir(join(top, parent)).catch(() => undefined)
    }
  }
}
