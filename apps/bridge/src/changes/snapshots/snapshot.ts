import { rm } from 'node:fs/promises'
import { join } from 'node:path'

import { makeOwnerOnlyFolder } from '../../storage/ownerOnly'
import { listNamesBetween } from '../comparison'
import { parseList, type Status } from '../gitOutput'
import type { Repository } from '../repository'
import { describeUntracked, listEditedSubmodules, runStatus } from '../uncommitted'
import { listParents, MAX_FILE_BYTES } from '../workingFiles'
import { ABSENT, type FileState, findFiles, isSameState, UNKNOWN } from './fileStates'

const MAX_SNAPSHOT_BYTES = 64 * 1024 * 1024
const MAX_SNAPSHOT_FILES = 10_000

/** Names go on git's command line, which holds 1 MB on macOS. */
const NAMES_PER_COMMAND = 500
const TREE_ENTRY = /^(\d+) (\w+) (\w+) +(\S+)\t(.+)$/s
const FILTERED_NAME = /([^\0]+)\0filter\0([^\0]*)\0/gy

/** A project at one moment: HEAD, and the raw bytes of each file that differs from it. */
export type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>

export interface FileEdit {
  name: string
  before: FileState
  after: FileState
}

/** Says, for one file after another, whether a snapshot still has room for it. */
function createBudget(): (size?: number) => boolean {
  let bytesLeft = MAX_SNAPSHOT_BYTES
  let filesLeft = MAX_SNAPSHOT_FILES

  return (size) => {
    if (size === undefined) return true
    if (size > Math.min(bytesLeft, MAX_FILE_BYTES) || filesLeft === 0) return false

    bytesLeft -= size
    filesLeft -= 1
    return true
  }
}

function listDirtyNames(folder: string, { changed, conflicted, untracked }: Status): string[] {
  const newFiles = untracked.flatMap((name) => describeUntracked(folder, name))
  return [...new Set([...changed, ...conflicted, ...newFiles.map(({ path }) => path)])]
}

async function readSubmoduleVersions(repository: Repository) {
  const submodules = await listEditedSubmodules(repository)
  return new Map(submodules.map(({ path, version }) => [path, version]))
}

export async function takeSnapshot(repository: Repository) {
  const takenAt = Date.now()
  const [status, submodules] = await Promise.all([
    runStatus(repository),
    readSubmoduleVersions(repository),
  ])

  const hasRoom = createBudget()
  const found = findFiles(repository.folder, listDirtyNames(repository.folder, status))
  const files = new Map(
    found.map(({ name, info, version, read }) => [
      name,
      { version, state: hasRoom(info?.size) ? read() : UNKNOWN },
    ]),
  )
  const unseen = [...status.ignored, ...status.untracked.filter((name) => name.endsWith('/'))]

  return {
    takenAt,
    branch: status.branch,
    headId: status.headId,
    files,
    submodules,
    /** Files and folders that git did not look at, so nothing there is known to be absent. */
    unseenNames: new Set(unseen.map((name) => name.replace(/\/$/, ''))),
  }
}

async function listTreeEntries({ git }: Repository, commitId: string, names: string[]) {
  const lines: string[] = []
  for (let start = 0; start < names.length; start += NAMES_PER_COMMAND) {
    const batch = names.slice(start, start + NAMES_PER_COMMAND)
    lines.push(...parseList(await git('ls-tree', '--long', '-z', commitId, '--', ...batch)))
  }

  return lines.flatMap((line) => {
    const [, mode, type, id, size, name = ''] = TREE_ENTRY.exec(line) ?? []
    return type === 'tree' ? [] : [{ mode, isFile: type === 'blob', id, size: Number(size), name }]
  })
}

/** What a filter such as Git LFS makes of a file is unknown, because the bridge runs no filter. */
async function listFiltered({ run }: Repository, names: string[]): Promise<Set<string>> {
  const input = names.map((name) => `${name}\0`).join('')
  const { stdout } = await run(['check-attr', '--stdin', '-z', 'filter'], { input })

  const answers = [...stdout.toString().matchAll(FILTERED_NAME)]
  const filtered = answers.filter(([, , value]) => value !== 'unspecified' && value !== 'unset')
  return new Set(filtered.map(([, name = '']) => name))
}

/**
 * Those of the files that a commit holds. They are checked out into a scratch folder, through an
 * index of their own, so that they get the line endings that they had on disk.
 */
async function readCommitted(
  repository: Repository,
  commitId: string,
  names: string[],
  scratchFolder: string,
): Promise<Map<string, FileState>> {
  const { run, prefix } = repository
  const entries = await listTreeEntries(repository, commitId, names)
  const states = new Map(entries.map(({ name }) => [name, UNKNOWN]))
  if (entries.length === 0) return states

  const hasRoom = createBudget()
  const filtered = await listFiltered(repository, [...states.keys()])
  const wanted = entries.filter(
    ({ isFile, name, size }) => isFile && !filtered.has(name) && hasRoom(size),
  )
  const input = wanted
    .map(({ mode, id, name }) => `${mode} ${id}\t${join(prefix, name)}\0`)
    .join('')
  const env = { GIT_INDEX_FILE: join(scratchFolder, 'index') }
  const checkout = join(scratchFolder, 'files')

  makeOwnerOnlyFolder(scratchFolder)
  try {
    // A split or a sparse index would write a part of itself into the repository.
    const plainIndex = ['-c', 'core.splitIndex=false', '-c', 'index.sparse=false']
    await run([...plainIndex, 'update-index', '-z', '--index-info'], { input, env })
    await run([...plainIndex, 'checkout-index', '--all', `--prefix=${checkout}/`], { env })

    const wantedNames = wanted.map(({ name }) => name)
    for (const { name, info, read } of findFiles(join(checkout, prefix), wantedNames)) {
      if (info) states.set(name, read())
    }
    return states
  } finally {
    await rm(scratchFolder, { recursive: true, force: true })
  }
}

/** Each file that is no longer as the snapshot found it, and the branch that the project is on now. */
export async function listEditsSince(
  repository: Repository,
  snapshot: Snapshot,
  scratchFolder: string,
): Promise<{ branch: string; edits: FileEdit[] }> {
  const { git, folder } = repository
  const [status, submodules] = await Promise.all([
    runStatus(repository),
    readSubmoduleVersions(repository),
  ])
  const names = new Set([
    ...snapshot.files.keys(),
    ...listDirtyNames(folder, status),
    ...(await listNamesBetween(git, snapshot.headId, status.headId)),
  ])

  const cleanNames = [...names].filter((name) => !snapshot.files.has(name))
  const committed = snapshot.headId
    ? await readCommitted(repository, snapshot.headId, cleanNames, scratchFolder)
    : new Map<string, FileState>()
  const findBefore = (name: string) => snapshot.files.get(name)?.state ?? committed.get(name)
  const wasUnseen = (name: string) =>
    ['', ...listParents(name), name].some(
      (each) => snapshot.unseenNames.has(each) || findBefore(each) === UNKNOWN,
    )

  const hasRoom = createBudget()
  const edits = new Map<string, FileEdit>()
  for (const { name, info, version, read } of findFiles(folder, [...names].sort())) {
    if (snapshot.files.get(name)?.version === version) continue

    // A change to `.gitignore` brings files into view that the turn never touched.
    const cameIntoView = !findBefore(name) && wasUnseen(name)
    if (cameIntoView && (info?.ctimeMs ?? 0) < snapshot.takenAt) continue

    const before = findBefore(name) ?? (cameIntoView ? UNKNOWN : ABSENT)
    const after = hasRoom(info?.size) ? read() : UNKNOWN
    if (!isSameState(before, after)) edits.set(name, { name, before, after })
  }

  for (const name of new Set([...snapshot.submodules.keys(), ...submodules.keys()])) {
    if (snapshot.submodules.get(name) === submodules.get(name)) continue

    edits.set(name, { name, before: UNKNOWN, after: UNKNOWN })
  }
  return { branch: status.branch, edits: [...edits.values()] }
}
