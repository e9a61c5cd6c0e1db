import type { Dirent } from 'node:fs'
import { lstat } from 'node:fs/promises'
import { basename, join, parse, relative } from 'node:path'

import type { FoundProject } from '@farperch/protocol'

import { isWithin } from '../system/roots'
import { listWorktrees } from './listWorktrees'
import { isSourceFolder, readEntriesOrNone } from './sourceFolders'
import { findContainerAmong, isIosFolder, type XcodeContainer } from './xcodeContainer'

const MAX_DEPTH = 6
const SAMPLE_SIZE = 100

const hasGit = (entries: Dirent[]) => entries.some(({ name }) => name === '.git')

/** Many apps have a folder named ios, so such a project is named after its workspace. */
function nameProject(folder: string, container?: XcodeContainer): string {
  return container && isIosFolder(folder) ? parse(container.path).name : basename(folder)
}

/** An app in `ios/` belongs to the folder above, unless only `ios/` is a repository. */
async function findOwnContainer(folder: string, entries: Dirent[]) {
  const container = await findContainerAmong(folder, entries)
  if (!container || container.folder === folder || hasGit(entries)) return container

  return hasGit(await readEntriesOrNone(container.folder)) ? undefined : container
}

async function findUnder(
  folder: string,
  depth: number,
  skippedFolder?: string,
): Promise<FoundProject[]> {
  const entries = await readEntriesOrNone(folder)
  const container = await findOwnContainer(folder, entries)
  const isRepository = hasGit(entries)
  const kind = container?.kind ?? (isRepository ? 'folder' : undefined)
  const name = nameProject(folder, container)
  const here: FoundProject[] = kind ? [{ path: folder, name, kind }] : []

  // An Xcode project's subfolders are part of it, unless it sits directly in a root such as the
  // Desktop, whose subfolders are other projects.
  const ownsItsContents = container !== undefined && (depth > 0 || isRepository)
  if (ownsItsContents || depth === MAX_DEPTH) return here

  const below = await Promise.all(
    entries
      .filter(isSourceFolder)
      .map((entry) => join(folder, entry.name))
      .filter((child) => child !== container?.folder && child !== skippedFolder)
      .map((child) => findUnder(child, depth + 1, skippedFolder)),
  )
  return [...here, ...below.flat()]
}

/** Samples entries breadth-first. Dotfiles are skipped, since the Finder writes its own. */
async function sampleEntries(projectPath: string): Promise<string[]> {
  const folders = [projectPath]
  const sample: string[] = []

  for (const folder of folders) {
    for (const entry of await readEntriesOrNone(folder)) {
      const path = join(folder, entry.name)
      if (isSourceFolder(entry)) folders.push(path)
      if (!entry.name.startsWith('.')) sample.push(path)
      if (sample.length === SAMPLE_SIZE) return sample
    }
  }
  return sample
}

/** Reads only git's index and a sample of files, so a large project costs no more than a small one. */
async function estimateLastChange(projectPath: string): Promise<number> {
  const paths = [join(projectPath, '.git/index'), ...(await sampleEntries(projectPath))]
  const infos = await Promise.all(paths.map((path) => lstat(path).catch(() => undefined)))
  return Math.max(...infos.map((info) => info?.mtimeMs ?? 0))
}

/** Finds the projects in a repository's worktrees, anywhere inside the roots. */
async function findInWorktrees(
  repository: FoundProject,
  known: Map<string, FoundProject>,
  roots: string[],
): Promise<FoundProject[]> {
  const gitFolder = await lstat(join(repository.path, '.git')).catch(() => undefined)
  const worktrees = gitFolder?.isDirectory() ? await listWorktrees(repository.path) : []
  const found: FoundProject[] = []

  for (const { path: top, branch = basename(top) } of worktrees) {
    if (!roots.some((root) => isWithin(root, top))) continue

    for (const { path, kind } of await findUnder(top, 1)) {
      const main = known.get(join(repository.path, relative(top, path))) ?? repository
      found.push({
        path,
        kind,
        name: `${main.name} (${branch})`,
        worktree: { of: main.path, branch },
      })
    }
  }
  return found
}

async function sortByLastChange(projects: FoundProject[]): Promise<FoundProject[]> {
  // One at a time, so that other calls do not queue behind thousands of look-ups.
  const dated = []
  for (const project of projects) {
    dated.push({ project, changedAt: await estimateLastChange(project.path) })
  }
  return dated.sort((one, other) => other.changedAt - one.changedAt).map(({ project }) => project)
}

/** Lists the projects under the roots, most recently changed first, each before its worktrees. */
export async function findProjects(roots: string[], homeFolder: string): Promise<FoundProject[]> {
  // ~/Library is skipped, because reading each app's data triggers a macOS prompt.
  const userLibrary = join(homeFolder, 'Library')
  const found = await Promise.all(roots.map((root) => findUnder(root, 0, userLibrary)))
  const byPath = new Map(found.flat().map((project) => [project.path, project]))

  const searches = [...byPath.values()].map((project) => findInWorktrees(project, byPath, roots))
  const inWorktrees = (await Promise.all(searches)).flat()
  for (const { path } of inWorktrees) byPath.delete(path)

  return (await sortByLastChange([...byPath.values()])).flatMap((project) => [
    project,
    ...inWorktrees.filter(({ worktree }) => worktree?.of === project.path),
  ])
}
