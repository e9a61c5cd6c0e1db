import { existsSync, rmSync } from 'node:fs'

import {
  FarperchError,
  MAX_QUEUED_MESSAGES,
  queuedMessageSchema,
  type QueueEntry,
  toFarperchError,
  type WirePrompt,
} from '@farperch/protocol'
import * as v from 'valibot'
import writeFileAtomic from 'write-file-atomic'

import type { Peer } from '../../server/handlers'
import { readJsonFile } from '../../storage/jsonFile'
import { attemptWrite, OWNER_ONLY_FILE } from '../../storage/ownerOnly'
import type { SessionFolders } from '../sessionFolders'
import type { TurnArchive } from './turnArchive'

/** Caps the list for a client that never acknowledges started or joined messages. */
const MAX_UNACKNOWLEDGED = 2 * MAX_QUEUED_MESSAGES
const FULL = `A chat can queue ${MAX_QUEUED_MESSAGES} messages. Remove one, or wait for the agent.`

interface Dependencies {
  sessionFolders: SessionFolders
  archive: TurnArchive
  log: (line: string) => void
}

export type MessageQueues = Awaited<ReturnType<typeof openMessageQueues>>
export type MessageQueue = ReturnType<MessageQueues['of']>

const isWaiting = ({ status }: QueueEntry) => status === 'waiting'
export const isReady = (message: QueueEntry) => isWaiting(message) && !message.pauseReason

/**
 * Each session's queued messages, on disk, and the phones that watch them. Writes are synchronous,
 * so that a message is never seen or started before it is saved.
 */
export async function openMessageQueues({ sessionFolders, archive, log }: Dependencies) {
  const queues = new Map<string, QueueEntry[]>()
  const watchers = new Set<Peer>()
  const read = (sessionId: string) => queues.get(sessionId) ?? []
  const isOwner = (peer: Peer, sessionId: string) =>
    peer.phoneId === sessionFolders.findPhoneId(sessionId)
  const listWatchers = (sessionId: string) =>
    [...watchers].filter((peer) => isOwner(peer, sessionId))

  function emitChanged(peer: Peer, sessionId: string): void {
    peer.emit('queue.changed', { sessionId, messages: read(sessionId) }).catch(console.error)
  }

  function publish(sessionId: string, messages: QueueEntry[]): void {
    if (messages.length > 0) queues.set(sessionId, messages)
    else queues.delete(sessionId)
    for (const peer of listWatchers(sessionId)) emitChanged(peer, sessionId)
  }

  function write(sessionId: string, messages: QueueEntry[]): void {
    const path = sessionFolders.queuePath(sessionId)
    attemptWrite(path, () => {
      if (messages.length === 0) rmSync(path, { force: true })
      else writeFileAtomic.sync(path, JSON.stringify(messages), { mode: OWNER_ONLY_FILE })
    })
  }

  function subscribe(peer: Peer): void {
    if (watchers.has(peer) || peer.signal.aborted) return

    watchers.add(peer)
    peer.signal.addEventListener('abort', () => watchers.delete(peer))
  }

  function watch(peer: Peer, sessionIds: string[]): void {
    const queuedIds = [...queues.keys()].filter((sessionId) => isOwner(peer, sessionId))
    subscribe(peer)
    for (const sessionId of new Set([...sessionIds, ...queuedIds])) emitChanged(peer, sessionId)
  }

  function of(sessionId: string) {
    const find = (turnId: string) => read(sessionId).find((each) => each.turnId === turnId)
    const listOthers = (turnId: string) => read(sessionId).filter((each) => each.turnId !== turnId)

    function save(messages: QueueEntry[]): void {
      write(sessionId, messages)
      publish(sessionId, messages)
    }

    function add({ turnId, text, imageIds, filePaths }: WirePrompt): void {
      if (read(sessionId).filter(isWaiting).length >= MAX_QUEUED_MESSAGES) {
        throw new FarperchError('too_large', FULL)
      }
      save([...read(sessionId), { turnId, text, imageIds, filePaths, status: 'waiting' }])
    }

    /** Returns the list with this message moved ahead of all other waiting messages. */
    function placeFirst(message: QueueEntry): QueueEntry[] {
      const others = listOthers(message.turnId)
      const left = others.filter((each) => !isWaiting(each)).slice(-MAX_UNACKNOWLEDGED)
      return [...left, message, ...others.filter(isWaiting)]
    }

    /** Needs no write: after a restart, the turn's own journal shows that the message started. */
    function start(message: QueueEntry, beginTurn: () => void): void {
      beginTurn()
      publish(sessionId, placeFirst({ ...message, status: 'started', startedAt: Date.now() }))
      for (const peer of listWatchers(sessionId)) archive.follow(peer, message.turnId, 0)
    }

    /** Publishes before writing, since the agent has the message even if the write fails. */
    function markJoined(message: QueueEntry): void {
      publish(sessionId, placeFirst({ ...message, status: 'joined' }))
      write(sessionId, read(sessionId))
    }

    function edit({ turnId, text, imageIds, filePaths }: WirePrompt): void {
      const change = (each: QueueEntry) =>
        each.turnId === turnId ? { ...each, text, imageIds, filePaths } : each
      save(read(sessionId).map(change))
    }

    /** Needs no write, because a restart pauses every message anyway. */
    function pause(pauseReason: string): void {
      const change = (each: QueueEntry) => (isReady(each) ? { ...each, pauseReason } : each)
      if (read(sessionId).some(isReady)) publish(sessionId, read(sessionId).map(change))
    }

    function acknowledge(turnId: string): void {
      const message = find(turnId)
      if (message && !isWaiting(message)) save(listOthers(turnId))
    }

    function resume(): void {
      const resumed = read(sessionId).map((each) => ({ ...each, pauseReason: undefined }))
      publish(sessionId, resumed)
    }

    return {
      find,
      findNext: () => read(sessionId).find(isReady),
      add,
      putFirst: (message: QueueEntry) => save(placeFirst(message)),
      start,
      markJoined,
      edit,
      remove: (turnId: string) => save(listOthers(turnId)),
      acknowledge,
      pause,
      resume,
      forget: () => queues.delete(sessionId),
    }
  }

  function restore(message: QueueEntry): QueueEntry {
    if (!isWaiting(message)) return message
    if (archive.has(message.turnId)) {
      return { ...message, status: 'started', pauseReason: undefined }
    }

    return { ...message, status: 'waiting', pauseReason: 'The bridge restarted.' }
  }

  async function load(sessionId: string): Promise<void> {
    const path = sessionFolders.queuePath(sessionId)
    try {
      const saved = existsSync(path) && (await readJsonFile(path, v.array(queuedMessageSchema)))
      if (saved) queues.set(sessionId, saved.map(restore))
    } catch (error) {
      // One damaged queue must not keep the bridge from starting, and the phone has its own copy.
      log(toFarperchError(error).message)
    }
  }

  for (const sessionId of await sessionFolders.listIds()) await load(sessionId)

  return { of, subscribe, watch }
}
