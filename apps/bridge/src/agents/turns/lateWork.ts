import type { ChunkBody } from '@farperch/protocol'

import type { SleepGuard } from '../../system/sleepGuard'

/** Output between turns has no end marker, so this much silence counts as its end. */
export const QUIET_MS = 5000

export type LateWorkState = Omit<ChunkBody<'lateWork'>, 'kind'>

interface Dependencies {
  sleepGuard: SleepGuard
  append: (chunk: ChunkBody<'lateWork'>) => void
  /** Called when the agent can take a prompt, even if background commands still run. */
  onAgentIdle: () => void
  /** Appends the files changed by late work to its turn. It must not reject. */
  appendChanges: () => Promise<void>
}

/**
 * Tracks what a session's agent does between turns: background commands, pending requests, and
 * unprompted output.
 */
export function createLateWork({ sleepGuard, append, onAgentIdle, appendChanges }: Dependencies) {
  const commands = new Map<string, ChunkBody<'tool'>>()
  const requests = new Map<string, ChunkBody<'approval' | 'question'>>()
  let isBetweenTurns = false
  let reportsBusy = false
  let quietTimer: NodeJS.Timeout | undefined
  /** Defined only while there is late work. */
  let releaseSleepGuard: (() => void) | undefined
  let recording: Promise<void> | undefined

  const isWorking = () => releaseSleepGuard !== undefined
  const isAgentBusy = () => requests.size > 0 || reportsBusy || quietTimer !== undefined
  const hasWork = () => isAgentBusy() || commands.size > 0

  function begin(): void {
    if (isWorking()) return

    void sleepGuard.during(new Promise<void>((resolve) => (releaseSleepGuard = resolve)))
    append({ kind: 'lateWork', status: 'working' })
  }

  function finish(state: LateWorkState): void {
    if (!releaseSleepGuard) return

    releaseSleepGuard()
    releaseSleepGuard = undefined
    append({ kind: 'lateWork', ...state })
  }

  async function recordChanges(): Promise<void> {
    if (!isWorking()) return

    recording ??= appendChanges().finally(() => (recording = undefined))
    await recording
  }

  /** Changes are appended first, because a phone may stop following once late work ends. */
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
    reportsBusy = false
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

  /** Called before a request is appended, so that the phone sees the late work start first. */
  function expectRequest(): void {
    if (isBetweenTurns) waitForQuiet()
    update()
  }

  /** Codex reports when it is busy between turns, which also covers long silent thinking. */
  function setBusy(isBusy: boolean): void {
    if (isBusy) reportsBusy = true
    else markAgentIdle()
    update()
  }

  /** Returns the running commands, which the new turn takes over. */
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

  /** Called when the agent's process exits, which ends all of its late work. */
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

/** True for a chunk that shows the agent is active, unlike a title or a command's output. */
export function isAgentStep(chunk: ChunkBody): boolean {
  if (chunk.kind === 'tool') return chunk.status === 'running'

  return chunk.kind === 'text' || chunk.kind === 'thought'
}
