import { constants, existsSync, readFileSync, writeFileSync } from 'node:fs'
import { open, readdir, readFile, rm } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { pipeline } from 'node:stream/promises'

import { FarperchError, MAX_IMAGE_BYTES, type Params } from '@farperch/protocol'

import { hasExpired, sweepDaily } from '../storage/expiry'
import {
  attemptWrite,
  toWriteError,
  makeOwnerOnlyFolder,
  OWNER_ONLY_FILE,
  writeMarker,
} from '../storage/ownerOnly'

const TURN_MARKER = '.turn'

export type SessionFolders = Awaited<ReturnType<typeof openSessionFolders>>

/** A folder for each session: its phone, its queue, its images, and a marker for each turn. */
export async function openSessionFolders(dataFolder: string) {
  const parent = join(dataFolder, 'sessions')
  const imagePath = (sessionId: string, imageId: string) =>
    join(parent, sessionId, `${imageId}.jpg`)
  const queuePath = (sessionId: string) => join(parent, sessionId, 'queue.json')
  const phonePath = (sessionId: string) => join(parent, sessionId, 'phone')
  const listIds = () => readdir(parent)
  const remove = (sessionId: string) =>
    rm(join(parent, sessionId), { recursive: true, force: true })

  /** Undefined for a session last used by release 1.0, which stored no phone id. */
  function findPhoneId(sessionId: string): string | undefined {
    const path = phonePath(sessionId)
    return existsSync(path) ? readFileSync(path, 'utf8') : undefined
  }

  function setPhoneId(sessionId: string, phoneId: string): void {
    if (findPhoneId(sessionId) === phoneId) return

    const path = phonePath(sessionId)
    makeOwnerOnlyFolder(join(parent, sessionId))
    attemptWrite(path, () => writeFileSync(path, phoneId, { mode: OWNER_ONLY_FILE }))
  }

  function recordTurn(sessionId: string, turnId: string): void {
    makeOwnerOnlyFolder(join(parent, sessionId))
    writeMarker(join(parent, sessionId, `${turnId}${TURN_MARKER}`))
  }

  async function listTurnIds(sessionId: string): Promise<string[]> {
    const names = await readdir(join(parent, sessionId)).catch(() => [])
    return names
      .filter((name) => name.endsWith(TURN_MARKER))
      .map((name) => basename(name, TURN_MARKER))
  }

  async function saveImagePiece({
    sessionId,
    imageId,
    offset,
    data,
  }: Params<'agent.upload'>): Promise<void> {
    const bytes = Buffer.from(data, 'base64')
    if (offset + bytes.length > MAX_IMAGE_BYTES) {
      throw new FarperchError('too_large', 'An image can be at most 10 MB.')
    }

    const path = imagePath(sessionId, imageId)
    makeOwnerOnlyFolder(join(parent, sessionId))
    try {
      const file = await open(path, constants.O_CREAT | constants.O_WRONLY, OWNER_ONLY_FILE)
      // On a full disk a single write can be silently partial. A stream retries, and so throws.
      await pipeline([bytes], file.createWriteStream({ start: offset }))
    } catch (error) {
      throw toWriteError(path, error)
    }
  }

  function readImageAsBase64(sessionId: string, imageId: string): Promise<string> {
    return readFile(imagePath(sessionId, imageId), 'base64').catch(() => {
      throw new FarperchError('not_found', 'An image didn’t reach the Mac. Try again.')
    })
  }

  async function removeExpired(): Promise<void> {
    for (const sessionId of await listIds()) {
      if (await hasExpired(join(parent, sessionId))) await remove(sessionId)
    }
  }

  makeOwnerOnlyFolder(parent)
  const stopSweeping = await sweepDaily(removeExpired)

  return {
    listIds,
    imagePath,
    queuePath,
    findPhoneId,
    setPhoneId,
    recordTurn,
    listTurnIds,
    saveImagePiece,
    readImageAsBase64,
    remove,
    close: stopSweeping,
  }
}
