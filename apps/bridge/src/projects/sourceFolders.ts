import type { Dirent } from 'node:fs'
import { readdir } from 'node:fs/promises'

export const DEPENDENCY_AND_BUILD_FOLDERS = [
  'node_modules',
  'Pods',
  'Carthage',
  'SourcePackages',
  'vendor',
  'venv',
  'DerivedData',
  '.build',
  'build',
  'Build',
  'dist',
  'target',
]

/** Folders that the Finder shows as one file. */
const BUNDLE_NAME =
  /\.(xcodeproj|xcworkspace|xcassets|xcarchive|xcframework|framework|playground|photoslibrary)$/

/** Whether a folder may hold the user's own work. A symlink never counts, so a walk cannot loop. */
export function isSourceFolder(entry: Dirent): boolean {
  return (
    entry.isDirectory() &&
    !entry.name.startsWith('.') &&
    !DEPENDENCY_AND_BUILD_FOLDERS.includes(entry.name) &&
    !BUNDLE_NAME.test(entry.name)
  )
}

/** An unreadable folder counts as empty, so that it does not fail the whole scan. */
export function readEntriesOrNone(folder: string): Promise<Dirent[]> {
  return readdir(folder, { withFileTypes: true }).catch(() => [])
}
