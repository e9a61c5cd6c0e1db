import { randomUUID } from 'node:crypto'
import { readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { join, relative } from 'node:path'

import { type Discard, FarperchError } from '@farperch/protocol'
import * as v from 'valibot'

import type { Repository } from '../changes/repository'
import { hasExpired } from '../storage/expiry'
import { readJsonFile, writeJsonFile } from '../storage/jsonFile'
import { makeOwnerOnlyFolder } from '../storage/ownerOnly'
import { describeSystemError } from '../system/systemError'
import { copyBetween } from './fileCopies'

const MAX_LISTED_DISCARDS = 100

// The entries of each discard's folder.
const RECORD = 'discard.json'
const COPIES = 'files'
const STAGED_CONTENTS = 'staged.pack'

const recordSchema = v.object({
  /** The project's real path. */
  folder: v.string(),
  discardedAt: v.number(),
  /** The files that the user chose. All names here are relative to the repository's root. */
  chosen: v.array(v.string()),
  /** The files that existed on disk, and so have a copy. */
  copied: v.array(v.string()),
  staged: v.array(v.object({ name: v.string(), mode: v.string(), id: v.string() })),
  /** Each file that the discard touched, with its hash afterwards. */
  left: v.array(v.object({ name: v.string(), hash: v.string() })),
})

export type DiscardRecord = v.InferOutput<typeof recordSchema>
export type DiscardArchive = ReturnType<typeof createDiscardArchive>

/** Keeps a whole copy of what each discard removed, in the bridge's data folder. */
export function createDiscardArchive(dataFolder: string) {
  const archive = join(dataFolder, 'discards')
  const listIds = () => readdir(archive).catch(() => [])
  const copiesOf = (id: string) => join(archive, id, COPIES)
  const readRecord = (id: string) => readJsonFile(join(archive, id, RECORD), recordSchema)
  const writeRecord = (id: string, record: DiscardRecord) =>
    writeJsonFile(join(archive, id, RECORD), record)
  const readPack = (id: string) => readFile(join(archive, id, STAGED_CONTENTS))
  const forget = (id: string) => rm(join(archive, id), { recursive: true, force: true })

  /** Copies the record's files from `top`, and returns the new discard's id. */
  async function keep(top: string, record: DiscardRecord, pack: Buffer): Promise<string> {
    const id = randomUUID()
    makeOwnerOnlyFolder(join(archive, id))

    try {
      await writeFile(join(archive, id, STAGED_CONTENTS), pack)
      for (const name of record.copied) await copyBetween(top, copiesOf(id), name)
    } catch (error) {
      await forget(id)
      throw new FarperchError(
        'unavailable',
        `Nothing was discarded, because the bridge couldn’t keep a copy: ${describeSystemError(error)}.`,
      )
    }

    await writeRecord(id, record)
    return id
  }

  /** The project's latest discards, newest first. */
  async function list({ folder, prefix }: Repository, projectPath: string): Promise<Discard[]> {
    const discards: Discard[] = []
    for (const id of await listIds()) {
      // One damaged record must not hide the others.
      const record = await readRecord(id).catch(() => undefined)
      if (record?.folder !== folder) continue

      const paths = record.chosen.map((name) =>
        join(projectPath, relative(`/${prefix}`, `/${name}`)),
      )
      discards.push({ id, paths, discardedAt: record.discardedAt })
    }
    return discards
      .sort((one, other) => other.discardedAt - one.discardedAt)
      .slice(0, MAX_LISTED_DISCARDS)
  }

  async function removeExpired(): Promise<void> {
    for (const id of await listIds()) {
      if (await hasExpired(join(archive, id))) await forget(id)
    }
  }

  return { keep, copiesOf, readRecord, writeRecord, readPack, forget, list, removeExpired }
}
