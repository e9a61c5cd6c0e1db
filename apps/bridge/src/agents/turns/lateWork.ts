import type { ChunkBody } from '@farperch/protocol'

import type { SleepGuard } from '../../system/sleepGuard'

/** Nothing marks the end of what an agent says with no prompt open, so a silence this long does. */
export const QUIET_MS = 5000

export type LateWorkState = Omit<ChunkBody<'lateWork'>, 'kind'>

interface Dependencies {
  sleepGuard: SleepGuard
  append: (chunk: ChunkBody<'lateWork'>) => void
  /** The agent is ready for a prompt, though its commands may still run. */
  onAgentIdle: () => void
  /** Adds the files that the work has changed to its turn. It must not reject. */
  appendChanges: () => Promise<void>
}

/**
 * Tracks what a session's agent does between turns: commands in the background, requests that wait
 * for the user, and whatever it says with no prompt open.
 */
export function createLateWork({ sleepGuard, append, onAgentIdle, appendChanges }: Dependencies) {
  const commands = new Map<string, ChunkBody<'tool'>>()
  const requests = new Map<string, ChunkBody<'approval' | 'question'>>()
  let isBetweenTurns = false
  let saysItIsBusy = false
  let quietTimer: NodeJS.Timeout | undefined
  /** Set for as long as there is late work. */
  let letMacSleep: (() => void) | undefined
  let recording: Promise<void> | undefined

  const isWorking = () => letMacSleep !== undefined
  const isAgentBusy = () => requests.size > 0 || saysItIsBusy || quietTimer !== undefined
  const hasWork = () => isAgentBusy() || commands.size > 0

  function begin(): void {
    if (isWorking()) return

    void sleepGuard.during(new Promise<void>((resolve) => (letMacSleep = resolve)))
    append({ kind: 'lateWork', status: 'working' })
  }

  function finish(state: LateWorkState): void {
    if (!letMacSleep) return

    letMacSleep()
    letMacSleep = undefined
    append({ kind: 'lateWork', ...state })
  }

  async function recordChanges(): Promise<void> {
    if (!isWorking()) return

    recording ??= appendChanges().finally(() => (recording = undefined))
    await recording
  }

  /** A phone may stop reading the turn once the work has ended, so its changes come first. */
  async function recordAndFinish(state: LateWorkState): Promise<void> {
    await recordChanges()
    if (!hasWork()) finish(state)
  }

  function update(): void {
    if (!isBetweenTurns) return

    if (hasWork()) begin()
    else void recordAndFinish({ status: 'complete' })
    if (!isAgentBusy()) onAgentIdle()
  }

  function markAgentIdle(): void {
    clearTimeout(quietTimer)
    quietTimer = undefined
    saysItIsBusy = false
  }

  function waitForQuiet(): void {
    clearTimeout(quietTimer)
    quietTimer = setTimeout(() => {
      quietTimer = undefined
      update()
    }, QUIET_MS).unref()
  }

  /** A command that was not allowed never runs, though an agent may leave its step pending. */
  function resolveRequest({ requestId, answer }: ChunkBody<'resolved'>): void {
    const request = requests.get(requestId)
    requests.delete(requestId)
    if (request?.kind !== 'approval' || !request.toolId) return

    const chosen = request.options.find(({ id }) => id === answer?.optionIds[0])
    if (!chosen?.kind.startsWith('allow')) commands.delete(request.toolId)
  }

  function observe(chunk: ChunkBody): void {
    if (chunk.kind === 'lateWork') return

    if (chunk.kind === 'approval' || chunk.kind === 'question') requests.set(chunk.requestId, chunk)
    if (chunk.kind === 'resolved') resolveRequest(chunk)
    if (chunk.kind === 'tool') {
      if (chunk.action === 'command' && chunk.status === 'running') {
        commands.set(chunk.toolId, chunk)
      } else commands.delete(chunk.toolId)
    }

    const agentGoesOn = chunk.kind === 'resolved' ? chunk.answer !== undefined : isAgentStep(chunk)
    if (isBetweenTurns && agentGoesOn) waitForQuiet()
    update()
  }

  /** Called before a request is written, so that a phone already knows of the work when it arrives. */
  function expectRequest(): void {
    if (isBetweenTurns) waitForQuiet()
    update()
  }

  /** Codex says when it works with no prompt open, which also covers a long silent think. */
  function setBusy(isBusy: boolean): void {
    if (isBusy) saysItIsBusy = true
    else markAgentIdle()
    update()
  }

  /** Gives the commands that still run, which the new turn takes over. */
  function handleTurnStart(): ChunkBody<'tool'>[] {
    isBetweenTurns = false
    markAgentIdle()
    finish({ status: 'continued' })
    return [...commands.values()]
  }

  function handleTurnEnd(): void {
    isBetweenTurns = true
    markAgentIdle()
    update()
  }

  /** The agent's process has ended, and its work with it. */
  function clear(state: LateWorkState): void {
    commands.clear()
    requests.clear()
    markAgentIdle()
    void recordAndFinish(state)
  }

  return {
    isWorking,
    isAgentBusy,
    hasCommands: () => commands.size > 0,
    observe,
    expectRequest,
    setBusy,
    recordChanges,
    handleTurnStart,
    handleTurnEnd,
    clear,
  }
}

/** True for a chunk that shows the agent itself at work, unlike a title or a command's output. */
export function isAgentStep(chunk: ChunkBody): boolean {
  if (chunk.kind === 'tool') return chunk.status === 'running'

  return chunk.kind === 'text' || chunk.kind === 'thought'
}
