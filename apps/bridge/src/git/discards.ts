import { type ChangedFile, FarperchError, type Params } from '@farperch/protocol'

import { findBase } from '../changes/comparison'
import { inspect, listParents } from '../changes/workingFiles'
import { toWriteError } from '../storage/ownerOnly'
import { isOnlyInICloud } from '../system/iCloud'
import { type Checkout, refuseDuringOperation } from './checkout'
import { findChosenFiles, namesOf, formatFileNames } from './chosenFiles'
import type { DiscardArchive, DiscardRecord } from './discardArchive'
import { copyBetween, hashContents, listFilesIn, removeFiles } from './fileCopies'
import { openIndex, pickOverlapping, toInput } from './gitIndex'

const MAX_COPIED_MB = 200

const BLOB_MODE = /^1[02]0/

function cannotKeep(name: string, reason: string): FarperchError {
  return new FarperchError('conflict', `Nothing was discarded, because ${name} ${reason}.`)
}

/** Returns the chosen names that exist on disk. Throws if any of them cannot be backed up. */
function listCopyable(top: string, chosen: ChangedFile[], others: ChangedFile[]) {
  const otherNames = new Set(others.map(({ path }) => path))
  const names = new Set<string>()
  let bytes = 0

  for (const file of chosen) {
    if (file.mark === 'conflicted') throw cannotKeep(file.path, 'has conflicts')
    if (file.oldPath && otherNames.has(file.oldPath)) {
      throw cannotKeep(file.path, `would move back over the new ${file.oldPath}`)
    }

    for (const name of namesOf(file)) {
      const info = inspect(top, name)
      const isGone = file.mark === 'deleted' || name === file.oldPath
      if (!info || (info.isDirectory() && isGone)) continue
      if (info.isDirectory()) throw cannotKeep(name, 'is a repository of its own')
      if (!info.isFile() && !info.isSymbolicLink()) throw cannotKeep(name, 'is a pipe or a device')
      if (info.isFile() && isOnlyInICloud(info)) throw cannotKeep(name, 'is only in iCloud')

      names.add(name)
      bytes += info.size
    }
  }
  if (bytes > MAX_COPIED_MB * 1024 * 1024) {
    throw new FarperchError(
      'too_large',
      `Nothing was discarded, because the bridge keeps a copy of at most ${MAX_COPIED_MB} MB.`,
    )
  }
  return [...names]
}

async function hashEach(top: string, names: string[]): Promise<DiscardRecord['left']> {
  const hashes = []
  for (const name of names) hashes.push({ name, hash: await hashContents(top, name) })
  return hashes
}

/** Resets the files to the last commit, on disk and in the index. */
async function revert(checkout: Checkout, base: string, chosen: ChangedFile[]) {
  const { userGit } = checkout
  const index = openIndex(userGit)
  const isNew = ({ mark }: ChangedFile) => mark === 'added' || mark === 'renamed'
  const committed = new Set(
    chosen.filter(({ mark }) => mark !== 'added').map(({ path, oldPath }) => oldPath ?? path),
  )

  await index.remove(chosen.filter(isNew).map(({ path }) => path))
  await index.resetTo(base, (name) => committed.has(name))
  await removeFiles(checkout, chosen.flatMap(namesOf))

  // Without `--force`, git fails rather than delete a folder that has taken a file's place.
  await userGit(['checkout-index', '--index', '-z', '--stdin'], {
    input: toInput([...committed]),
    failure: 'Nothing was discarded, because git couldn’t put the committed files back.',
  })
}

/** Puts the files and the index back as they were before the discard. */
async function restore(
  checkout: Checkout,
  archive: DiscardArchive,
  id: string,
  record: DiscardRecord,
) {
  const { top, userGit } = checkout
  const copies = archive.copiesOf(id)
  const differing = new Set<string>()

  // Skips unchanged files: one that the discard failed to remove cannot be replaced either.
  for (const { name } of record.left) {
    if ((await hashContents(top, name)) !== (await hashContents(copies, name))) differing.add(name)
  }
  await removeFiles(checkout, [...differing])
  for (const name of record.copied) {
    if (differing.has(name)) await copyBetween(copies, top, name)
  }

  await userGit(['unpack-objects', '-q'], { input: await archive.readPack(id) })
  await openIndex(userGit).setEntries(record.staged)
}

/** Returns the files that block an undo: those edited since, and those in a copy's way. */
async function findClashes(top: string, { left, copied }: DiscardRecord): Promise<string[]> {
  const touched = new Set(left.map(({ name }) => name))
  const clashes = new Set<string>()

  for (const { name, hash } of left) {
    if ((await hashContents(top, name)) !== hash) clashes.add(name)
  }
  for (const name of copied) {
    const filesAbove = listParents(name).filter(
      (parent) => inspect(top, parent)?.isDirectory() === false,
    )
    for (const blocker of [...filesAbove, ...(await listFilesIn(top, name))]) {
      if (!touched.has(blocker)) clashes.add(blocker)
    }
  }
  return [...clashes]
}

/** Staged blobs are packed, because git's garbage collection runs before a discard expires. */
function packStaged({ userGit }: Checkout, { staged }: DiscardRecord): Promise<Buffer> {
  const ids = staged.filter(({ mode }) => BLOB_MODE.test(mode)).map(({ id }) => `${id}\n`)
  return userGit(['pack-objects', '--stdout', '-q'], { input: ids.join('') })
}

/** Backs up the chosen changes, then discards all or none of them. Returns the discard's id. */
export async function discardFiles(
  checkout: Checkout,
  archive: DiscardArchive,
  params: Params<'git.discard'>,
): Promise<string> {
  refuseDuringOperation(checkout)

  const { top, folder } = checkout
  const { chosen, others, refuseIfEdited } = await findChosenFiles(checkout, params)
  const names = new Set(chosen.flatMap(namesOf))
  const base = await findBase(checkout.git, checkout.headId)
  const record: DiscardRecord = {
    folder,
    discardedAt: Date.now(),
    chosen: chosen.map(({ path }) => path),
    copied: listCopyable(top, chosen, others),
    staged: pickOverlapping(await openIndex(checkout.userGit).listStaged(base), names),
    left: [...names].map((name) => ({ name, hash: 'absent' })),
  }
  const id = await archive.keep(top, record, await packStaged(checkout, record))

  try {
    refuseIfEdited()
  } catch (error) {
    await archive.forget(id)
    throw error
  }

  try {
    await revert(checkout, base, chosen)
  } catch (error) {
    await restore(checkout, archive, id, record)
    await archive.forget(id)
    throw error instanceof FarperchError ? error : toWriteError(folder, error)
  }

  await archive.writeRecord(id, { ...record, left: await hashEach(top, [...names]) })
  return id
}

export async function undoDiscard(checkout: Checkout, archive: DiscardArchive, id: string) {
  refuseDuringOperation(checkout)

  const record = await archive.readRecord(id)
  if (record?.folder !== checkout.folder) {
    throw new FarperchError('not_found', 'That discard has been undone already, or has expired.')
  }

  const clashes = await findClashes(checkout.top, record)
  if (clashes.length > 0) {
    throw new FarperchError(
      'conflict',
      `Nothing was restored, because of later changes to ${formatFileNames(clashes)}. Your copy is in \`${archive.copiesOf(id)}\` on the Mac.`,
    )
  }

  await restore(checkout, archive, id, record)
  await archive.forget(id)
}
