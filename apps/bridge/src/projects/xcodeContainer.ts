import type { Dirent } from 'node:fs'
import { basename, extname, join } from 'node:path'

import { readEntriesOrNone } from './sourceFolders'

export interface XcodeContainer {
  kind: 'workspace' | 'project' | 'package'
  /** The .xcworkspace, the .xcodeproj, or the package's folder. */
  path: string
  /** The folder that contains it: the project's own, or its `ios/`. */
  folder: string
}

export const isIosFolder = (path: string) => basename(path).toLowerCase() === 'ios'

/** Prefers the bundle that is named after its folder. */
function pickBundle(folder: string, entries: Dirent[], extension: string): string | undefined {
  const bundles = entries.filter(
    (entry) => entry.isDirectory() && extname(entry.name) === extension,
  )
  const bundle = bundles.find(({ name }) => name === basename(folder) + extension) ?? bundles[0]
  return bundle && join(folder, bundle.name)
}

function pickWorkspaceOrProject(folder: string, entries: Dirent[]): XcodeContainer | undefined {
  const workspace = pickBundle(folder, entries, '.xcworkspace')
  if (workspace) return { kind: 'workspace', path: workspace, folder }

  const project = pickBundle(folder, entries, '.xcodeproj')
  return project ? { kind: 'project', path: project, folder } : undefined
}

async function findInIosFolder(folder: string, entries: Dirent[]) {
  const ios = entries.find((entry) => entry.isDirectory() && isIosFolder(entry.name))
  if (!ios) return undefined

  const iosFolder = join(folder, ios.name)
  return pickWorkspaceOrProject(iosFolder, await readEntriesOrNone(iosFolder))
}

/** Like `findXcodeContainer`, for a folder whose entries are already read. */
export async function findContainerAmong(
  folder: string,
  entries: Dirent[],
): Promise<XcodeContainer | undefined> {
  const bundle = pickWorkspaceOrProject(folder, entries) ?? (await findInIosFolder(folder, entries))
  if (bundle) return bundle

  const isPackage = entries.some(({ name }) => name === 'Package.swift')
  return isPackage ? { kind: 'package', path: folder, folder } : undefined
}

/** Finds what Xcode would open for this project, in its folder or in `ios/`. */
export async function findXcodeContainer(projectPath: string): Promise<XcodeContainer | undefined> {
  return findContainerAmong(projectPath, await readEntriesOrNone(projectPath))
}
