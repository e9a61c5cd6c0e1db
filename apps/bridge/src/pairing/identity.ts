import { randomUUID } from 'node:crypto'
import { stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import {
  base64KeySchema,
  createWorkQueue,
  FarperchError,
  requiredTextSchema,
} from '@farperch/protocol'
import * as v from 'valibot'

import { readJsonFile, writeJsonFile } from '../storage/jsonFile'
import { toWriteError } from '../storage/ownerOnly'

const FORMAT_VERSION = 1

const pairedPhoneSchema = v.object({
  id: v.string(),
  name: v.string(),
  sharedKey: base64KeySchema,
  channelKey: base64KeySchema,
  pairedAt: v.number(),
  /** Absent until the phone's first encrypted frame shows that it has saved its keys. */
  lastSeenAt: v.optional(v.number()),
  /** When a phone pairs again: its old record's id, which this record takes once confirmed. */
  replaces: v.optional(v.string()),
})

const identitySchema = v.object({
  version: v.literal(FORMAT_VERSION, 'This bridge cannot read the format that is named'),
  bridgeId: requiredTextSchema,
  phones: v.array(pairedPhoneSchema),
})

export type PairedPhone = v.InferOutput<typeof pairedPhoneSchema>
export type Identity = Awaited<ReturnType<typeof openIdentity>>

/** The id that owns a phone's chats and builds. It stays the same after pairing again. */
export const phoneIdOf = (phone: PairedPhone) => phone.replaces ?? phone.id

/** The fallback for a full disk: JSON padded to the file's length needs no new space. */
async function overwriteInPlace(path: string, value: unknown): Promise<void> {
  const json = Buffer.from(JSON.stringify(value))
  const padded = Buffer.alloc(Math.max((await stat(path)).size, json.length), ' ')
  json.copy(padded)
  await writeFile(path, padded, { flag: 'r+', flush: true })
}

/** Stores the bridge's id and its paired phones. */
export async function openIdentity(dataFolder: string) {
  const path = join(dataFolder, 'identity.json')
  const saved = await readJsonFile(path, identitySchema)
  const bridgeId = saved?.bridgeId ?? randomUUID()
  const changes = createWorkQueue()
  let phones = saved?.phones ?? []

  const toFile = (all: PairedPhone[]) => ({ version: FORMAT_VERSION, bridgeId, phones: all })

  /** Memory is updated after the write, so a key works only once it is on disk. */
  function addOrUpdate(change: (current: PairedPhone[]) => PairedPhone[]): Promise<void> {
    return changes.add(async () => {
      const changed = change(phones)
      await writeJsonFile(path, toFile(changed))
      phones = changed
    })
  }

  /** Memory is updated before the write, so a key stops working even if the write fails. */
  function dropKeys(change: (current: PairedPhone[]) => PairedPhone[]): Promise<void> {
    return changes.add(async () => {
      phones = change(phones)
      try {
        await writeJsonFile(path, toFile(phones)).catch(() =>
          overwriteInPlace(path, toFile(phones)),
        )
      } catch (error) {
        throw new FarperchError(
          'unavailable',
          `${toWriteError(path, error).message} The phone’s old key is refused for now, but a restart of the bridge may bring it back.`,
        )
      }
    })
  }

  function savePhone(phone: PairedPhone): Promise<void> {
    return addOrUpdate((all) => [...all.filter(({ id }) => id !== phone.id), phone])
  }

  function markSeen(seen: PairedPhone): Promise<void> {
    const confirmed = { ...seen, id: phoneIdOf(seen), replaces: undefined, lastSeenAt: Date.now() }
    const confirm = (all: PairedPhone[]) =>
      all.map((phone) => (phone.channelKey === seen.channelKey ? confirmed : phone))
    if (!seen.replaces) return addOrUpdate(confirm)

    return dropKeys((all) =>
      confirm(all).filter((phone) => phone === confirmed || phoneIdOf(phone) !== confirmed.id),
    )
  }

  function removePhone(phoneId: string): Promise<void> {
    return dropKeys((all) =>
      all.filter(({ id, replaces }) => id !== phoneId && replaces !== phoneId),
    )
  }

  if (!saved) await addOrUpdate(() => [])

  return {
    bridgeId,
    phones: () => phones,
    savePhone,
    removePhone,
    markSeen,
    whenSaved: changes.whenSettled,
  }
}
