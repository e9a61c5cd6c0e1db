import { constants } from 'node:fs'
import { open, readdir, readFile, rm } from 'node:fs/promises'
import { basename, join } from 'node:path'

import { FarperchError, MAX_IMAGE_BYTES, type Params } from '@farperch/protocol'

import { hasExpired, sweepDaily } from '../storage/expiry'
import {
  failedWrite,
  makeOwnerOnlyFolder,
  OWNER_ONLY_FILE,
  writeMarker,
} from '../storage/ownerOnly'

const TURN_MARKER = '.turn'

export type SessionFolders = Awaited<ReturnType<typeof openSessionFolders>>

/** A folder for each session: its images, and a marker for each turn so that all can be deleted. */
export async function openSessionFolders(dataFolder: string) {
  const parent = join(dataFolder, 'sessions')
  const imagePath = (sessionId: string, imageId: string) =>
    join(parent, sessionId, `${imageId}.jpg`)
  const remove = (sessionId: string) =>
    rm(join(parent, sessionId), { recursive: true, force: true })

  function noteTurn(sessionId: string, turnId: string): void {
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
      await file.write(bytes, 0, bytes.length, offset).finally(() => file.close())
    } catch (error) {
      throw failedWrite(path, error)
    }
  }

  function readImageAsBase64(sessionId: string, imageId: string): Promise<string> {
    return readFile(imagePath(sessionId, imageId), 'base64').catch(() => {
      throw new FarperchError('not_found', 'An image didn’t reach the Mac. Try again.')
    })
  }

  async function removeExpired(): Promise<void> {
    for (const sessionId of await readdir(parent)) {
      if (await hasExpired(join(parent, sessionId))) await remove(sessionId)
    }
  }

  makeOwnerOnlyFolder(parent)
  const stopSweeping = await sweepDaily(removeExpired)

  return { noteTurn, listTurnIds, saveImagePiece, readImageAsBase64, remove, close: stopSweeping }
}
