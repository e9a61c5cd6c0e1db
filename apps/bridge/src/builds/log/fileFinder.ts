import { existsSync } from 'node:fs'
import { basename, isAbsolute, join, normalize, resolve } from 'node:path'

import { listFiles } from '../../search/listFiles'
import type { Ripgrep } from '../../search/ripgrep'
import { isWithin } from '../../system/roots'

/** Resolves a path printed in a log, if it matches exactly one file of the project. */
export type FindFile = (printedPath: string) => string | undefined

/**
 * Tools print paths relative to where they run, and Swift Testing prints a bare name. So a path
 * that does not resolve from the project's folder is matched by its suffix.
 */
export async function openFileFinder(ripgrep: Ripgrep, folder: string): Promise<FindFile> {
  // If the files cannot be listed, the run still starts, with fewer file links.
  const relativePaths = await listFiles(ripgrep, folder).catch(() => [])
  const pathsByName = new Map<string, string[]>()
  for (const relativePath of relativePaths) {
    const name = basename(relativePath).normalize()
    const sameName = pathsByName.get(name) ?? []
    sameName.push(`/${relativePath}`)
    pathsByName.set(name, sameName)
  }

  return (printedPath) => {
    if (printedPath.includes('node_modules/')) return undefined

    const path = resolve(folder, printedPath)
    if (isWithin(folder, path) && existsSync(path)) return path
    if (isAbsolute(printedPath)) return undefined

    const ending = normalize(`/${printedPath}`).normalize()
    const [match, another] = (pathsByName.get(basename(ending)) ?? []).filter((each) =>
      each.normalize().endsWith(ending),
    )
    return match && !another ? join(folder, match) : undefined
  }
}
