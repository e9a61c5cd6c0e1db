import { createWorkQueue, type EventData, type QueueEntry } from '@farperch/protocol'

import type { QueueTable } from '../../db/queueTable'
import type { TurnTable } from '../../db/turnTable'
import { createQueueStore } from '../../stores/queueStore'
import type { Prompt, QueuedMessage, Turn } from '../../types/chat'
import { createAutosave } from '../common/autosave'
import type { OnClose } from '../common/cleanups'
import { createEmitter } from '../common/emitter'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import type { SessionService } from '../sessions/sessionService'
import { NEW_REPLY } from './applyChunk'
import { markAccepted } from './replyStates'

interface Dependencies {
  connection: Connection
  queueTable: QueueTable
  turnTable: TurnTable
  sessions: SessionService
  runInBackground: RunInBackground
  onClose: OnClose
}

interface Report {
  entries: QueueEntry[]
  /** The messages that the bridge should have known of when it sent the report. */
  expectedIds: string[]
}

type Change = (messages: QueuedMessage[]) => QueuedMessage[]

export type QueueSync = Awaited<ReturnType<typeof createQueueSync>>

/**
 * Images are only known on the phone. A message that the bridge made, such as a denial's reason,
 * has no `known` copy.
 */
const toPrompt = ({ text, filePaths = [] }: QueueEntry, known?: QueuedMessage): Prompt => ({
  text,
  filePaths,
  images: known?.prompt.images ?? [],
})

function readStatus({ status, pauseReason }: QueueEntry): QueuedMessage['status'] {
  if (status === 'joined') return 'joined'

  return pauseReason ? 'paused' : 'waiting'
}

function markMissing(message: QueuedMessage): QueuedMessage {
  if (message.status === 'joined' || message.status === 'unsent') return message

  return { ...message, status: 'unsent', reason: 'Your Mac doesn’t have this message.' }
}

/** A joined message shows in its turn, which needs only its images from here. */
const isWorthKeeping = ({ status, prompt }: QueuedMessage) =>
  status !== 'joined' || prompt.images.length > 0

/** The phone's copy of each session's queue, kept in sync with the bridge's reports. */
export async function createQueueSync(dependencies: Dependencies) {
  const { connection, queueTable, turnTable, sessions, runInBackground, onClose } = dependencies
  const store = createQueueStore(await queueTable.list())
  const startedTurns = createEmitter<[turn: Turn]>()
  const writes = createWorkQueue()
  const unsavedReports = new Map<string, Report>()
  const autosave = createAutosave(() => writes.add(saveReports), runInBackground)
  /** Messages being sent to the Mac. A report that lacks one does not mark it as unsent. */
  const sendingIds = new Set<string>()
  /** Messages that the user has asked to remove. One is dropped as soon as a report lacks it. */
  const removedIds = new Set<string>()
  let isClosed = false

  const listIn = (sessionId: string) =>
    store.getState().messages.filter((message) => message.sessionId === sessionId)

  function show(sessionId: string, shown: QueuedMessage[]): void {
    const others = store.getState().messages.filter((message) => message.sessionId !== sessionId)
    store.setState({ messages: [...others, ...shown] })
  }

  async function save(sessionId: string, messages: QueuedMessage[], turns: Turn[] = []) {
    await queueTable.replace(sessionId, messages, turns)
    show(sessionId, messages)
  }

  async function saveReport(sessionId: string, { entries, expectedIds }: Report): Promise<void> {
    const unlisted = new Map(listIn(sessionId).map((message) => [message.id, message]))
    const messages: QueuedMessage[] = []
    const turns: Turn[] = []

    for (const entry of entries) {
      const id = entry.turnId
      const prompt = toPrompt(entry, unlisted.get(id))
      unlisted.delete(id)

      if (entry.status !== 'started') {
        messages.push({
          id,
          sessionId,
          prompt,
          status: readStatus(entry),
          reason: entry.pauseReason ?? null,
        })
      } else if (!(await turnTable.find(id))) {
        // The Mac's clock may be ahead of the phone's.
        const createdAt = Math.min(entry.startedAt ?? Infinity, Date.now())
        turns.push({ id, sessionId, createdAt, prompt, reply: markAccepted(NEW_REPLY) })
      }
    }
    for (const message of unlisted.values()) {
      if (removedIds.has(message.id)) continue

      messages.push(expectedIds.includes(message.id) ? markMissing(message) : message)
    }

    await save(sessionId, messages.filter(isWorthKeeping), turns)
    for (const turn of turns) startedTurns.emit(turn)
    for (const { turnId } of entries.filter(({ status }) => status !== 'waiting')) {
      runInBackground(connection.call('queue.acknowledge', { sessionId, turnId }))
    }
  }

  /** A report stays unsaved until its write succeeds, so the next save retries a failure. */
  async function saveReports(): Promise<void> {
    for (const [sessionId, report] of [...unsavedReports]) {
      if (sessions.find(sessionId)) await saveReport(sessionId, report)
      if (unsavedReports.get(sessionId) === report) unsavedReports.delete(sessionId)
    }
  }

  function handleReport({ sessionId, messages: entries }: EventData<'queue.changed'>): void {
    if (isClosed) return

    const expectedIds = listIn(sessionId).flatMap(({ id }) => (sendingIds.has(id) ? [] : id))
    unsavedReports.set(sessionId, { entries, expectedIds })
    runInBackground(autosave.saveNow())
  }

  function watch(): void {
    const queued = store.getState().messages.filter(({ status }) => status !== 'joined')
    const sessionIds = [...new Set(queued.map(({ sessionId }) => sessionId))]
    runInBackground(connection.call('queue.watch', { sessionIds }))
  }

  async function whileSending(messageId: string, send: () => Promise<void>): Promise<void> {
    sendingIds.add(messageId)
    await send().finally(() => sendingIds.delete(messageId))
  }

  /** Changes only the store. After a relaunch, the bridge's first report marks it again. */
  function markUnsent({ id, sessionId }: QueuedMessage, reason: string): Promise<void> {
    const mark = (each: QueuedMessage): QueuedMessage =>
      each.id === id ? { ...each, status: 'unsent', reason } : each
    return writes.add(() => Promise.resolve(show(sessionId, listIn(sessionId).map(mark))))
  }

  connection.on('queue.changed', handleReport)
  connection.onConnect(watch)
  onClose(async () => {
    isClosed = true
    await writes.whenSettled()
    await autosave.close()
  })

  return {
    store,
    listIn,
    change: (sessionId: string, change: Change) =>
      writes.add(() => save(sessionId, change(listIn(sessionId)))),
    markUnsent,
    whileSending,
    expectRemoval: (messageId: string) => void removedIds.add(messageId),
    /** Clears a deleted session's messages from the store. The database deletes them by cascade. */
    forget: (sessionId: string) => show(sessionId, []),
    /** Fires when a queued message becomes a turn. The turn is already saved. */
    onTurnStart: startedTurns.on,
  }
}
