import type { Dirent } from 'node:fs'
import { basename, join, parse } from 'node:path'

import type { FoundProject } from '@farperch/protocol'

import { estimateLastChange } from './lastChange'
import { isOwnFolder, readEntriesOrNone } from './ownFolders'
import { findContainerAmong, isIosFolder, type XcodeContainer } from './xcodeContainer'

const MAX_DEPTH = 6

const hasGit = (entries: Dirent[]) => entries.some(({ name }) => name === '.git')

/** Many apps have a folder named ios, so such a project goes by its workspace's name. */
function nameProject(folder: string, container?: XcodeContainer): string {
  return container && isIosFolder(folder) ? parse(container.path).name : basename(folder)
}

/** An app in `ios/` belongs to the folder above, unless that only holds repositories side by side. */
async function findOwnContainer(folder: string, entries: Dirent[]) {
  const container = await findContainerAmong(folder, entries)
  if (!container || container.folder === folder || hasGit(entries)) return container

  return hasGit(await readEntriesOrNone(container.folder)) ? undefined : container
}

async function findUnder(
  folder: string,
  depth: number,
  userLibrary: string,
): Promise<FoundProject[]> {
  const entries = await readEntriesOrNone(folder)
  const container = await findOwnContainer(folder, entries)
  const isRepository = hasGit(entries)
  const kind = container?.kind ?? (isRepository ? 'folder' : undefined)
  const name = nameProject(folder, container)
  const here: FoundProject[] = kind ? [{ path: folder, name, kind }] : []

  // What lies in an Xcode project is part of it. But one left loose on the Desktop hides nothing.
  const ownsItsContents = container !== undefined && (depth > 0 || isRepository)
  if (ownsItsContents || depth === MAX_DEPTH) return here

  const below = await Promise.all(
    entries
      .filter(isOwnFolder)
      .map((entry) => join(folder, entry.name))
      .filter((child) => child !== container?.folder && child !== userLibrary)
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
