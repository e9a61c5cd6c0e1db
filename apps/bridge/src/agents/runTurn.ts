import type { ContentBlock, StopReason } from '@agentclientprotocol/sdk'
import { type ChunkBody, FarperchError, hasCode, toFarperchError } from '@farperch/protocol'

import type { Chat } from './chat'
import type { Ask } from './requests'
import type { Ending, Turn } from './turn'

/** An agent that has not stopped by then is killed. */
const STOP_GRACE_MS = 1200

const STOPPED: Ending = { status: 'stopped' }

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

interface Work {
  turn: Turn
  /** The chat that the user believes they are continuing. */
  remoteSessionId?: string
  buildBlocks: () => Promise<ContentBlock[]>
  openChat: () => Promise<Chat>
  closeChat: () => void
}

export type RunningTurn = ReturnType<typeof runTurn>

/** Takes one prompt from the phone to the agent's last word. */
export function runTurn({ turn, remoteSessionId, buildBlocks, openChat, closeChat }: Work) {
  let promptedChat: Chat | undefined
  let isStopped = false

  async function prepare() {
    const blocks = await buildBlocks()
    // The session may have been forgotten meanwhile, and nothing would then end a new process.
    if (turn.hasEnded()) throw new FarperchError('unavailable', 'The turn was stopped.')

    const chat = await openChat()
    if (blocks.some(({ type }) => type === 'image') && !chat.capabilities().acceptsImages) {
      throw new FarperchError('bad_request', `${chat.label} doesn’t take images.`)
    }

    turn.noteChat(chat.remoteSessionId)
    return { chat, blocks }
  }

  async function prompt({ chat, blocks }: { chat: Chat; blocks: ContentBlock[] }): Promise<void> {
    if (turn.hasEnded()) return
    if (remoteSessionId && remoteSessionId !== chat.remoteSessionId) {
      turn.append({
        kind: 'notice',
        text: `${chat.label} couldn’t restore its memory of this chat, so it starts afresh here.`,
      })
    }

    promptedChat = chat
    try {
      const ending = EARLY_ENDINGS[await chat.prompt(blocks)] ?? { status: 'complete' }
      turn.end(isStopped ? STOPPED : ending)
    } catch (error) {
      // A crashed or signed-out agent needs a new process before it can do better.
      if (hasCode(error, 'unavailable') && !turn.hasEnded()) closeChat()
      turn.end(isStopped ? STOPPED : { status: 'failed', reason: toFarperchError(error).message })
    }
  }

  function stopByForce(): void {
    if (turn.hasEnded()) return

    turn.end(STOPPED)
    closeChat()
  }

  function stop(): void {
    // An agent with a command in the background can ask for something after its turn has ended.
    if (turn.hasEnded()) return turn.requests.withdrawAll()
    if (isStopped) return

    isStopped = true
    if (!promptedChat) return stopByForce()

    promptedChat.cancel()
    // Copilot does not withdraw its own requests.
    turn.requests.withdrawAll()
    setTimeout(stopByForce, STOP_GRACE_MS).unref()
  }

  /** The user has moved on to the next prompt, so the agent's grace is over. */
  function finishStopping(): void {
    if (isStopped) stopByForce()
  }

  function onChunk(chunk: ChunkBody): void {
    const isUnwantedProse = isStopped && (chunk.kind === 'text' || chunk.kind === 'thought')
    if (promptedChat && !isUnwantedProse) turn.append(chunk)
  }

  const ask: Ask = async (request, signal) =>
    isStopped ? undefined : turn.requests.ask(request, signal)
  const prepared = prepare()

  return {
    turn,
    /** The chat's id, once the agent has the prompt. Rejects if it could not be given. */
    accepted: prepared.then(({ chat }) => chat.remoteSessionId),
    finished: prepared.then(prompt, () => undefined),
    onChunk,
    ask,
    stop,
    finishStopping,
  }
}
