import {
  type Branch,
  type CallName,
  type ChangedFile,
  FarperchError,
  hasCode,
  type Params,
  toBranchName,
  type WorktreeContents,
} from '@farperch/protocol'

import type { Connection } from '../connection/connection'
import type { Queries } from '../connection/queries'
import type { ProjectService } from '../projects/projectService'

const NO_ANSWER_MESSAGE =
  'The connection dropped before the Mac answered, so this may have gone through. Check once it’s back.'

interface Dependencies {
  connection: Connection
  queries: Queries
  projects: ProjectService
}

/** Includes the version of each file that the user saw, so the bridge acts on no other. */
export function toChosenFiles(files: ChangedFile[]) {
  return {
    paths: files.map(({ path }) => path),
    versions: Object.fromEntries(files.map(({ path, version }) => [path, version])),
  }
}

function readBranchName(typed: string): string {
  const name = toBranchName(typed)
  if (name === '') throw new FarperchError('bad_request', 'Enter a name for the branch.')

  return name
}

export function createGitService({ connection, queries, projects }: Dependencies) {
  const { call } = connection

  /** The Mac carries on if the connection drops, so the error says that the outcome is unknown. */
  async function send<Name extends CallName>(name: Name, params: Params<Name>) {
    const wasSent = connection.isConnected()
    try {
      return await call(name, params)
    } catch (error) {
      throw wasSent && hasCode(error, 'offline')
        ? new FarperchError('offline', NO_ANSWER_MESSAGE)
        : error
    }
  }

  /** Invalidates even after a failure, which can still change state: a failed pull has fetched. */
  async function change<Name extends CallName>(
    name: Name,
    params: Params<Name> & { projectPath: string },
  ) {
    try {
      return await send(name, params)
    } finally {
      await queries.invalidateProject(params.projectPath)
    }
  }

  /** A worktree's name in the project list includes its branch. */
  async function refreshIfWorktree(projectPath: string): Promise<void> {
    const project = projects.store.getState().projects.find(({ path }) => path === projectPath)
    if (project?.worktree) await projects.refresh()
  }

  async function createBranch(projectPath: string, typedName: string): Promise<void> {
    await change('git.createBranch', { projectPath, branch: readBranchName(typedName) })
    await refreshIfWorktree(projectPath)
  }

  async function switchTo(projectPath: string, { name, remote }: Branch): Promise<void> {
    await change('git.switch', { projectPath, branch: name, remote })
    await refreshIfWorktree(projectPath)
  }

  /** Returns the project's path in the new worktree. */
  async function addWorktree(projectPath: string, typedName: string): Promise<string> {
    const added = await send('git.addWorktree', { projectPath, branch: readBranchName(typedName) })
    await projects.refresh()
    return added.projectPath
  }

  async function removeWorktree(projectPath: string, shown: WorktreeContents): Promise<void> {
    try {
      await send('git.removeWorktree', { projectPath, version: shown.version })
    } catch (error) {
      await queries.invalidateProject(projectPath)
      throw error
    }
    await projects.refresh()
  }

  return {
    fetchCommit: (projectPath: string, commitId: string) =>
      call('git.show', { projectPath, commitId }),
    fetchHistory: (params: Params<'git.log'>) => call('git.log', params),
    fetchBranchState: (projectPath: string) => call('git.branch', { projectPath }),
    fetchBranches: (projectPath: string) => call('git.branches', { projectPath }),
    fetchDiscards: (projectPath: string) => call('git.discards', { projectPath }),
    fetchWorktreeContents: (projectPath: string) => call('git.worktree', { projectPath }),

    discard: (projectPath: string, files: ChangedFile[]) =>
      change('git.discard', { projectPath, ...toChosenFiles(files) }),
    undoDiscard: (projectPath: string, discardId: string) =>
      change('git.undoDiscard', { projectPath, discardId }),
    fetchRemote: (projectPath: string) => change('git.fetch', { projectPath }),
    pull: (params: Params<'git.pull'>) => change('git.pull', params),
    push: (params: Params<'git.push'>) => change('git.push', params),
    createBranch,
    switchTo,
    addWorktree,
    removeWorktree,
  }
}
