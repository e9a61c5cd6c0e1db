import { opendir } from 'node:fs/promises'
import { dirname, join, relative } from 'node:path'

import { FarperchError } from '@farperch/protocol'
import { rgPath } from '@vscode/ripgrep'

import { listWorktrees } from '../projects/listWorktrees'
import { DEPENDENCY_AND_BUILD_FOLDERS } from '../projects/sourceFolders'
import type { Processes } from '../system/processes'
import { isWithin, type Roots } from '../system/roots'
import { throwOpenError } from '../system/systemError'

/** A sleeping or disconnected drive can block a read for ever. */
export const SEARCH_TIMEOUT_MS = 10_000

// A user's config could name a preprocessor to run, or follow links out of the roots.
const ALWAYS = ['--no-config', '--no-messages', '--null', '--hidden', '--glob=!{.git,.DS_Store}']

const WITHOUT_GIT = [
  '--no-require-git',
  '--no-ignore-parent',
  ...DEPENDENCY_AND_BUILD_FOLDERS.map((name) => `--glob=!${name}/`),
]

const GLOB_SYNTAX = /[\\*?[\]{}]/g

interface Run {
  /** A real path inside the roots. Output paths are relative to it, and start with `./`. */
  folder: string
  args: string[]
  /** The files to search, each starting with `./`. The default is the whole folder. */
  targets?: string[]
  separator: '\n' | '\0'
  signal: AbortSignal
}

/** Yields ripgrep's records in batches. Leaving the loop kills the process. */
export type Ripgrep = (run: Run) => AsyncGenerator<string[]>

export function createRipgrep(processes: Processes, roots: Roots): Ripgrep {
  async function findRepositoryTop(folder: string): Promise<string | undefined> {
    const gitPath = await roots.resolve(join(folder, '.git')).catch(() => undefined)
    if (gitPath) return folder

    return roots.folders.includes(folder) ? undefined : findRepositoryTop(dirname(folder))
  }

  async function listIgnoreRules(folder: string): Promise<string[]> {
    const top = await findRepositoryTop(folder)
    if (!top) return WITHOUT_GIT

    // A worktree inside the project holds a second copy of every file.
    const inner = (await listWorktrees(top)).filter(({ path }) => isWithin(folder, dirname(path)))
    return inner.map(
      ({ path }) => `--glob=!/${relative(folder, path).replace(GLOB_SYNTAX, '\\$&')}/`,
    )
  }

  return async function* ripgrep({ folder, args, targets = ['.'], separator, signal }) {
    // Checked first, because ripgrep reports an unreadable folder as having no matches.
    const opened = await opendir(folder).catch(throwOpenError)
    await opened.close()

    const ignoreRules = await listIgnoreRules(folder)
    const program = { command: rgPath, args: [...ALWAYS, ...ignoreRules] }
    const child = processes.start(program, [...args, '--', ...targets], { cwd: folder, signal })
    child.stderr.resume()

    try {
      let unfinished = ''
      for await (const text of child.stdout.setEncoding('utf8') as AsyncIterable<string>) {
        const records = (unfinished + text).split(separator)
        unfinished = records.pop() ?? ''
        yield records
      }

      const hasCrashed = (await child.exited) === null && !signal.aborted
      if (hasCrashed) {
        throw new FarperchError(
          'unavailable',
          'Search couldn’t run on the Mac. Run `npm ci` there, and start the bridge again.',
        )
      }
    } finally {
      void child.end()
    }
  }
}
