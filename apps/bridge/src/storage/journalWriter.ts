import { EventEmitter, once } from 'node:events'
import { closeSync, ftruncateSync, openSync, writeFileSync } from 'node:fs'

import { attemptWrite, OWNER_ONLY_FILE } from './ownerOnly'

export type JournalWriter = ReturnType<typeof openJournalWriter>

/**
 * Appends JSON lines after the file's first `keptBytes`. Synchronous writes take microseconds, stay
 * in order, and put each line on disk before followers are notified.
 */
export function openJournalWriter(path: string, keptBytes: number) {
  const changes = new EventEmitter().setMaxListeners(0)
  const file = attemptWrite(path, () => openSync(path, 'a', OWNER_ONLY_FILE))
  let size = keptBytes
  let mayEndInHalfLine = true
  let isOpen = true

  function append(entry: unknown): void {
    if (!isOpen) return

    const line = Buffer.from(`${JSON.stringify(entry)}\n`)
    if (mayEndInHalfLine) attemptWrite(path, () => ftruncateSync(file, size))

    mayEndInHalfLine = true
    attemptWrite(path, () => writeFileSync(file, line))
    mayEndInHalfLine = false

    size += line.length
    changes.emit('change')
  }

  function close(): void {
    if (isOpen) closeSync(file)
    isOpen = false
    changes.emit('change')
  }

  /** Resolves true once the file is longer than `offset`, or false if it never will be. */
  async function growsPast(offset: number, signal: AbortSignal): Promise<boolean> {
    while (isOpen && size <= offset && !signal.aborted) {
      // The only rejection is the abort, which the loop checks for itself.
      await once(changes, 'change', { signal }).catch(() => undefined)
    }
    return size > offset && !signal.aborted
  }

  return { append, close, growsPast }
}
