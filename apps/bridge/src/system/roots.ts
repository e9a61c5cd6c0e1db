import { realpath, stat } from 'node:fs/promises'
import { dirname, join, resolve as resolvePath, sep } from 'node:path'

import { FarperchError } from '@farperch/protocol'

import { describeSystemError } from './systemError'

/** The folders that a phone may see. */
export interface Roots {
  /** Real paths, in the order given. */
  folders: string[]
  /** The real path. Rejects with `forbidden` outside the roots, and `not_found` inside them. */
  resolve: (path: string) => Promise<string>
}

export function isWithin(folder: string, path: string): boolean {
  const withSeparator = (each: string) => join(each, sep).normalize('NFC')
  return withSeparator(path).startsWith(withSeparator(folder))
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
  const folders = [...new Set(await Promise.all(givenFolders.map(openRoot)))]

  async function resolve(path: string): Promise<string> {
    const realPath = await realpath(path).catch((error: unknown) => refuseUnreachable(path, error))
    if (folders.some((folder) => isWithin(folder, realPath))) return realPath

    throw new FarperchError('forbidden', 'That is outside the folders that the bridge shares.')
  }

  async function refuseUnreachable(path: string, error: unknown): Promise<never> {
    // Judging the parent first keeps a phone from learning what exists outside the roots.
    await resolve(dirname(resolvePath(path)))
    throw new FarperchError(
      'not_found',
      `That can’t be opened on the Mac: ${describeSystemError(error)}.`,
    )
  }

  return { folders, resolve }
}
