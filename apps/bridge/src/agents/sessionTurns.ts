import {
  type Chunk,
  type ChunkBody,
  FarperchError,
  type Params,
  type Result,
  type WirePrompt,
} from '@farperch/protocol'

import type { Roots } from '../system/roots'
import type { SleepGuard } from '../system/sleepGuard'
import type { Alerts } from './alerts'
import type { Chat } from './chat'
import type { ChatParams } from './chatKeeper'
import { createLateWork, type LateWorkState } from './lateWork'
import type { MessageQueues } from './messageQueues'
import { buildPromptBlocks } from './promptBlocks'
import { createQueueRunner } from './queueRunner'
import type { Ask } from './requests'
import { type RunningTurn, runTurn, type WatchTurn } from './runTurn'
import type { SessionFolders } from './sessionFolders'
import type { TurnArchive } from './turnArchive'

export interface TurnDependencies {
  roots: Roots
  sleepGuard: SleepGuard
  archive: TurnArchive
  sessionFolders: SessionFolders
  queues: MessageQueues
  alerts: Alerts
  watchTurn?: WatchTurn
}

interface Keeper {
  open: (params: ChatParams) => Promise<Chat>
  close: () => void
}

const STILL_WORKING = 'The agent is still working in this chat. Wait, or stop it.'

/** Runs one session's turns one after another, with its queue and the late work between them. */
export function createSessionTurns(
  sessionId: string,
  dependencies: TurnDependencies,
  keeper: Keeper,
) {
  const { roots, sleepGuard, archive, sessionFolders, queues, alerts, watchTurn } = dependencies
  /** The newest turn, which may still be starting. */
  let latest: RunningTurn | undefined
  /** The last turn whose prompt the agent got. Whatever the agent says goes there. */
  let prompted: RunningTurn | undefined
  let promptedChat: Chat | undefined
  /** The turns that the queue has run back to back. A delayed Stop for one of them stops the last. */
  let chainedTurnIds: string[] = []
  let sendAnswer: Promise<Result<'agent.send'>> = Promise.resolve({})
  /** The chat as the phone last described it, which is how a queued message runs. */
  let chatParams: ChatParams | undefined
  let lastActiveAt = Date.now()

  const listOpen = () => [...new Set([prompted, latest])].flatMap((each) => each?.turn ?? [])
  const findWorkingTurn = () => (latest?.turn.hasEnded() ? undefined : latest)
  const isWorking = () => findWorkingTurn() !== undefined || lateWork.isWorking()

  const lateWork = createLateWork({
    sleepGuard,
    report: (state) => prompted?.turn.append({ kind: 'lateWork', ...state }),
    onAgentIdle: () => queue.startNext(),
  })
  const queue = createQueueRunner({
    queue: queues.of(sessionId),
    findWorkingTurn,
    isAgentBusy: lateWork.isAgentBusy,
    beginTurn: (prompt) => chatParams && beginTurn(chatParams, prompt, { isFromQueue: true }),
  })

  /** Gives the params back with the agent's own id for the chat, which the phone may not have yet. */
  function noteChat(params: ChatParams): ChatParams {
    lastActiveAt = Date.now()
    chatParams = params
    return { ...params, remoteSessionId: promptedChat?.remoteSessionId ?? params.remoteSessionId }
  }

  const ask: Ask = async (request, signal) => {
    lateWork.expectRequest()
    return prompted?.ask(request, signal)
  }

  function endLateWork(state: LateWorkState): void {
    lateWork.clear(state)
    prompted?.turn.requests.withdrawAll()
  }

  /** ACP cannot stop a command in the background, so ending the agent is the only sure way. */
  function closeChat(): void {
    endLateWork({ status: 'stopped' })
    keeper.close()
  }

  function handleWriteFailure(): void {
    queue.pauseAfter('failed')
    closeChat()
  }

  function handleChunk(chunk: Chunk): void {
    lastActiveAt = Date.now()
    // Stop pauses the queue when it is pressed, and whatever was sent after that should run.
    const isOwnEnd = chunk.kind === 'end' && chunk.turnId === latest?.turn.id && !latest.isStopped()
    if (isOwnEnd) queue.handleTurnEnd(chunk.status)
    if (chunk.kind === 'lateWork' && chunk.status === 'failed') queue.pauseAfter('failed')

    alerts.observe(chunk)
    lateWork.observe(chunk)
  }

  function handlePrompt(running: RunningTurn, chat: Chat): void {
    lateWork.handleTurnStart()
    prompted?.turn.close()
    prompted = running
    promptedChat = chat

    const crash = { status: 'failed', reason: `${chat.label} stopped unexpectedly.` } as const
    void chat.ended.then(() => prompted === running && endLateWork(crash))
  }

  function handleEnding(running: RunningTurn): void {
    if (running.isStopped() && lateWork.hasCommands()) closeChat()
    lateWork.handleTurnEnd()
  }

  /** The agent can add nothing later to a turn whose prompt it never got. */
  async function closeIfNeverPrompted(running: RunningTurn): Promise<void> {
    const ending = await sleepGuard.during(running.finished)
    if (ending && running !== prompted) running.turn.close()
  }

  async function awaitAcceptance(running: RunningTurn): Promise<Result<'agent.send'>> {
    try {
      return { remoteSessionId: await running.accepted }
    } catch (error) {
      await running.finished
      if (running.turn.hasEnded()) return {}

      // The agent never saw the prompt, so the same turn may be sent again.
      queue.pauseAfter('failed')
      await archive.removeTurn(running.turn.id).finally(() => (latest = prompted))
      queue.startNext()
      throw error
    }
  }

  function beginTurn(params: ChatParams, prompt: WirePrompt, { isFromQueue = false } = {}): void {
    const ids = { sessionId, turnId: prompt.turnId }
    const chat = noteChat(params)
    const running: RunningTurn = runTurn({
      turn: archive.begin(ids, handleWriteFailure, handleChunk),
      prompt,
      isFromQueue,
      remoteSessionId: chat.remoteSessionId,
      earlierTurn: latest?.finished,
      buildBlocks: (message) => buildPromptBlocks({ ...message, sessionId }, roots, sessionFolders),
      openChat: () => keeper.open(chat),
      closeChat,
      watch: (folder) => watchTurn?.({ ...ids, folder }),
      onPrompt: (opened) => handlePrompt(running, opened),
      beforeEnd: () => handleEnding(running),
    })

    latest = running
    chainedTurnIds = isFromQueue ? [...chainedTurnIds, ids.turnId] : [ids.turnId]
    sendAnswer = awaitAcceptance(running)
    void closeIfNeverPrompted(running)
  }

  function send(params: Params<'agent.send'>): void {
    const working = findWorkingTurn()
    if (working && !working.isStopped()) throw new FarperchError('busy', STILL_WORKING)

    // The user has moved on to the next prompt, so a stopped agent gets no more time.
    working?.kill()
    beginTurn(params, params)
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

  /** Work that is cut off stays unfinished on disk, and the next start ends it as failed. */
  function close(): void {
    const isCutOff = isWorking()
    queue.pauseAfter('stopped')
    for (const turn of listOpen()) {
      if (isCutOff) turn.abandon()
      else turn.close()
    }
    closeChat()
  }

  return {
    queue,
    listOpen,
    findChat: () => promptedChat,
    isStoppedBy: (turnId: string) =>
      chainedTurnIds.includes(turnId) || (lateWork.isWorking() && prompted?.turn.id === turnId),
    /** The answer to `agent.send`, for a turn that is still working. */
    findSendAnswer: (turnId: string) =>
      findWorkingTurn()?.turn.id === turnId ? sendAnswer : undefined,
    whenFinished: () => latest?.finished,
    lastActiveAt: () => lastActiveAt,
    isWorking,
    refuseIfWorking,
    noteChat,
    onBusy: lateWork.setBusy,
    onChunk: (chunk: ChunkBody) => prompted?.onChunk(chunk),
    ask,
    send,
    stop,
    close,
  }
}
