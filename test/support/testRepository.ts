import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { join } from 'node:path'

import { requireRepository } from '@farperch/bridge/src/changes/repository'
import { readCommit } from '@farperch/bridge/src/git/history'
import { createProcesses, type Program } from '@farperch/bridge/src/system/processes'
import { openRoots } from '@farperch/bridge/src/system/roots'
import type { Params } from '@farperch/protocol'

import { afterTest } from './afterTest'
import { type FileTree, makeTempFolder, writeFiles } from './tempFolder'
import { openTestChanges } from './testChanges'

const GIT: Program = { command: 'git', args: [] }
const SETTINGS = ['user.name=Tester', 'user.email=tester@example.com', 'maintenance.auto=false']
const OPTIONS = SETTINGS.flatMap((setting) => ['-c', setting])

/** A real repository with no commit yet. The machine's own git settings play no part. */
export function makeRepository(folder: string) {
  const env = { PATH: process.env.PATH, GIT_CONFIG_GLOBAL: '/dev/null', GIT_CONFIG_NOSYSTEM: '1' }
  const git = (...args: string[]) =>
    execFileSync('git', [...OPTIONS, ...args], { cwd: folder, env, stdio: 'pipe' })
      .toString()
      .trim()
  const write = (files: FileTree) => writeFiles(folder, files)

  /** Commits everything in the folder, and gives the commit's id. */
  function commit(files: FileTree, message = 'Start'): string {
    write(files)
    git('add', '--all')
    git('commit', '--quiet', '--allow-empty', '--message', message)
    return git('rev-parse', 'HEAD')
  }

  mkdirSync(folder, { recursive: true })
  git('init', '--initial-branch=main', '--template=')
  return { git, write, commit, at: (name: string) => join(folder, name) }
}

/** The bridge's own handlers for one repository. Given `onlyFolder`, they share no more of it. */
export async function openTestProject({ onlyFolder = '', hasGit = true } = {}) {
  const repository = makeRepository(join(makeTempFolder(), 'Tides'))
  const projectPath = repository.at(onlyFolder)
  const root = repository.at(onlyFolder || '..')
  mkdirSync(projectPath, { recursive: true })

  const processes = createProcesses()
  afterTest(processes.endAll)

  const host = { findProgram: () => Promise.resolve(hasGit ? GIT : undefined) }
  const context = { host, processes, roots: await openRoots([root]) }
  const { handlers, ...turns } = await openTestChanges(context, projectPath)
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
      readCommit(await requireRepository(context, projectPath), commitId),
    branchChanges: () => handlers['git.branchChanges']({ projectPath }, peer),
    diff: (name: string, more: Partial<Params<'git.diff'>> = {}) =>
      handlers['git.diff']({ projectPath, path: repository.at(name), ...more }, peer),
  }
}
