import { createLiveSession, type LiveSession, type SessionDependencies } from './liveSession'

const IDLE_TIMEOUT_MS = 15 * 60_000
/** Each open chat costs the Mac well over 100 MB. */
export const MAX_IDLE_SESSIONS = 6

const SWEEP_INTERVAL_MS = 60_000

export type LiveSessions = ReturnType<typeof createLiveSessions>

/** The sessions that are working or warm. Idle ones are closed. */
export function createLiveSessions(dependencies: SessionDependencies) {
  const sessions = new Map<string, LiveSession>()
  const sweep = setInterval(closeIdle, SWEEP_INTERVAL_MS).unref()
  const list = () => [...sessions.values()]

  function close(sessionId: string): void {
    sessions.get(sessionId)?.turns.close()
    sessions.delete(sessionId)
  }

  function closeIdle(): void {
    const newestFirst = [...sessions]
      .filter(([, session]) => !session.turns.isWorking())
      .sort(([, one], [, other]) => other.turns.lastActiveAt() - one.turns.lastActiveAt())

    newestFirst.forEach(([sessionId, session], rank) => {
      if (
        rank >= MAX_IDLE_SESSIONS ||
        Date.now() - session.turns.lastActiveAt() > IDLE_TIMEOUT_MS
      ) {
        close(sessionId)
      }
    })
  }

  function open(sessionId: string): LiveSession {
    const known = sessions.get(sessionId)
    if (known) return known

    closeIdle()
    const session = createLiveSession(sessionId, dependencies)
    sessions.set(sessionId, session)
    return session
  }

  function findByTurn(turnId: string): LiveSession | undefined {
    return list().find(({ turns }) => turns.listOpen().some(({ id }) => id === turnId))
  }

  function closeAll(): void {
    clearInterval(sweep)
    for (const sessionId of sessions.keys()) close(sessionId)
  }

  return {
    open,
    list,
    find: (sessionId: string) => sessions.get(sessionId),
    findByTurn,
    close,
    closeAll,
  }
}
