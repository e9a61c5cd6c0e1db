import { statSync } from 'node:fs'
import { join, relative, resolve } from 'node:path'

import { listParents, versionOf } from './workingFiles'

/** With one of these, git may read a file that does not exist yet, and so cannot be watched. */
const READS_MORE_FILES = /^(include|extensions\.worktreeconfig)/

interface Location {
  folder: string
  top: string
  gitFolder: string
}

function stat(path: string) {
  try {
    return statSync(path, { throwIfNoEntry: false })
  } catch {
    // Git cannot read it either.
    return undefined
  }
}

/**
 * Gives a check, which starts no process, that git would still find the same repository and read
 * the same config as it did at `readAt`. In doubt it says no.
 */
export function watchConfig(
  settings: { file?: string; key: string }[],
  { folder, top, gitFolder }: Location,
  readAt: number,
): () => boolean {
  const foldersUpToTop = ['.', ...listParents(join(relative(top, folder), '.git'))]
  const paths = [
    ...new Set(settings.flatMap(({ file }) => (file ? resolve(top, file) : []))),
    // A folder that gains a `.git`, or a `HEAD` of its own, can become a repository.
    ...foldersUpToTop.flatMap((name) => [join(top, name, '.git'), join(top, name, 'HEAD')]),
    join(gitFolder, 'config'),
    join(gitFolder, 'commondir'),
  ]
  const found = paths.map(stat)

  const isLinked = gitFolder !== join(top, '.git')
  const changedWhileRead = found.some((info) => info?.isFile() && info.ctimeMs >= readAt)
  if (isLinked || changedWhileRead || settings.some(({ key }) => READS_MORE_FILES.test(key))) {
    return () => false
  }

  return () => paths.every((path, index) => versionOf(stat(path)) === versionOf(found[index]))
}
