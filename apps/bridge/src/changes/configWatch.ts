import { statSync } from 'node:fs'
import { homedir } from 'node:os'
import { dirname, join, relative, resolve } from 'node:path'

import type { Setting } from './safeGit'
import { FILE_CLOCK_LAG_MS, listParents, versionOf } from './workingFiles'

/** Paths that git and Node resolve alike. With `..`, `~user` or invalid UTF-8 they may differ. */
const PLAIN_PATH = /^(~\/)?(?!.*\.\.)[\w ./-]+$/

interface Location {
  folder: string
  top: string
  gitFolder: string
  ownGitFolder: string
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
 * Returns a check, which starts no process, that git would still find the same repository and
 * config as at `readAt`. The check returns false when it cannot be sure.
 */
export function watchConfig(
  settings: Setting[],
  { folder, top, gitFolder, ownGitFolder }: Location,
  readAt: number,
): () => boolean {
  const foldersUpToTop = ['.', ...listParents(join(relative(top, folder), '.git'))]
  const includes = settings.filter(({ key }) => key.startsWith('include'))
  const paths = [
    ...new Set(settings.flatMap(({ file }) => (file ? resolve(top, file) : []))),
    // An included file may be empty, or not exist yet.
    ...includes.map(({ file = '', value }) =>
      resolve(top, dirname(file), value.replace(/^~/, homedir)),
    ),
    // A folder that gains a `.git`, or a `HEAD` of its own, can become a repository.
    ...foldersUpToTop.flatMap((name) => [join(top, name, '.git'), join(top, name, 'HEAD')]),
    join(gitFolder, 'config'),
    join(ownGitFolder, 'config.worktree'),
    join(ownGitFolder, 'commondir'),
  ]
  const found = paths.map(stat)

  const changedWhileRead = found.some(
    (info) => info?.isFile() && info.ctimeMs >= readAt - FILE_CLOCK_LAG_MS,
  )
  const cannotBeWatched = ({ key, value }: Setting) =>
    key.startsWith('includeif.onbranch') || !PLAIN_PATH.test(value)
  if (changedWhileRead || includes.some(cannotBeWatched)) return () => false

  return () => paths.every((path, index) => versionOf(stat(path)) === versionOf(found[index]))
}
