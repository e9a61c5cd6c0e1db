import { existsSync } from 'node:fs'
import { dirname, join, relative } from 'node:path'

import { type ChangedFile, FarperchError, hasCode } from '@farperch/protocol'

import type { Host } from '../host'
import type { Processes, Program } from '../system/processes'
import { isWithin, type Roots } from '../system/roots'
import { watchConfig } from './configWatch'
import { createGitRunner, type Git, listSettings, type RunGit, turnFiltersOff } from './safeGit'

interface Dependencies {
  processes: Processes
  roots: Roots
  host: Pick<Host, 'findProgram'>
}

/** A project's view of its repository. A "name" is a path relative to the project's folder. */
export interface Repository {
  /** Runs a read-only git command in the project's folder. */
  git: Git
  /** Like `git`, for a command that needs input or an environment. */
  run: RunGit
  /** Real paths of the project, the working tree's root and the `.git` that worktrees share. */
  folder: string
  top: string
  gitFolder: string
  /** Holds this worktree's HEAD and index. For the main worktree it is `gitFolder`. */
  ownGitFolder: string
  /** Absent before the first commit. */
  headId?: string
  /** The project's path relative to the repository's root, which is usually empty. */
  prefix: string
  /** False where `core.fileMode` tells git to ignore the executable bit. */
  tracksModes: boolean
  /** Rejects with `forbidden` outside the project. The file need not exist any more. */
  nameOf: (path: string) => Promise<string>
  /** Makes a file's names absolute, under the project path that the phone sent. */
  locate: (file: ChangedFile) => ChangedFile
  /** False once the config's filters, or the project's repository, may have changed. */
  hasSameConfig: () => boolean
  /** Opens a repository inside this one, such as a submodule. */
  openInner: (name: string) => Promise<Repository | undefined>
}

const LOCATION = [
  'rev-parse',
  '--path-format=absolute',
  '--show-toplevel',
  '--git-common-dir',
  '--git-dir',
  '--revs-only',
  'HEAD',
]
const THREE_FOLDERS_AND_ANY_ID = /^(.+)\n(.+)\n(.+)\n(?:([0-9a-f]+)\n)?$/

/** Saves the two processes that git would take to say that there is no repository. */
function mayBeUnderGit(folder: string): boolean {
  const parent = dirname(folder)
  return existsSync(join(folder, '.git')) || (parent !== folder && mayBeUnderGit(parent))
}

async function readLocation(run: RunGit): Promise<string | undefined> {
  try {
    return (await run(LOCATION)).stdout.toString()
  } catch (error) {
    if (hasCode(error, 'unavailable') && error.message.includes('not a git repository')) {
      return undefined
    }

    throw error
  }
}

/** Whether the commit holds anything in the project's folder. */
async function hasCommittedFiles(git: Git, commitId?: string): Promise<boolean> {
  return commitId !== undefined && (await git('ls-tree', commitId)).length > 0
}

async function findName(roots: Roots, projectPath: string, path: string): Promise<string> {
  // Only the folder is resolved, because git does not follow a file that is a symlink.
  await roots.resolve(dirname(path)).catch((error: unknown) => {
    if (!hasCode(error, 'not_found')) throw error
  })
  const name = relative(projectPath, path)
  if (name === '' || !isWithin(projectPath, path)) {
    throw new FarperchError('forbidden', 'That file isn’t in this project.')
  }

  return name
}

function requireRepository(repository?: Repository): Repository {
  if (!repository) throw new FarperchError('not_found', 'This project isn’t under git.')

  return repository
}

export type Repositories = ReturnType<typeof createRepositories>

/** Opens the repository of any project in the roots. */
export function createRepositories({ host, processes, roots }: Dependencies) {
  const lastFound = new Map<string, Repository>()
  const isShared = (path: string) => roots.folders.some((root) => isWithin(root, path))
  const hasGit = async () => (await host.findProgram('git')) !== undefined

  async function requireGit(): Promise<Program> {
    const program = await host.findProgram('git')
    if (!program) throw new FarperchError('unavailable', 'Git isn’t installed on the Mac.')

    return program
  }

  const gitIn = async (folder: string) => createGitRunner(processes, await requireGit(), folder)

  /** Returns undefined for a project that is not under git. */
  async function find(projectPath: string): Promise<Repository | undefined> {
    const folder = await roots.resolve(projectPath)
    if (!mayBeUnderGit(folder)) return undefined

    const openedAt = Date.now()
    const runWithFilters = await gitIn(folder)
    const [settings, location] = await Promise.all([
      listSettings(runWithFilters),
      readLocation(runWithFilters),
    ])
    if (location === undefined) return undefined

    const run = turnFiltersOff(runWithFilters, settings)
    const git: Git = async (...args) => (await run(args)).stdout
    const [, top, gitFolder, ownGitFolder, headId] = THREE_FOLDERS_AND_ANY_ID.exec(location) ?? []
    if (!top || !gitFolder || !ownGitFolder) {
      throw new FarperchError('unavailable', 'This repository has a line break in its path.')
    }

    // Like a symlink, `core.worktree` or a `.git` file can point outside the roots.
    const leadsOut = !isWithin(top, folder) || (isShared(top) && !isShared(gitFolder))
    if (leadsOut) {
      throw new FarperchError(
        'forbidden',
        'This project’s repository is outside the folders that the bridge shares. Add it with `--root`.',
      )
    }

    // A dotfiles repository in the home folder must not claim every project below it.
    if (!isShared(top) && !(await hasCommittedFiles(git, headId))) return undefined

    const repository: Repository = {
      git,
      run,
      folder,
      top,
      gitFolder,
      ownGitFolder,
      headId,
      prefix: relative(top, folder),
      tracksModes: settings.findLast(({ key }) => key === 'core.filemode')?.value !== 'false',
      nameOf: (path) => findName(roots, projectPath, path),
      locate: ({ path, oldPath, ...file }) => ({
        ...file,
        path: join(projectPath, path),
        oldPath: oldPath && join(projectPath, oldPath),
      }),
      hasSameConfig: watchConfig(settings, { folder, top, gitFolder, ownGitFolder }, openedAt),
      openInner: (name) => find(join(folder, name)),
    }
    lastFound.set(projectPath, repository)
    return repository
  }

  /** Returns the cached repository while its config is unchanged, so `headId` may be stale. */
  async function findCached(projectPath: string): Promise<Repository | undefined> {
    const known = lastFound.get(projectPath)
    return known?.hasSameConfig() ? known : find(projectPath)
  }

  return {
    find,
    findCached,
    open: (projectPath: string) => find(projectPath).then(requireRepository),
    openCached: (projectPath: string) => findCached(projectPath).then(requireRepository),
    hasGit,
    requireGit,
    gitIn,
  }
}
