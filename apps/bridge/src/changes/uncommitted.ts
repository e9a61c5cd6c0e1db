import { createHash } from 'node:crypto'
import { join } from 'node:path'

import type { ChangedFile } from '@farperch/protocol'

import { compareFolder, listNamesBetween, MAX_LISTED_FILES } from './comparison'
import { describeHead, parseList, parseStatus, type Status } from './gitOutput'
import type { Repository } from './repository'
import { SKIP_INSIDE_SUBMODULES } from './safeGit'
import { ignoreExpectedError, inspect, versionOf } from './workingFiles'

const STATUS = [
  'status',
  '--porcelain=v2',
  '-z',
  '--branch',
  '--no-ahead-behind',
  '--no-renames',
  '--untracked-files=all',
  '--ignored=matching',
  SKIP_INSIDE_SUBMODULES,
]
const SUBMODULE_SETTINGS = ['config', '--file', '.gitmodules', '--list', '-z']
const SUBMODULE_PATH = /^submodule\..+\.path\n(.+)$/

const hashOf = (value: unknown) =>
  createHash('sha1').update(JSON.stringify(value)).digest('base64url')

export async function runStatus({ git, prefix }: Repository): Promise<Status> {
  // Unlike a comparison's, a status's paths are relative to the repository's root.
  const depth = prefix === '' ? 0 : prefix.split('/').length
  return parseStatus((await git(...STATUS, '--', '.')).toString(), depth)
}

/** Lists submodules with edits. Each is opened separately, so that its filters are off too. */
export async function listEditedSubmodules(repository: Repository): Promise<ChangedFile[]> {
  const { git, folder, openInner } = repository
  if (!inspect(folder, '.gitmodules')?.isFile()) return []

  async function describe(name: string): Promise<ChangedFile[]> {
    const inner = await openInner(name)
    const isCheckedOut = inner?.prefix === '' && inner.top.startsWith(`${folder}/`)
    const files = isCheckedOut ? (await listUncommitted(inner)).files : []
    if (files.length === 0) return []

    return [{ path: name, mark: 'modified', note: 'submodule', version: hashOf(files) }]
  }

  const settings = parseList((await git(...SUBMODULE_SETTINGS).catch(ignoreExpectedError)) ?? '')
  const names = settings.flatMap((setting) => SUBMODULE_PATH.exec(setting)?.[1] ?? [])
  const found = await Promise.all(names.map((name) => describe(name).catch(ignoreExpectedError)))
  return found.flatMap((files) => files ?? [])
}

/** Git lists a nested repository as `folder/`. A nested worktree does not count as a change. */
export function describeUntracked(folder: string, name: string): ChangedFile[] {
  if (!name.endsWith('/')) return [{ path: name, mark: 'added' }]

  const isWorktree = inspect(folder, join(name, '.git'))?.isFile()
  return isWorktree ? [] : [{ path: name.slice(0, -1), mark: 'added', note: 'repository' }]
}

function addVersion(folder: string, file: ChangedFile): ChangedFile {
  const info = inspect(folder, file.path)
  // The mark is hashed too, since `git rm --cached` changes it without changing the file.
  const version = hashOf([file.mark, file.oldPath, file.version ?? versionOf(info)])

  return { note: info?.isSymbolicLink() ? 'symlink' : undefined, ...file, version }
}

/**
 * Lists the files that differ from a commit (HEAD by default), conflicts first. Marks and counts
 * come from the same comparison as the diffs. Files past `MAX_LISTED_FILES` get no version.
 */
export async function listUncommitted(repository: Repository, baseId = repository.headId) {
  const { git, folder, headId } = repository
  const comparison = await compareFolder(repository, baseId)
  const [status, { files: compared, counts }, committedNames, submodules] = await Promise.all([
    runStatus(repository),
    comparison.listFiles(),
    listNamesBetween(git, baseId, headId),
    listEditedSubmodules(repository),
  ])

  const byName = new Map<string, ChangedFile>()
  const add = (file: ChangedFile) => byName.set(file.path, { ...file, ...byName.get(file.path) })

  // The index is never refreshed, so the comparison also lists files that were only touched.
  const changedNames = new Set([...status.changed, ...status.conflicted, ...committedNames])
  const differs = ({ path }: ChangedFile) => changedNames.has(path) && (counts?.has(path) ?? true)

  for (const path of status.conflicted) add({ path, mark: 'conflicted' })
  for (const file of compared.filter(differs)) add({ ...file, counts: counts?.get(file.path) })
  for (const file of submodules) add(file)

  const untracked = status.untracked.flatMap((name) => describeUntracked(folder, name))
  for (const file of untracked) add(byName.has(file.path) ? { ...file, note: 'untracked' } : file)

  return {
    branch: describeHead(status.head),
    files: [...byName.values()].map((file, index) =>
      index < MAX_LISTED_FILES ? addVersion(folder, file) : file,
    ),
    untrackedNames: new Set(status.untracked),
    hasCounts: counts !== undefined,
  }
}
