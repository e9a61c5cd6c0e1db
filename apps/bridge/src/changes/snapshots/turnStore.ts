import { readFileSync } from 'node:fs'
import { readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { changedFileSchema, FarperchError } from '@farperch/protocol'
import * as v from 'valibot'

import { hasExpired, sweepDaily } from '../../storage/expiry'
import { readJsonFile, writeJsonFile } from '../../storage/jsonFile'
import { failedWrite, makeOwnerOnlyFolder, OWNER_ONLY_FILE } from '../../storage/ownerOnly'
import { refuseUnopened } from '../../system/systemError'
import { ignoreRefusal } from '../workingFiles'
import { type FileState, isCopy } from './fileStates'
import type { FileEdit } from './snapshot'

const RECORD_FILE = 'turn.json'

export const SIDES = ['before', 'after'] as const
export type Side = (typeof SIDES)[number]

const storedStateSchema = v.variant('kind', [
  v.object({ kind: v.picklist(['file', 'symlink']), permissions: v.number() }),
  v.object({ kind: v.literal('absent') }),
  v.object({ kind: v.literal('unknown') }),
])

const storedEditSchema = v.object({
  name: v.string(),
  /** The name of its copy in each side's folder. A number is safe on any disk, and a name is not. */
  copyName: v.string(),
  before: storedStateSchema,
  after: storedStateSchema,
})

const turnRecordSchema = v.object({
  turnId: v.string(),
  sessionId: v.string(),
  folder: v.string(),
  endedAt: v.number(),
  branches: v.object({ before: v.string(), after: v.string() }),
  /** Another turn worked in the folder at the same time. */
  wasShared: v.boolean(),
  edits: v.array(storedEditSchema),
  /** The edits as the phone lists them, with moves paired and lines counted. */
  files: v.array(changedFileSchema),
  isUndone: v.boolean(),
  agentThinksUndone: v.boolean(),
})

export type StoredEdit = v.InferOutput<typeof storedEditSchema>
export type TurnRecord = v.InferOutput<typeof turnRecordSchema>
export type TurnStore = Awaited<ReturnType<typeof openTurnStore>>

/** A folder for each turn that changed files: its record, and those files before and after. */
export async function openTurnStore(dataFolder: string) {
  const parent = join(dataFolder, 'snapshots')
  const folderOf = (turnId: string) => join(parent, turnId)
  const records = new Map<string, TurnRecord>()

  async function writeCopies(turnId: string, edits: FileEdit[]): Promise<StoredEdit[]> {
    const named = edits.map((edit, index) => ({ ...edit, copyName: String(index) }))

    for (const side of SIDES) {
      makeOwnerOnlyFolder(join(folderOf(turnId), side))
      for (const { [side]: state, copyName } of named) {
        if (!isCopy(state)) continue

        const path = join(folderOf(turnId), side, copyName)
        await writeFile(path, state.bytes, { mode: OWNER_ONLY_FILE }).catch((error: unknown) => {
          throw failedWrite(path, error)
        })
      }
    }
    // Parsing leaves the bytes out.
    return v.parse(v.array(storedEditSchema), named)
  }

  function readCopy(turnId: string, side: Side, { copyName }: StoredEdit): Buffer {
    try {
      return readFileSync(join(folderOf(turnId), side, copyName))
    } catch (error) {
      return refuseUnopened(error)
    }
  }

  function readState(turnId: string, side: Side, edit: StoredEdit): FileState {
    const state = edit[side]
    return 'permissions' in state ? { ...state, bytes: readCopy(turnId, side, edit) } : state
  }

  async function save(record: TurnRecord): Promise<void> {
    await writeJsonFile(join(folderOf(record.turnId), RECORD_FILE), record)
    records.set(record.turnId, record)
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
    for (const turnId of records.keys()) {
      if (await hasExpired(join(folderOf(turnId), 'after'))) await remove(turnId)
    }
  }

  // A folder with no record was being written when the bridge stopped.
  for (const turnId of await readdir(parent).catch(() => [])) {
    const path = join(folderOf(turnId), RECORD_FILE)
    const record = await readJsonFile(path, turnRecordSchema).catch(ignoreRefusal)
    if (record) records.set(turnId, record)
    else await remove(turnId)
  }
  const stopSweeping = await sweepDaily(removeExpired)

  return {
    folderOf,
    /** Oldest first. */
    list: () => [...records.values()].sort((one, other) => one.endedAt - other.endedAt),
    get,
    writeCopies,
    readCopy,
    readState,
    save,
    remove,
    close: stopSweeping,
  }
}
