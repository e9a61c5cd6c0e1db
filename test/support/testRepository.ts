import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { join } from 'node:path'

import { readCommit } from '@farperch/bridge/src/git/history'
import type { Program } from '@farperch/bridge/src/system/processes'
import type { Params } from '@farperch/protocol'

import { type FileTree, makeTempFolder, writeFiles } from './tempFolder'
import { openTestChanges, shareRoot } from './testChanges'

export const GIT: Program = { command: 'git', args: [] }

const ENVIRONMENT = {
  PATH: process.env.PATH,
  GIT_CONFIG_GLOBAL: '/dev/null',
  GIT_CONFIG_NOSYSTEM: '1',
  GIT_AUTHOR_NAME: 'Tester',
  GIT_COMMITTER_NAME: 'Tester',
  EMAIL: 'tester@example.com',
}

// Starting a process is most of what these tests cost. So a new repository is written as `git init`
// would leave it, and one shell runs the three commands of a commit.
const NEW_REPOSITORY = {
  '.git/HEAD': 'ref: refs/heads/main\n',
  '.git/config': '[core]\nrepositoryFormatVersion = 0\n[maintenance]\nauto = false\n',
}
const COMMIT_ALL = 'git add --all && git commit -q --allow-empty -m "$0" && git rev-parse HEAD'

/** A real repository with no commit yet. The machine's own git settings play no part. */
export function makeRepository(folder: string) {
  const run = (command: string, args: string[]) =>
    execFileSync(command, args, { cwd: folder, env: ENVIRONMENT, stdio: 'pipe' }).toString().trim()
  const git = (...args: string[]) => run('git', args)
  const write = (files: FileTree) => writeFiles(folder, files)
  const at = (name: string) => join(folder, name)

  /** Commits everything in the folder, and returns the commit's id. */
  function commit(files: FileTree, message = 'Start'): string {
    write(files)
    return run('/bin/sh', ['-c', COMMIT_ALL, message])
  }

  write(NEW_REPOSITORY)
  for (const name of ['.git/objects', '.git/refs']) mkdirSync(at(name), { recursive: true })
  return { git, write, commit, at }
}

/**
 * Opens the bridge's real handlers on one repository. `onlyFolder` limits the root to a subfolder.
 */
export async function openTestProject({ onlyFolder = '', hasGit = true } = {}) {
  const repository = makeRepository(join(makeTempFolder(), 'Tides'))
  const projectPath = repository.at(onlyFolder)
  const root = repository.at(onlyFolder || '..')
  mkdirSync(projectPath, { recursive: true })

  const shared = shareRoot(root, hasGit ? GIT : undefined)
  const { handlers, ...turns } = await openTestChanges(shared, projectPath)
  const peer = {
    phoneId: 'phone',
    signal: new AbortController().signal,
    emit: () => Promise.resolve(),
  }

  return {
    ...repository,
    ...turns,
    root,
    previewUndo: (turnId: string) => handlers['agent.previewUndo']({ turnId }, peer),
    undo: (turnId: string) => handlers['agent.undo']({ turnId }, peer),
    redo: (turnId: string) => handlers['agent.redo']({ turnId }, peer),
    status: async (path = projectPath) =>
      (await handlers['git.status']({ projectPath: path }, peer)).repository,
    show: async (commitId: string) =>
      readCommit(await shared.repositories.open(projectPath), commitId),
    branchChanges: () => handlers['git.branchChanges']({ projectPath }, peer),
    diff: (name: string, more: Partial<Params<'git.diff'>> = {}) =>
      handlers['git.diff']({ projectPath, path: repository.at(name), ...more }, peer),
  }
}
