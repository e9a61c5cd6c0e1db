import {
  type Chunk,
  FarperchError,
  hasCode,
  MAX_QUEUED_MESSAGES,
  toFarperchError,
} from '@farperch/protocol'

import type { Session } from '../../db/sessionTable'
import type { PlayHaptic } from '../../device/haptics'
import type { Attachment, Prompt, QueuedMessage } from '../../types/chat'
import type { RunInBackground } from '../common/toasts'
import type { ComposerServices } from '../composer/createComposer'
import { listMentioned } from '../composer/mentions'
import { type Connection, offlineError } from '../connection/connection'
import type { SessionService } from '../sessions/sessionService'
import type { QueueSync } from './queueSync'

interface Dependencies {
  connection: Connection
  queueSync: QueueSync
  sessions: SessionService
  composer: Pick<ComposerServices, 'sendPrompt' | 'chatOptions' | 'drafts' | 'imageFiles'>
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
}

export type QueueService = ReturnType<typeof createQueueService>

const QUEUE_FULL_MESSAGE = `A chat can queue ${MAX_QUEUED_MESSAGES} messages. Remove one, or wait for the agent.`

const isUnsent = ({ status }: QueuedMessage) => status === 'unsent'

/** What the user can do with a message that was sent while the agent worked. */
export function createQueueService(dependencies: Dependencies) {
  const { connection, queueSync, sessions, composer, playHaptic, runInBackground } = dependencies
  const { listIn, markUnsent } = queueSync
  /** The reason that each cancelled message must not be sent, by message id. */
  const cancelReasons = new Map<string, string>()

  const readStatus = ({ id, sessionId }: QueuedMessage) =>
    listIn(sessionId).find((message) => message.id === id)?.status

  function update({ id, sessionId }: QueuedMessage, changes: Partial<QueuedMessage>) {
    return queueSync.change(sessionId, (messages) =>
      messages.map((message) => (message.id === id ? { ...message, ...changes } : message)),
    )
  }

  /**
   * Cancels the messages still on the phone, so that they don't run after a failure or a stop. Only
   * the bridge knows what happened to a message that was already sent.
   */
  function cancelSending(sessionId: string, reason: string): void {
    for (const { id, status } of listIn(sessionId)) {
      if (status === 'sending') cancelReasons.set(id, reason)
    }
  }

  async function deliver(session: Session, message: QueuedMessage): Promise<void> {
    const isWanted = () => !cancelReasons.has(message.id) && readStatus(message) === 'sending'
    try {
      const answer = await composer.sendPrompt(session, message, isWanted, 'queue')
      const cancelReason = cancelReasons.get(message.id)
      if (!answer && cancelReason) await markUnsent(message, cancelReason)
    } catch (error) {
      // After a lost connection, the bridge's next report says whether the message arrived.
      if (hasCode(error, 'offline')) return

      cancelSending(session.id, 'An earlier message wasn’t sent.')
      await markUnsent(message, toFarperchError(error).message)
    }
  }

  function startSending(session: Session, message: QueuedMessage): void {
    cancelReasons.delete(message.id)
    runInBackground(queueSync.whileSending(message.id, () => deliver(session, message)))
  }

  /** Resolves once the message is saved. */
  async function add(session: Session, id: string, prompt: Prompt): Promise<void> {
    const queued = listIn(session.id).filter(({ status }) => status !== 'joined')
    if (queued.length >= MAX_QUEUED_MESSAGES) {
      throw new FarperchError('too_large', QUEUE_FULL_MESSAGE)
    }

    const message: QueuedMessage = {
      id,
      sessionId: session.id,
      prompt,
      status: 'sending',
      reason: null,
    }
    await queueSync.change(session.id, (messages) => [...messages, message])
    startSending(session, message)
  }

  async function retry(message: QueuedMessage): Promise<void> {
    const session = sessions.find(message.sessionId)
    if (!session) return
    if (!connection.isConnected()) throw offlineError()

    await update(message, { status: 'sending', reason: null })
    startSending(session, message)
  }

  async function sendNow({ id, sessionId }: QueuedMessage): Promise<void> {
    const session = sessions.find(sessionId)
    if (!session) return

    playHaptic('tap')
    await connection.call('queue.sendNow', {
      ...composer.chatOptions.describeChat(session),
      turnId: id,
    })
  }

  /** If the agent already has the message, the edited text goes to the draft instead. */
  async function edit(message: QueuedMessage, text: string): Promise<{ isTooLate: boolean }> {
    const { id: turnId, sessionId } = message
    const filePaths = listMentioned({ ...message.prompt, text })
    const prompt = { ...message.prompt, text, filePaths }
    if (readStatus(message) === 'unsent') {
      await update(message, { prompt })
      return { isTooLate: false }
    }

    const imageIds = prompt.images.map(({ id }) => id)
    const answer = await connection.call('queue.edit', {
      sessionId,
      turnId,
      text,
      imageIds,
      filePaths,
    })
    if (answer.isTooLate) await composer.drafts.restore(sessionId, prompt)
    return answer
  }

  async function remove(message: QueuedMessage): Promise<void> {
    const { id: turnId, sessionId, prompt } = message
    if (readStatus(message) !== 'unsent') {
      queueSync.expectRemoval(turnId)
      const { isTooLate } = await connection.call('queue.remove', { sessionId, turnId })
      if (isTooLate) throw new FarperchError('busy', 'The agent already has that message.')
    }

    await queueSync.change(sessionId, (messages) => messages.filter(({ id }) => id !== turnId))
    await Promise.all(prompt.images.map(composer.imageFiles.remove))
  }

  /** Adds the queued message's images to its `steer` chunk. */
  function addImages(chunk: Chunk): Chunk & { images?: Attachment[] } {
    if (chunk.kind !== 'steer') return chunk

    const message = listIn(chunk.sessionId).find(({ id }) => id === chunk.messageId)
    return { ...chunk, images: message?.prompt.images }
  }

  /** Calls the listener whenever a message turns out not to have been sent. */
  function onRejection(listener: (sessionId: string) => void): void {
    queueSync.store.subscribe((state, before) => {
      const knownIds = before.messages.filter(isUnsent).map(({ id }) => id)
      const rejected = state.messages.filter(isUnsent).find(({ id }) => !knownIds.includes(id))
      if (rejected) listener(rejected.sessionId)
    })
  }

  return {
    store: queueSync.store,
    /** True while a message is due to start automatically, so a new prompt must queue behind it. */
    isRunning: (sessionId: string) =>
      listIn(sessionId).some(({ status }) => status === 'sending' || status === 'waiting'),
    add,
    retry,
    sendNow,
    edit,
    remove,
    cancelSending,
    addImages,
    onRejection,
    forget: queueSync.forget,
    onTurnStart: queueSync.onTurnStart,
  }
}
