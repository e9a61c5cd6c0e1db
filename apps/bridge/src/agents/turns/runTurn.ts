import { EventEmitter, once } from 'node:events'

import type { ContentBlock, StopReason } from '@agentclientprotocol/sdk'
import {
  type ChunkBody,
  FarperchError,
  hasCode,
  type Result,
  toFarperchError,
  type WirePrompt,
} from '@farperch/protocol'

import type { Chat } from '../chat'
import type { Ask } from '../requests'
import { isAgentStep } from './lateWork'
import { refuseImagesIfUnsupported } from './promptBlocks'
import type { Ending, Turn, TurnIds } from './turnJournal'

/** An agent that has not stopped after this long is killed. */
const STOP_GRACE_MS = 1200

const STOPPED: Ending = { status: 'stopped' }

/** Codex accepts a steered message at once, but drops it if the turn ends before its next step. */
const MESSAGE_UNANSWERED: ChunkBody = {
  kind: 'notice',
  text: 'The turn ended before the agent answered your last message, so it may not have read it.',
}

const EARLY_ENDINGS: Partial<Record<StopReason, Ending>> = {
  cancelled: STOPPED,
  max_tokens: {
    status: 'failed',
    reason: 'The reply reached the model’s length limit. Ask the agent to go on.',
  },
  max_turn_requests: {
    status: 'failed',
    reason: 'The agent reached its limit of steps. Ask it to go on.',
  },
  refusal: {
    status: 'failed',
    reason: 'The agent declined this prompt. Try wording it another way.',
  },
}

/** Lets another feature run just before a prompt is sent, and just before its turn ends. */
export type WatchTurn = (turn: TurnIds & { folder: string }) => Promise<TurnWatch>

interface TurnWatch {
  /** Appended to the prompt, after the user's text. */
  note?: string
  /** Returns chunks to append before the turn or its late work ends. It must not reject. */
  finish: (status: Ending['status']) => Promise<ChunkBody[]>
}

interface TurnOptions {
  turn: Turn
  prompt: WirePrompt
  /** No call is waiting on a queued prompt, so a failure to start is reported in its turn. */
  isFromQueue: boolean
  /** The agent session that the phone expects to resume. */
  remoteSessionId?: string
  /** Resolves once the turn before this one has written its end. */
  earlierTurn?: Promise<unknown>
  buildBlocks: (prompt: WirePrompt) => Promise<ContentBlock[]>
  openChat: () => Promise<Chat>
  closeChat: () => void
  watch: (folder: string) => Promise<TurnWatch>
  /** Called as the prompt is sent. The agent's output belongs to this turn from then on. */
  onPrompt: (chat: Chat) => void
  /** Called if the prompt never reached the agent. */
  onRejected: () => Promise<void>
  beforeEnd: () => void
}

export type RunningTurn = ReturnType<typeof runTurn>

const toFailure = (error: unknown): Ending => ({
  status: 'failed',
  reason: toFarperchError(error).message,
})

/** Runs one turn, from building its prompt to writing its `end` chunk. */
export function runTurn(options: TurnOptions) {
  const { turn, remoteSessionId, buildBlocks, closeChat } = options
  /** Emits `step` when the agent makes progress, and `kill` when its time to stop runs out. */
  const events = new EventEmitter()
  const killed = once(events, 'kill').then(() => STOPPED)
  let watching: Promise<TurnWatch> | undefined
  /** Defined only while the prompt is in flight. */
  let promptedChat: Chat | undefined
  let steering: Promise<boolean> | undefined
  let wasPrompted = false
  let isStopped = false
  let isEnding = false
  let hasUnansweredMessage = false

  function throwIfStopped(): void {
    if (isStopped || turn.hasEnded()) {
      throw new FarperchError('unavailable', 'The turn was stopped.')
    }
  }

  async function prepare() {
    const blocks = await buildBlocks(options.prompt)
    await options.earlierTurn
    // The session may have been deleted meanwhile, which would leak a new process.
    throwIfStopped()

    const chat = await options.openChat()
    refuseImagesIfUnsupported(chat, blocks)
    turn.recordRemoteSessionId(chat.remoteSessionId)
    throwIfStopped()

    watching = options.watch(chat.folder)
    const { note } = await watching
    if (note) blocks.push({ type: 'text', text: note })
    return { chat, blocks }
  }

  async function prompt({ chat, blocks }: { chat: Chat; blocks: ContentBlock[] }): Promise<Ending> {
    if (isStopped || turn.hasEnded()) return STOPPED
    if (remoteSessionId && remoteSessionId !== chat.remoteSessionId) {
      turn.append({
        kind: 'notice',
        text: `${chat.label} couldn’t restore its memory of this chat, so it starts afresh here.`,
      })
    }

    promptedChat = chat
    wasPrompted = true
    options.onPrompt(chat)
    try {
      return EARLY_ENDINGS[await chat.prompt(blocks)] ?? { status: 'complete' }
    } catch (error) {
      // A crashed or signed-out agent needs a new process to recover.
      if (hasCode(error, 'unavailable') && !isEnding) closeChat()
      return toFailure(error)
    } finally {
      promptedChat = undefined
    }
  }

  /** Returns undefined if the failure should reject `agent.send` rather than end the turn. */
  function handleFailedStart(error: unknown): Ending | undefined {
    return isStopped || options.isFromQueue ? toFailure(error) : undefined
  }

  async function run(): Promise<void> {
    const outcome = await Promise.race([prepared.then(prompt, handleFailedStart), killed])
    if (!outcome) return

    // A phone may stop following at `end`, so a steered message must be appended first.
    await Promise.allSettled([steering])
    const ending = isStopped ? STOPPED : outcome
    isEnding = true
    if (hasUnansweredMessage && ending.status !== 'complete') turn.append(MESSAGE_UNANSWERED)

    await finishWatch(ending.status)
    options.beforeEnd()
    turn.end(ending)
    // A turn whose prompt never reached the agent can have no late work.
    if (!wasPrompted) turn.close()
  }

  async function finishWatch(status: Ending['status']): Promise<void> {
    const chunks = (await (await watching)?.finish(status)) ?? []
    chunks.forEach(turn.append)
  }

  async function accept(): Promise<Result<'agent.send'>> {
    try {
      return { remoteSessionId: (await prepared).chat.remoteSessionId }
    } catch (error) {
      await finished
      if (turn.hasEnded()) return {}

      await options.onRejected()
      throw error
    }
  }

  function kill(): void {
    if (isEnding) return

    events.emit('kill')
    closeChat()
  }

  function stop(): void {
    if (isStopped) return

    isStopped = true
    promptedChat?.cancel()
    // Copilot does not withdraw its own requests.
    turn.requests.withdrawAll()
    if (promptedChat) setTimeout(kill, STOP_GRACE_MS).unref()
    else kill()
  }

  /** Adds the message to this turn. Resolves false if the agent could not take it. */
  async function steer(message: WirePrompt): Promise<boolean> {
    const blocks = await buildBlocks(message)
    await Promise.allSettled([prepared])
    if (!promptedChat || isStopped) return false

    refuseImagesIfUnsupported(promptedChat, blocks)
    steering = promptedChat.steer(blocks)
    if (!(await steering)) return false

    turn.append({ kind: 'steer', messageId: message.turnId, text: message.text })
    hasUnansweredMessage = true
    return true
  }

  function onChunk(chunk: ChunkBody): void {
    const isTextAfterStop = isStopped && (chunk.kind === 'text' || chunk.kind === 'thought')
    if (!isTextAfterStop) turn.append(chunk)
    if (isAgentStep(chunk)) events.emit('step')
  }

  const ask: Ask = async (request, signal) => {
    events.emit('step')
    return isStopped ? undefined : turn.requests.ask(request, signal)
  }

  events.on('step', () => (hasUnansweredMessage = false))
  const prepared = prepare()
  const finished = run()

  return {
    turn,
    /** The result of `agent.send`, once the agent has the prompt or the turn has ended. */
    accepted: accept(),
    finished,
    /** Resolves on the agent's next text, tool call or request, or when the turn ends. */
    nextStep: () => Promise.race([once(events, 'step'), finished]),
    isStopped: () => isStopped,
    finishWatch,
    onChunk,
    ask,
    steer,
    stop,
    kill,
  }
}
