import { isWithin } from '../../system/roots'
import { createLiveSession, type LiveSession, type SessionDependencies } from './liveSession'

export const IDLE_TIMEOUT_MS = 15 * 60_000
/** Each open chat uses well over 100 MB of memory. */
export const MAX_IDLE_SESSIONS = 6

const SWEEP_INTERVAL_MS = 60_000

interface Dependencies extends SessionDependencies {
  /** Lets another feature delete what it keeps for a session. */
  onForgetSession: (sessionId: string) => Promise<void>
}

export type LiveSessions = ReturnType<typeof createLiveSessions>

/** Holds the active and recently used sessions. Only idle ones are closed to save memory. */
export function createLiveSessions(dependencies: Dependencies) {
  const { archive, sessionFolders, queues, onForgetSession } = dependencies
  const sessions = new Map<string, LiveSession>()
  const sweep = setInterval(closeIdle, SWEEP_INTERVAL_MS).unref()

  const list = () => [...sessions.values()]
  const listOf = (phoneId: string) =>
    list().filter(({ id }) => sessionFolders.findPhoneId(id) === phoneId)

  function close(sessionId: string): void {
    sessions.get(sessionId)?.close()
    sessions.delete(sessionId)
  }

  function closeIdle(): void {
    const newestFirst = list()
      .filter((session) => !session.isWorking())
      .sort((one, other) => other.lastActiveAt() - one.lastActiveAt())

    for (const [rank, session] of newestFirst.entries()) {
      const hasTimedOut = Date.now() - session.lastActiveAt() > IDLE_TIMEOUT_MS
      if (rank >= MAX_IDLE_SESSIONS || hasTimedOut) close(session.id)
    }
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
    return list().find((session) => session.listOpenTurns().some(({ id }) => id === turnId))
  }

  /** True while a turn or its late work runs in this folder, a subfolder or a parent. */
  function isWorkingIn(folder: string): boolean {
    return list().some((session) => {
      const chatFolder = session.isWorking() && session.findFolder()
      return chatFolder && (isWithin(folder, chatFolder) || isWithin(chatFolder, folder))
    })
  }

  function stopTurn(turnId: string): void {
    const session = list().find((each) => each.isStoppedBy(turnId))
    session?.stop()
  }

  function stopPhone(phoneId: string): void {
    for (const session of listOf(phoneId)) session.stop()
  }

  /** Stops the session and deletes all of its data. */
  async function forget(sessionId: string): Promise<void> {
    const session = sessions.get(sessionId)
    queues.of(sessionId).forget()
    session?.stop()
    close(sessionId)
    await session?.whenFinished()

    await archive.removeSession(sessionId)
    await onForgetSession(sessionId)
  }

  async function forgetPhone(phoneId: string): Promise<void> {
    for (const sessionId of await sessionFolders.listIds()) {
      if (sessionFolders.findPhoneId(sessionId) === phoneId) await forget(sessionId)
    }
  }

  function closeAll(): void {
    clearInterval(sweep)
    for (const sessionId of sessions.keys()) close(sessionId)
  }

  return {
    open,
    find: (sessionId: string) => sessions.get(sessionId),
    findByTurn,
    listOf,
    isWorkingIn,
    stopTurn,
    stopPhone,
    forget,
    forgetPhone,
    close,
    closeAll,
  }
}
