import { type Chunk, FarperchError, type Params, type WirePrompt } from '@farperch/protocol'

import type { Roots } from '../../system/roots'
import type { SleepGuard } from '../../system/sleepGuard'
import type { AgentRegistry } from '../agentRegistry'
import type { Alerts } from '../alerts'
import type { Chat } from '../chat'
import { type ChatParams, createChatSupervisor } from '../chatSupervisor'
import type { ReplyImages } from '../replyImages'
import type { Answer, Ask } from '../requests'
import type { SessionFolders } from '../sessionFolders'
import { createLateWork, type LateWorkState } from './lateWork'
import type { MessageQueues } from './messageQueues'
import { buildPromptBlocks } from './promptBlocks'
import { createQueueRunner } from './queueRunner'
import { type RunningTurn, runTurn, type WatchTurn } from './runTurn'
import type { TurnArchive } from './turnArchive'

const STILL_WORKING = 'The agent is still working in this chat. Wait, or stop it.'

export interface SessionDependencies {
  registry: AgentRegistry
  images: ReplyImages
  roots: Roots
  sleepGuard: SleepGuard
  archive: TurnArchive
  sessionFolders: SessionFolders
  queues: MessageQueues
  alerts: Alerts
  watchTurn: WatchTurn
}

export type LiveSession = ReturnType<typeof createLiveSession>

/** Runs one session's turns one after another, with its queue and the late work between them. */
export function createLiveSession(sessionId: string, dependencies: SessionDependencies) {
  const { registry, images, roots, sleepGuard, archive, sessionFolders } = dependencies
  const { queues, alerts, watchTurn } = dependencies
  let latest: RunningTurn | undefined
  /** The last turn whose prompt reached the agent, which gets all of the agent's output. */
  let prompted: RunningTurn | undefined
  let promptedChat: Chat | undefined
  /** Turns that the queue ran back to back. A delayed Stop for any of them stops the latest. */
  let chainedTurnIds: string[] = []
  /** The phone's latest options for the chat, which each new turn starts with. */
  let chatParams: ChatParams | undefined
  let lastActiveAt = Date.now()
  let isClosed = false

  const listOpenTurns = () => [...new Set([prompted, latest])].flatMap((each) => each?.turn ?? [])
  const findWorkingTurn = () => (latest?.turn.hasEnded() ? undefined : latest)
  const isWorking = () => findWorkingTurn() !== undefined || lateWork.isWorking()

  const ask: Ask = async (request, signal) => {
    lateWork.expectRequest()
    return prompted?.ask(request, signal)
  }

  const lateWork = createLateWork({
    sleepGuard,
    append: (chunk) => prompted?.turn.append(chunk),
    onAgentIdle: () => queue.startNext(),
    appendChanges: async () => (isClosed ? undefined : prompted?.finishWatch('complete')),
  })
  const queue = createQueueRunner({
    queue: queues.of(sessionId),
    findWorkingTurn,
    isAgentBusy: lateWork.isAgentBusy,
    beginTurn: (prompt) => chatParams && beginTurn(chatParams, prompt, { isFromQueue: true }),
  })
  const supervisor = createChatSupervisor({
    sessionId,
    registry,
    roots,
    listeners: {
      onChunk: (chunk) => prompted?.onChunk(chunk),
      onBusy: lateWork.setBusy,
      ask,
      keepImage: (source) => images.keep(sessionId, source),
    },
    onExit: handleAgentExit,
  })

  /** Returns the params with the agent's session id, which the phone may not have yet. */
  function updateChatParams(params: ChatParams): ChatParams {
    lastActiveAt = Date.now()
    chatParams = params
    return { ...params, remoteSessionId: promptedChat?.remoteSessionId ?? params.remoteSessionId }
  }

  function send(params: Params<'agent.send'>): void {
    const working = findWorkingTurn()
    if (working && !working.isStopped()) throw new FarperchError('busy', STILL_WORKING)

    // A new prompt ends a stopped turn's grace period.
    working?.kill()
    beginTurn(params, params)
  }

  function enqueue(params: Params<'agent.send'>): void {
    // A busy chat keeps its options, which the user may have changed since sending this.
    if (!isWorking()) updateChatParams(params)
    queue.add(params)
  }

  function sendNow(params: Params<'queue.sendNow'>): Promise<void> {
    updateChatParams(params)
    return queue.sendNow(params.turnId)
  }

  function beginTurn(params: ChatParams, prompt: WirePrompt, { isFromQueue = false } = {}): void {
    const ids = { sessionId, turnId: prompt.turnId }
    const chat = updateChatParams(params)
    const running: RunningTurn = runTurn({
      turn: archive.begin(ids, { onChunk: handleChunk, onWriteFailure: handleWriteFailure }),
      prompt,
      isFromQueue,
      remoteSessionId: chat.remoteSessionId,
      earlierTurn: latest?.finished,
      buildBlocks: (message) => buildPromptBlocks({ ...message, sessionId }, roots, sessionFolders),
      openChat: () => supervisor.openForPrompt(chat),
      closeChat,
      // Changes made by late work so far belong to the previous turn.
      watch: (folder) => lateWork.recordChanges().then(() => watchTurn({ ...ids, folder })),
      onPrompt: (opened) => handlePrompt(running, opened),
      onRejected: () => handleRejection(running),
      beforeEnd: () => handleEnding(running),
    })

    latest = running
    chainedTurnIds = isFromQueue ? [...chainedTurnIds, ids.turnId] : [ids.turnId]
    void sleepGuard.during(running.finished)
  }

  function handlePrompt(running: RunningTurn, chat: Chat): void {
    const runningCommands = lateWork.handleTurnStart()
    prompted?.turn.close()
    prompted = running
    promptedChat = chat
    // Running commands are repeated here, as a phone shows output only under a step of its turn.
    runningCommands.forEach(running.turn.append)
  }

  /** The agent never saw the prompt, so the same turn may be sent again. */
  async function handleRejection(running: RunningTurn): Promise<void> {
    queue.pauseAfter('failed')
    await archive.removeTurn(running.turn.id).finally(() => {
      if (latest === running) latest = prompted
    })
    queue.startNext()
  }

  function handleEnding(running: RunningTurn): void {
    if (running.isStopped() && lateWork.hasCommands()) closeChat()
    lateWork.handleTurnEnd()
  }

  function handleChunk(chunk: Chunk): void {
    lastActiveAt = Date.now()
    // A stopped turn is skipped: Stop already paused the queue, and later messages should run.
    const isOwnEnd = chunk.kind === 'end' && chunk.turnId === latest?.turn.id && !latest.isStopped()
    if (isOwnEnd) queue.handleTurnEnd(chunk.status)

    alerts.observe(chunk)
    // This comes last, because it starts the next queued message once the agent is idle.
    lateWork.observe(chunk)
  }

  function handleWriteFailure(): void {
    queue.pauseAfter('failed')
    closeChat()
  }

  function handleAgentExit(chat: Chat): void {
    if (chat !== promptedChat) return

    if (lateWork.isWorking()) queue.pauseAfter('failed')
    endLateWork({ status: 'failed', reason: `${chat.label} stopped unexpectedly.` })
  }

  function answer(requestId: string, given: Answer, reason?: string): void {
    prompted?.turn.requests.answer(requestId, given, () => {
      if (reason) queue.sendReason(reason)
    })
  }

  function endLateWork(state: LateWorkState): void {
    lateWork.clear(state)
    prompted?.turn.requests.withdrawAll()
  }

  /** ACP cannot stop a background command, so the agent's process is ended instead. */
  function closeChat(): void {
    endLateWork({ status: 'stopped' })
    supervisor.close()
  }

  function stop(): void {
    queue.pauseAfter('stopped')
    chainedTurnIds = []
    findWorkingTurn()?.stop()
    if (lateWork.isWorking()) closeChat()
  }

  function refuseIfWorking(): void {
    if (isWorking()) throw new FarperchError('busy', STILL_WORKING)
  }

  /** Interrupted work stays unfinished on disk, and the next start marks it as failed. */
  function close(): void {
    const isCutOff = isWorking()
    isClosed = true
    queue.pauseAfter('stopped')
    for (const turn of listOpenTurns()) {
      if (isCutOff) turn.abandon()
      else turn.close()
    }
    closeChat()
  }

  return {
    id: sessionId,
    queue,
    openChat: (params: ChatParams) => supervisor.open(updateChatParams(params)),
    watch: supervisor.watch,
    findFolder: supervisor.findFolder,
    listOpenTurns,
    findWorkingTurn,
    isStoppedBy: (turnId: string) =>
      chainedTurnIds.includes(turnId) || (lateWork.isWorking() && prompted?.turn.id === turnId),
    whenFinished: () => Promise.all([latest?.finished, lateWork.recordChanges()]),
    lastActiveAt: () => lastActiveAt,
    isWorking,
    refuseIfWorking,
    send,
    enqueue,
    sendNow,
    answer,
    stop,
    close,
  }
}
