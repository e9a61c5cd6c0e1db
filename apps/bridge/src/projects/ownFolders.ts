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

/** Whether it may hold the user's own work. A link is not followed, so a walk cannot loop. */
export function isOwnFolder(entry: Dirent): boolean {
  return (
    entry.isDirectory() &&
    !entry.name.startsWith('.') &&
    !DEPENDENCY_AND_BUILD_FOLDERS.includes(entry.name) &&
    !BUNDLE_NAME.test(entry.name)
  )
}

/** For a walk, which an unreadable folder must not spoil. */
export function readEntriesOrNone(folder: string): Promise<Dirent[]> {
  return readdir(folder, { withFileTypes: true }).catch(() => [])
}
