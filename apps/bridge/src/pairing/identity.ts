import { randomUUID } from 'node:crypto'
import { join } from 'node:path'

import { base64KeySchema, createWorkQueue, requiredTextSchema } from '@farperch/protocol'
import * as v from 'valibot'

import { readJsonFile, writeJsonFile } from '../storage/jsonFile'

const FORMAT_VERSION = 1

const pairedPhoneSchema = v.object({
  id: v.string(),
  name: v.string(),
  sharedKey: base64KeySchema,
  channelKey: base64KeySchema,
  pairedAt: v.number(),
  /** Absent until the phone's first encrypted frame shows that it has saved its keys. */
  lastSeenAt: v.optional(v.number()),
})

const identitySchema = v.object({
  version: v.literal(FORMAT_VERSION, 'This bridge cannot read the format that is named'),
  bridgeId: requiredTextSchema,
  phones: v.array(pairedPhoneSchema),
})

export type PairedPhone = v.InferOutput<typeof pairedPhoneSchema>
export type Identity = Awaited<ReturnType<typeof openIdentity>>

/** The bridge's id and the phones that it trusts. A change takes effect once it is on disk. */
export async function openIdentity(dataFolder: string) {
  const path = join(dataFolder, 'identity.json')
  const saved = await readJsonFile(path, identitySchema)
  const bridgeId = saved?.bridgeId ?? randomUUID()
  const changes = createWorkQueue()
  let phones = saved?.phones ?? []

  /** One at a time, so that each change builds on the one before. */
  function changePhones(change: (current: PairedPhone[]) => PairedPhone[]): Promise<void> {
    return changes.add(async () => {
      const changed = change(phones)
      await writeJsonFile(path, { version: FORMAT_VERSION, bridgeId, phones: changed })
      phones = changed
    })
  }

  const without = (all: PairedPhone[], phoneId: string) => all.filter(({ id }) => id !== phoneId)

  function markSeen({ channelKey }: PairedPhone): Promise<void> {
    const lastSeenAt = Date.now()
    return changePhones((all) =>
      all.map((phone) => (phone.channelKey === channelKey ? { ...phone, lastSeenAt } : phone)),
    )
  }

  if (!saved) await changePhones(() => [])

  return {
    bridgeId,
    phones: () => phones,
    savePhone: (phone: PairedPhone) => changePhones((all) => [...without(all, phone.id), phone]),
    removePhone: (phoneId: string) => changePhones((all) => without(all, phoneId)),
    markSeen,
    whenSaved: changes.whenSettled,
  }
}
