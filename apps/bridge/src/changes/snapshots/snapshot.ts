import type { Stats } from 'node:fs'

import { listNamesBetween } from '../comparison'
import type { Head, Status } from '../gitOutput'
import type { Repository } from '../repository'
import { describeUntracked, listEditedSubmodules, runStatus } from '../uncommitted'
import { FILE_CLOCK_LAG_MS, listParents } from '../workingFiles'
import { readCommitted, readIndex } from './committedFiles'
import {
  ABSENT,
  createBudget,
  type FileState,
  findFiles,
  hashOf,
  isCopy,
  isSameState,
  UNKNOWN,
} from './fileStates'

/** Some disks round a file's times down by this much. */
const FILE_TIME_SLACK_MS = 2000
/** The index keeps only the low 32 bits of an inode number. */
const INODE_RANGE = 2 ** 32

/** A project at one moment: HEAD, the index, and the raw bytes of each file that differs from them. */
export type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>

export interface FileEdit {
  name: string
  before: FileState
  after: FileState
  /** The turn moved this older file here from a place that undo cannot restore. */
  isMovedIn?: boolean
}

interface EarlierFile {
  state: FileState
  inode?: number
}

type FoundEdit = FileEdit & { info?: Stats; oldInode?: number }

const listTrackedNames = ({ changed, conflicted }: Status) => [...changed, ...conflicted]

const listUntrackedNames = (folder: string, { untracked }: Status) =>
  untracked.flatMap((name) => describeUntracked(folder, name)).map(({ path }) => path)

async function readSubmoduleVersions(repository: Repository) {
  const submodules = await listEditedSubmodules(repository)
  return new Map(submodules.map(({ path, version }) => [path, version]))
}

export async function takeSnapshot(repository: Repository) {
  const { folder } = repository
  const takenAt = Date.now()
  const [status, submodules, index] = await Promise.all([
    runStatus(repository),
    readSubmoduleVersions(repository),
    readIndex(repository),
  ])

  const hasRoom = createBudget()
  const names = new Set([...listTrackedNames(status), ...listUntrackedNames(folder, status)])
  const files = new Map(
    findFiles(folder, [...names]).map(({ name, info, version, read }) => [
      name,
      { version, inode: info?.ino, state: hasRoom(info?.size) ? read() : UNKNOWN },
    ]),
  )
  const unseen = [...status.ignored, ...status.untracked.filter((name) => name.endsWith('/'))]

  return {
    takenAt,
    head: status.head,
    index,
    files,
    submodules,
    /** Files and folders that git did not scan, where no file is known to be absent. */
    unseenNames: unseen.map((name) => name.replace(/\/$/, '')),
  }
}

/** An edit in place keeps a file's birth time, so it is checked only for a new name. */
function isOlderThan(takenAt: number, { before, info }: FoundEdit): boolean {
  const times = before === ABSENT ? [info?.mtimeMs, info?.birthtimeMs] : [info?.mtimeMs]
  return !info?.isDirectory() && times.some((time) => time && time < takenAt - FILE_CLOCK_LAG_MS)
}

/** Flags files moved in from an ignored folder or from outside, which an undo must not delete. */
function markMovedIn(edits: FoundEdit[], takenAt: number): FileEdit[] {
  const oldFiles = edits.filter((edit) => !edit.isMovedIn && isOlderThan(takenAt, edit))
  if (oldFiles.length === 0) return edits

  const restorable = edits.filter(
    ({ before, after, isMovedIn }) => isCopy(before) && after !== UNKNOWN && !isMovedIn,
  )
  const inodes = new Set(restorable.map(({ oldInode = 0 }) => oldInode % INODE_RANGE))
  const hashes = new Set(restorable.map(({ before }) => hashOf(before)))
  const hasRestorableSource = ({ info, after }: FoundEdit) =>
    (info !== undefined && inodes.has(info.ino % INODE_RANGE)) || hashes.has(hashOf(after))

  const movedIn = new Set(oldFiles.filter((edit) => !hasRestorableSource(edit)))
  if (movedIn.size === 0) return edits

  // A flagged name is not restored, so the file that was moved away from it must be kept too.
  const marked = edits.map((edit) => (movedIn.has(edit) ? { ...edit, isMovedIn: true } : edit))
  return markMovedIn(marked, takenAt)
}

/** With `core.fileMode` off, git's mode says nothing about the file's real permissions. */
function withModeOf(after: FileState, committed: FileState): FileState {
  return committed.kind === 'file' && after.kind === 'file'
    ? { ...committed, permissions: after.permissions }
    : committed
}

/** Returns the files that have changed since the snapshot, and the current HEAD. */
export async function listEditsSince(
  repository: Repository,
  snapshot: Snapshot,
  scratchFolder: string,
): Promise<{ head: Head; edits: FileEdit[] }> {
  const { git, folder, tracksModes } = repository
  const [status, submodules] = await Promise.all([
    runStatus(repository),
    readSubmoduleVersions(repository),
  ])
  const trackedNames = new Set([
    ...listTrackedNames(status),
    ...(await listNamesBetween(git, snapshot.head.id, status.head.id)),
  ])
  const cleanNames = [...trackedNames].filter((name) => !snapshot.files.has(name))

  const earlier = new Map<string, EarlierFile>(snapshot.files)
  const unseenNames = new Set(snapshot.unseenNames)
  for (const file of await readCommitted(repository, snapshot.index, cleanNames, scratchFolder)) {
    if (file.isWatched) earlier.set(file.name, file)
    else unseenNames.add(file.name)
  }
  const wasUnseen = (name: string) =>
    ['', ...listParents(name), name].some(
      (each) => unseenNames.has(each) || earlier.get(each)?.state === UNKNOWN,
    )

  // Tracked files come first, so that many new files cannot use up the budget.
  const names = [...trackedNames, ...snapshot.files.keys(), ...listUntrackedNames(folder, status)]
  const hasRoom = createBudget()
  const edits = new Map<string, FoundEdit>()
  for (const { name, info, version, read } of findFiles(folder, [...new Set(names)])) {
    if (snapshot.files.get(name)?.version === version) continue

    // A change to `.gitignore` can expose files that the turn never touched.
    const cameIntoView = !earlier.has(name) && wasUnseen(name)
    if (cameIntoView && (info?.ctimeMs ?? 0) < snapshot.takenAt - FILE_TIME_SLACK_MS) continue

    const { state, inode } = earlier.get(name) ?? { state: cameIntoView ? UNKNOWN : ABSENT }
    const after = hasRoom(info?.size) ? read() : UNKNOWN
    const before = tracksModes || snapshot.files.has(name) ? state : withModeOf(after, state)
    if (!isSameState(before, after)) edits.set(name, { name, before, after, info, oldInode: inode })
  }

  for (const name of new Set([...snapshot.submodules.keys(), ...submodules.keys()])) {
    if (snapshot.submodules.get(name) === submodules.get(name)) continue

    edits.set(name, { name, before: UNKNOWN, after: UNKNOWN })
  }

  const sorted = [...edits.values()].sort((one, other) => (one.name < other.name ? -1 : 1))
  return { head: status.head, edits: markMovedIn(sorted, snapshot.takenAt) }
}
