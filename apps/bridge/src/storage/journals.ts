import { existsSync } from 'node:fs'
import { readdir, rm } from 'node:fs/promises'
import { basename, join } from 'node:path'

import type * as v from 'valibot'

import { hasExpired, sweepDaily } from './expiry'
import { readJournalBatch } from './journalReader'
import { type JournalWriter, openJournalWriter } from './journalWriter'
import { makeOwnerOnlyFolder, writeMarker } from './ownerOnly'

const UNFINISHED = '.unfinished'

/** The append-only log of one turn or build, from which a phone can resume at any point. */
export interface Journal<Entry> {
  /** Throws a FarperchError if the write fails. */
  append: (entry: Entry) => void
  /** Tells a restart that the work was not interrupted. Entries can still be appended. */
  markFinished: () => void
  /** Nothing more will be appended, so followers stop at the end. */
  close: () => void
  /** After a failed write: closes the journal, and sends followers a last entry from memory. */
  abandon: (lastEntry: Entry) => void
}

interface JournalFormat<Entry> {
  schema: v.GenericSchema<unknown, Entry>
  /** Returns the entries to append to a journal that the bridge's last run left unfinished. */
  finishInterrupted: (entries: Entry[]) => Entry[]
}

/** A folder of append-only files, one for each id, kept for 30 days. */
export async function openJournals<Entry>(folder: string, format: JournalFormat<Entry>) {
  const writers = new Map<string, JournalWriter>()
  const unsavedLastEntries = new Map<string, Entry[]>()
  const pathOf = (id: string) => join(folder, `${id}.jsonl`)
  // A marker file flags an unfinished journal, so that start-up need not read them all.
  const markerOf = (id: string) => join(folder, `${id}${UNFINISHED}`)

  function close(id: string): void {
    writers.get(id)?.close()
    writers.delete(id)
  }

  function openForWriting(id: string, keptBytes: number): Journal<Entry> {
    const writer = openJournalWriter(pathOf(id), keptBytes)
    writers.set(id, writer)

    function markFinished(): void {
      // A marker left behind costs only a read at the next start.
      if (!unsavedLastEntries.has(id)) rm(markerOf(id), { force: true }).catch(console.error)
    }

    function abandon(lastEntry: Entry): void {
      unsavedLastEntries.set(id, [lastEntry])
      close(id)
    }

    return { append: writer.append, markFinished, abandon, close: () => close(id) }
  }

  function create(id: string): Journal<Entry> {
    writeMarker(markerOf(id))
    return openForWriting(id, 0)
  }

  /** Yields every entry in batches, and then new ones until the journal closes. */
  async function* follow(id: string, signal: AbortSignal): AsyncGenerator<Entry[]> {
    const writer = writers.get(id)
    let offset = 0

    while (writer ? await writer.growsPast(offset, signal) : !signal.aborted) {
      const batch = await readJournalBatch(pathOf(id), offset, format.schema)
      if (!batch || signal.aborted) break

      offset = batch.nextOffset
      yield batch.entries
    }

    const unsaved = unsavedLastEntries.get(id)
    if (unsaved && !signal.aborted) yield unsaved
  }

  /** Yields the entries written so far, in batches. */
  async function* read(id: string): AsyncGenerator<Entry[]> {
    let batch = await readJournalBatch(pathOf(id), 0, format.schema)
    while (batch) {
      yield batch.entries
      batch = await readJournalBatch(pathOf(id), batch.nextOffset, format.schema)
    }
  }

  async function readStart(id: string): Promise<Entry[]> {
    const batch = await readJournalBatch(pathOf(id), 0, format.schema)
    return batch?.entries ?? []
  }

  async function remove(id: string): Promise<void> {
    close(id)
    unsavedLastEntries.delete(id)
    await rm(pathOf(id), { force: true })
    await rm(markerOf(id), { force: true })
  }

  async function finishInterrupted(id: string): Promise<void> {
    const batches: Entry[][] = []
    let offset = 0
    let batch
    while ((batch = await readJournalBatch(pathOf(id), offset, format.schema))) {
      batches.push(batch.entries)
      offset = batch.nextOffset
    }
    if (offset === 0) return remove(id)

    const lastEntries = format.finishInterrupted(batches.flat())
    let savedCount = 0
    try {
      const journal = openForWriting(id, offset)
      for (const entry of lastEntries) {
        journal.append(entry)
        savedCount += 1
      }
      journal.markFinished()
    } catch {
      // A full disk must not keep the bridge from starting. The next start tries again.
      unsavedLastEntries.set(id, lastEntries.slice(savedCount))
    }
    close(id)
  }

  async function listIds(extension: string): Promise<string[]> {
    const names = await readdir(folder)
    return names.filter((name) => name.endsWith(extension)).map((name) => basename(name, extension))
  }

  async function removeExpired(): Promise<void> {
    for (const id of await listIds('.jsonl')) {
      if ((await hasExpired(pathOf(id))) && !writers.has(id)) await remove(id)
    }
  }

  makeOwnerOnlyFolder(folder)
  const stopSweeping = await sweepDaily(removeExpired)
  for (const id of await listIds(UNFINISHED)) await finishInterrupted(id)

  function closeAll(): void {
    stopSweeping()
    for (const id of writers.keys()) close(id)
  }

  return {
    has: (id: string) => existsSync(pathOf(id)),
    create,
    follow,
    read,
    readStart,
    remove,
    closeAll,
  }
}
