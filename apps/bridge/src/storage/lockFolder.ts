import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { realpath, rm } from 'node:fs/promises'
import { connect, createServer, type Server } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { FarperchError } from '@farperch/protocol'

import { systemErrorCode } from '../system/systemError'
import { toWriteError } from './ownerOnly'

const DIGEST_LENGTH = 16

/** A socket's path is limited to about 100 bytes, so it goes in the temporary folder. */
async function findSocketPath(folder: string): Promise<string> {
  const realFolder = await realpath(folder)
  const digest = createHash('sha256').update(realFolder).digest('hex')
  return join(tmpdir(), `farperch-${digest.slice(0, DIGEST_LENGTH)}.sock`)
}

async function listenIfFree(path: string): Promise<Server | undefined> {
  const server = createServer((socket) => socket.destroy()).unref()
  try {
    await once(server.listen(path), 'listening')
    return server
  } catch (error) {
    if (systemErrorCode(error) === 'EADDRINUSE') return undefined
    throw toWriteError(path, error)
  }
}

async function removeIfAbandoned(path: string): Promise<void> {
  const socket = connect(path)
  try {
    await once(socket, 'connect')
  } catch (error) {
    if (systemErrorCode(error) === 'ECONNREFUSED') await rm(path, { force: true })
  } finally {
    socket.destroy()
  }
}

/**
 * Locks the data folder against a second bridge. The lock is a listening Unix socket, so, unlike a
 * lock file, it is released even when the bridge is killed.
 */
export async function lockFolder(folder: string): Promise<{ release: () => Promise<void> }> {
  const path = await findSocketPath(folder)
  await removeIfAbandoned(path)

  const server = await listenIfFree(path)
  if (!server) {
    throw new FarperchError(
      'busy',
      `Another bridge is using ${folder}. Stop it, or give this one its own --data-dir.`,
    )
  }
  return { release: () => new Promise((resolve) => server.close(() => resolve())) }
}
