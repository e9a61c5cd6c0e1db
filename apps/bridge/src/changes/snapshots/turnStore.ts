import { renameSync, rmSync } from 'node:fs'
import { readdir, rm } from 'node:fs/promises'
import { extname, join } from 'node:path'

import { changedFileSchema, FarperchError } from '@farperch/protocol'
import * as v from 'valibot'

import { hasExpired, sweepDaily } from '../../storage/expiry'
import { readJsonFile, writeJsonFile } from '../../storage/jsonFile'
import { ignoreExpectedError } from '../workingFiles'

const RECORD_FILE = 'turn.json'

export type Side = 'before' | 'after'

const storedStateSchema = v.variant('kind', [
  v.object({ kind: v.picklist(['file', 'symlink']), permissions: v.number() }),
  v.object({ kind: v.literal('absent') }),
  v.object({ kind: v.literal('unknown') }),
])

export const storedEditSchema = v.object({
  name: v.string(),
  /** The copy's file name in each side's folder: a number, which is valid on any disk. */
  copyName: v.string(),
  before: storedStateSchema,
  after: storedStateSchema,
  isMovedIn: v.optional(v.boolean()),
})

const headSchema = v.object({ branch: v.optional(v.string()), id: v.optional(v.string()) })

const turnRecordSchema = v.object({
  turnId: v.string(),
  sessionId: v.string(),
  folder: v.string(),
  endedAt: v.number(),
  heads: v.object({ before: headSchema, after: headSchema }),
  /** Another turn worked in the folder at the same time. */
  wasShared: v.boolean(),
  edits: v.array(storedEditSchema),
  /** The edits as the phone lists them, with moves paired and lines counted. */
  files: v.array(changedFileSchema),
  isUndone: v.boolean(),
  agentThinksUndone: v.boolean(),
  /**
   * The merge results of an undo or redo in progress. A retry after a crash skips those files,
   * because merging twice can remove a repeated line twice.
   */
  unfinishedMerges: v.array(v.object({ name: v.string(), hash: v.string() })),
})

export type StoredEdit = v.InferOutput<typeof storedEditSchema>
export type TurnRecord = v.InferOutput<typeof turnRecordSchema>
export type TurnStore = Awaited<ReturnType<typeof openTurnStore>>

export const isSkipped = ({ before, after }: StoredEdit) =>
  before.kind === 'unknown' || after.kind === 'unknown'

export const isRestorable = (edit: StoredEdit) => !isSkipped(edit) && !edit.isMovedIn

/** A folder for each turn that changed files: its record, and those files before and after. */
export async function openTurnStore(dataFolder: string) {
  const parent = join(dataFolder, 'snapshots')
  const folderOf = (turnId: string) => join(parent, turnId)
  const listFolders = () => readdir(parent).catch(() => [])
  const records = new Map<string, TurnRecord>()

  /** `fill` writes a turn's copies into a new folder, which then replaces any earlier one. */
  async function replace(turnId: string, fill: (folder: string) => Promise<TurnRecord>) {
    const newFolder = `${folderOf(turnId)}.new`
    try {
      const record = await fill(newFolder)
      await writeJsonFile(join(newFolder, RECORD_FILE), record)

      // Nothing is awaited here, so no call sees the new copies with the old record.
      rmSync(folderOf(turnId), { recursive: true, force: true })
      renameSync(newFolder, folderOf(turnId))
      records.set(turnId, record)
      return record
    } finally {
      await rm(newFolder, { recursive: true, force: true })
    }
  }

  async function update(turnId: string, changes: Partial<TurnRecord>): Promise<void> {
    const record = { ...get(turnId), ...changes }
    await writeJsonFile(join(folderOf(turnId), RECORD_FILE), record)
    records.set(turnId, record)
  }

  function get(turnId: string): TurnRecord {
    const record = records.get(turnId)
    if (record) return record

    throw new FarperchError(
      'not_found',
      'The Mac has no snapshot of this turn. It keeps one for 30 days, if the turn changed a project that is under git.',
    )
  }

  async function remove(turnId: string): Promise<void> {
    records.delete(turnId)
    await rm(folderOf(turnId), { recursive: true, force: true })
  }

  /** The copies are never written again, so their age is the turn's. */
  async function removeExpired(): Promise<void> {
    for (const turnId of await listFolders()) {
      if (await hasExpired(join(folderOf(turnId), 'after'))) await remove(turnId)
    }
  }

  for (const name of await listFolders()) {
    // A folder such as `<turn>.new` was being written when the bridge stopped.
    if (extname(name) !== '') await remove(name)

    const path = join(folderOf(name), RECORD_FILE)
    const record = await readJsonFile(path, turnRecordSchema).catch(ignoreExpectedError)
    if (record) records.set(name, record)
  }
  const stopSweeping = await sweepDaily(removeExpired)

  return {
    folderOf,
    /** Oldest first. */
    list: () => [...records.values()].sort((one, other) => one.endedAt - other.endedAt),
    get,
    find: (turnId: string) => records.get(turnId),
    replace,
    update,
    remove,
    close: stopSweeping,
  }
}
