import { basename, dirname, join } from 'node:path'

import type { FoundProject } from '@farperch/protocol'

import { estimateLastChange } from './lastChange'
import { isOwnFolder, readEntriesOrNone } from './ownFolders'
import { findContainerAmong } from './xcodeContainer'

const MAX_DEPTH = 6

async function findUnder(
  folder: string,
  depth: number,
  userLibrary: string,
): Promise<FoundProject[]> {
  const entries = await readEntriesOrNone(folder)
  const container = await findContainerAmong(folder, entries)
  const isRepository = entries.some(({ name }) => name === '.git')
  const kind = container?.kind ?? (isRepository ? 'folder' : undefined)
  const here: FoundProject[] = kind ? [{ path: folder, name: basename(folder), kind }] : []

  // What lies in an Xcode project is part of it. But one left loose on the Desktop hides nothing.
  const ownsItsContents = container !== undefined && (depth > 0 || isRepository)
  if (ownsItsContents || depth === MAX_DEPTH) return here

  const containerFolder = container && dirname(container.path)
  const below = await Promise.all(
    entries
      .filter(isOwnFolder)
      .map(({ name }) => join(folder, name))
      .filter((child) => child !== containerFolder && child !== userLibrary)
      .map((child) => findUnder(child, depth + 1, userLibrary)),
  )
  return [...here, ...below.flat()]
}

/** Every project under the roots, once each, the most recently changed first. */
export async function findProjects(roots: string[], homeFolder: string): Promise<FoundProject[]> {
  // Looking into other apps' data there would make macOS ask for each.
  const userLibrary = join(homeFolder, 'Library')
  const found = await Promise.all(roots.map((root) => findUnder(root, 0, userLibrary)))
  const byPath = new Map(found.flat().map((project) => [project.path, project]))

  // One at a time, so that other calls do not queue behind thousands of look-ups.
  const dated = []
  for (const project of byPath.values()) {
    dated.push({ project, changedAt: await estimateLastChange(project.path) })
  }
  return dated.sort((one, other) => other.changedAt - one.changedAt).map(({ project }) => project)
}
