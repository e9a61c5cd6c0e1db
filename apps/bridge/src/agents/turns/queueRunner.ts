import { randomUUID } from 'node:crypto'

import {
  createWorkQueue,
  type QueueEntry,
  type Result,
  toFarperchError,
  type WirePrompt,
} from '@farperch/protocol'

import { isReady, type MessageQueue } from './messageQueues'
import type { RunningTurn } from './runTurn'
import type { Ending } from './turnJournal'

const PAUSE_REASONS = { stopped: 'The agent was stopped.', failed: 'The last turn failed.' }

interface Dependencies {
  queue: MessageQueue
  findWorkingTurn: () => RunningTurn | undefined
  isAgentBusy: () => boolean
  beginTurn: (prompt: WirePrompt) => void
}

/** Sends a session's queued messages to its agent: in order when idle, or at once on request. */
export function createQueueRunner({
  queue,
  findWorkingTurn,
  isAgentBusy,
  beginTurn,
}: Dependencies) {
  const deliveries = createWorkQueue()
  /** Messages being sent ahead of the queue. Nothing else starts until they are delivered. */
  const urgentIds = new Set<string>()

  function findReady(turnId: string): QueueEntry | undefined {
    const message = queue.find(turnId)
    return message && isReady(message) ? message : undefined
  }

  function start(message: QueueEntry): void {
    try {
      queue.start(message, () => beginTurn(message))
    } catch (error) {
      queue.pause(toFarperchError(error).message)
    }
  }

  function startNext(): void {
    const next = queue.findNext()
    if (next && urgentIds.size === 0 && !findWorkingTurn() && !isAgentBusy()) start(next)
  }

  function add(prompt: WirePrompt): void {
    queue.add(prompt)
    startNext()
  }

  const pauseAfter = (status: keyof typeof PAUSE_REASONS) => queue.pause(PAUSE_REASONS[status])

  function handleTurnEnd(status: Ending['status']): void {
    // Codex stops on a denial. If the user gave a reason, the queue must not pause.
    const makesWayForMessage = status === 'stopped' && urgentIds.size > 0
    if (status !== 'complete' && !makesWayForMessage) pauseAfter(status)
  }

  async function deliver(turnId: string): Promise<void> {
    const message = findReady(turnId)
    if (!message) return

    const working = findWorkingTurn()
    if (await working?.steer(message)) return queue.markJoined(message)

    working?.stop()
    await working?.finished
    // The user may have pressed Stop, or sent another prompt, meanwhile.
    if (findReady(turnId) && !findWorkingTurn()) start(message)
  }

  async function deliverWhen(turnId: string, isDue?: Promise<unknown>): Promise<void> {
    urgentIds.add(turnId)
    try {
      if (isDue) await isDue
      await deliveries.add(() => deliver(turnId))
    } finally {
      urgentIds.delete(turnId)
      startNext()
    }
  }

  /** Also resumes the rest of the queue if it was paused. */
  async function sendNow(turnId: string): Promise<void> {
    const message = queue.find(turnId)
    if (message?.status !== 'waiting') return

    queue.putFirst(message)
    queue.resume()
    await deliverWhen(turnId)
  }

  /**
   * Queues the reason for an answer that is about to be given. It waits for the agent's next step,
   * because Codex ends its turn on a denial and drops whatever was steered into it.
   */
  function sendReason(text: string): void {
    const turnId = randomUUID()
    queue.putFirst({ turnId, text, status: 'waiting' })
    deliverWhen(turnId, findWorkingTurn()?.nextStep()).catch(console.error)
  }

  /** Waits for any delivery in flight, so that `isTooLate` is accurate. */
  function changeIfWaiting(turnId: string, change: () => void): Promise<Result<'queue.edit'>> {
    return deliveries.add(() => {
      const isTooLate = queue.find(turnId)?.status !== 'waiting'
      if (!isTooLate) change()
      return Promise.resolve({ isTooLate })
    })
  }

  return {
    add,
    startNext,
    pauseAfter,
    handleTurnEnd,
    sendNow,
    sendReason,
    edit: (prompt: WirePrompt) => changeIfWaiting(prompt.turnId, () => queue.edit(prompt)),
    remove: (turnId: string) => changeIfWaiting(turnId, () => queue.remove(turnId)),
  }
}
