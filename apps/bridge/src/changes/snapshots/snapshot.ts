import { listNamesBetween } from '../comparison'
import type { Status } from '../gitOutput'
import type { Repository } from '../repository'
import { describeUntracked, listEditedSubmodules, runStatus } from '../uncommitted'
import { inspect, listParents } from '../workingFiles'
import { readCommitted } from './committedFiles'
import { ABSENT, createBudget, type FileState, findFiles, isSameState, UNKNOWN } from './fileStates'

/** Some disks round a file's times down by this much. */
const FILE_TIME_SLACK_MS = 2000

/** A project at one moment: HEAD, and the raw bytes of each file that differs from it. */
export type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>

export interface FileEdit {
  name: string
  before: FileState
  after: FileState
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

/**
 * If a file with no copy, such as an ignored `.env`, has vanished, an old file under a new name may
 * be that one. Deleting it would lose it, so it does not count as new.
 */
function spareMovedFiles(folder: string, snapshot: Snapshot, edits: FileEdit[]): FileEdit[] {
  const removals = edits.filter(({ after }) => after === ABSENT)
  const hasLostFile =
    removals.some(({ before }) => before === UNKNOWN) ||
    [...snapshot.unseenNames].some((name) => !inspect(folder, name))
  if (!hasLostFile) return edits

  const mayBeLostFile = ({ name, before, after }: FileEdit) =>
    before === ABSENT &&
    (inspect(folder, name)?.mtimeMs ?? Infinity) < snapshot.takenAt &&
    !removals.some((removal) => isSameState(removal.before, after))

  return edits.map((edit) => (mayBeLostFile(edit) ? { ...edit, before: UNKNOWN } : edit))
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
    if (cameIntoView && (info?.ctimeMs ?? 0) < snapshot.takenAt - FILE_TIME_SLACK_MS) continue

    const before = findBefore(name) ?? (cameIntoView ? UNKNOWN : ABSENT)
    const after = hasRoom(info?.size) ? read() : UNKNOWN
    if (!isSameState(before, after)) edits.set(name, { name, before, after })
  }

  for (const name of new Set([...snapshot.submodules.keys(), ...submodules.keys()])) {
    if (snapshot.submodules.get(name) === submodules.get(name)) continue

    edits.set(name, { name, before: UNKNOWN, after: UNKNOWN })
  }
  return { branch: status.branch, edits: spareMovedFiles(folder, snapshot, [...edits.values()]) }
}
