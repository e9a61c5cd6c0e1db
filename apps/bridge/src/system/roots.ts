import { realpath, stat } from 'node:fs/promises'
import { dirname, join, resolve as resolvePath, sep } from 'node:path'

import { FarperchError } from '@farperch/protocol'

import { describeSystemError, throwOpenError } from './systemError'

/** The folders that a phone may see. */
export interface Roots {
  /** Real paths, in the order given. */
  folders: string[]
  /**
   * Returns the real path. Rejects with `forbidden` outside the roots, whether or not it exists.
   */
  resolve: (path: string) => Promise<string>
}

function holds(folder: string, path: string): boolean {
  return join(path, sep).startsWith(join(folder, sep))
}

/** Compares in NFC, because git may compose accents that are decomposed on disk. */
export function isWithin(folder: string, path: string): boolean {
  return holds(folder.normalize('NFC'), path.normalize('NFC'))
}

async function openRoot(folder: string): Promise<string> {
  const refuse = (cause: string) =>
    new FarperchError('not_found', `Cannot use ${folder} as a root: ${cause}.`)

  const info = await stat(folder).catch((error: unknown) => {
    throw refuse(describeSystemError(error))
  })
  if (!info.isDirectory()) throw refuse('it is not a folder')

  return realpath(folder)
}

export async function openRoots(givenFolders: string[]): Promise<Roots> {
  return createRoots([...new Set(await Promise.all(givenFolders.map(openRoot)))])
}

/** `folders` must be real paths. */
export function createRoots(folders: string[]): Roots {
  async function resolve(givenPath: string): Promise<string> {
    // Resolving `..` first stops a path from probing an outside folder by passing through it.
    const path = resolvePath(givenPath)
    const realPath = await realpath(path).catch((error: unknown) => refuseUnreachable(path, error))
    if (folders.some((folder) => holds(folder, realPath))) return realPath

    throw new FarperchError('forbidden', 'That is outside the folders that the bridge shares.')
  }

  async function refuseUnreachable(path: string, error: unknown): Promise<never> {
    // Checking the parent first keeps a phone from learning what exists outside the roots.
    if (!folders.includes(path)) await resolve(dirname(path))
    return throwOpenError(error)
  }

  return { folders, resolve }
}
