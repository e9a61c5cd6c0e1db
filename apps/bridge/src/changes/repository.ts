import { join, relative } from 'node:path'

import { type ChangedFile, FarperchError, hasCode } from '@farperch/protocol'

import type { FeatureContext } from '../feature'
import { decodeText } from '../files/decodeText'
import { readSmallFile } from '../files/readSmallFile'
import { isWithin } from '../system/roots'
import { type Git, openSafeGit } from './safeGit'

/** A project's view of the repository that it is in. A name is a path from the project's folder. */
export interface Repository {
  /** Runs in the project's folder. */
  git: Git
  /** The way from the repository's top to the project. Usually they are one, and it is empty. */
  prefix: string
  /** Rejects with `forbidden` outside the project. The file need not exist any more. */
  nameOf: (path: string) => Promise<string>
  /** Turns a file's names into paths under the project's, as the phone gave it. */
  locate: (file: ChangedFile) => ChangedFile
  readText: (name: string) => Promise<string>
}

async function askFolder(git: Git, option: string): Promise<string> {
  const output = await git('rev-parse', '--path-format=absolute', option)
  return output.toString().replace(/\n$/, '')
}

async function findFolders(git: Git): Promise<[top: string, history: string] | undefined> {
  try {
    return await Promise.all([
      askFolder(git, '--show-toplevel'),
      askFolder(git, '--git-common-dir'),
    ])
  } catch (error) {
    if (hasCode(error, 'unavailable') && error.message.includes('not a git repository'))
      return undefined

    throw error
  }
}

/** Absent for a project that is not under git. */
export async function findRepository(
  { host, processes, roots }: FeatureContext,
  projectPath: string,
): Promise<Repository | undefined> {
  const folder = await roots.resolve(projectPath)
  const program = await host.findProgram('git')
  if (!program) throw new FarperchError('unavailable', 'Git is not installed on the Mac.')

  const git = await openSafeGit(processes, program, folder)
  const folders = await findFolders(git)
  if (!folders) return undefined

  // A `.git` file or `core.worktree` can lead out of the roots, as a link can.
  const [top] = folders
  const isShared = (path: string) => roots.folders.some((root) => isWithin(root, path))
  if (!folders.every(isShared) || !isWithin(top, folder)) {
    throw new FarperchError(
      'forbidden',
      'This project’s repository is outside the folders that the bridge shares.',
    )
  }

  async function nameOf(path: string): Promise<string> {
    await roots.resolve(path).catch((error: unknown) => {
      if (!hasCode(error, 'not_found')) throw error
    })
    const name = relative(projectPath, path)
    if (name === '' || !isWithin(projectPath, path))
      throw new FarperchError('forbidden', 'That file is not in this project.')

    return name
  }

  return {
    git,
    prefix: relative(top, folder),
    nameOf,
    locate: ({ path, oldPath, ...file }) => ({
      ...file,
      path: join(projectPath, path),
      oldPath: oldPath && join(projectPath, oldPath),
    }),
    readText: async (name) =>
      decodeText(await readSmallFile(await roots.resolve(join(folder, name)))),
  }
}
