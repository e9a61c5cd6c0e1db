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

/** Gives one session's queued messages to its agent: in order when it is free, or at once on request. */
export function createQueueRunner({
  queue,
  findWorkingTurn,
  isAgentBusy,
  beginTurn,
}: Dependencies) {
  const deliveries = createWorkQueue()
  /** The messages that are being sent now. Nothing else starts until they have gone. */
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
    // Codex stops on a denial. If that came with a reason, the user means it to go on.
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

  /** The messages behind it go on too, if they were paused. */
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

  /** Waits for a message that is on its way to the agent, so that the answer is true. */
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
