import { createHash } from 'node:crypto'
import { constants, createReadStream } from 'node:fs'
import { copyFile, mkdir, readlink, rm, rmdir, symlink } from 'node:fs/promises'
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

/** Removes a file or symlink and, as git does, the project's subfolders that this leaves empty. */
export async function removeFile({ top: folder, prefix }: Repository, name: string): Promise<void> {
  const info = inspect(folder, name)
  if (!info || info.isDirectory()) return

  await rm(join(folder, name))
  const parents = listParents(name).filter((parent) => parent.length > prefix.length)
  for (const parent of parents.reverse()) {
    // This fails for a folder that still holds something.
    await rmdir(join(folder, parent)).catch(() => undefined)
  }
}
