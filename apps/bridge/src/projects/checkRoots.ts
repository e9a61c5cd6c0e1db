import { readdir } from 'node:fs/promises'

import { type SharedRoot, toFarperchError } from '@farperch/protocol'

import { throwOpenError } from '../system/systemError'

async function checkRoot(path: string): Promise<SharedRoot> {
  try {
    await readdir(path).catch(throwOpenError)
    return { path }
  } catch (error) {
    return { path, problem: toFarperchError(error).message }
  }
}

export function checkRoots(folders: string[]): Promise<SharedRoot[]> {
  return Promise.all(folders.map(checkRoot))
}

/** Reading Documents or Desktop triggers a macOS prompt, best shown while the user is there. */
export async function reportRoots(folders: string[]): Promise<string[]> {
  if (folders.length === 0) return ['  ✗ No folder is shared. Name one with --root.']

  const roots = await checkRoots(folders)
  return roots.map(({ path, problem }) =>
    problem ? `  ✗ ${path}: ${problem}` : `  ✓ Sharing ${path}`,
  )
}
