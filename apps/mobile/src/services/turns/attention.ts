import type { Chunk } from '@farperch/protocol'

import type { Haptic } from '../../device/haptics'
import type { ActivityStore, Alert } from '../../stores/activityStore'
import type { SessionStore } from '../../stores/sessionStore'
import type { MacContext } from '../contexts'
import type { SessionService } from '../sessions/sessionService'

const HAPTICS: Record<Alert['news'], Haptic> = {
  waiting: 'attention',
  complete: 'success',
  failed: 'failure',
}

interface Dependencies extends MacContext {
  activityStore: ActivityStore
  sessionStore: SessionStore
  sessions: SessionService
}

function readNews(chunk: Chunk): Alert['news'] | undefined {
  if (chunk.kind === 'approval' || chunk.kind === 'question') return 'waiting'

  return chunk.kind === 'end' && chunk.status !== 'stopped' ? chunk.status : undefined
}

/** Tells the user when a session finishes or needs an answer, and keeps its unread mark. */
export function createAttention(dependencies: Dependencies) {
  const { device, activityStore, sessionStore, sessions, playHaptic, runInBackground, onClose } =
    dependencies
  let isChatShown = false
  let missedAlert: Alert | undefined

  function isOnScreen(sessionId: string): boolean {
    return (
      isChatShown &&
      device.lifecycle.isInForeground() &&
      sessionStore.getState().current.id === sessionId
    )
  }

  function announce(alert: Alert): void {
    playHaptic(HAPTICS[alert.news])
    if (!isOnScreen(alert.sessionId)) activityStore.setState({ alert })
  }

  function noteChunk(chunk: Chunk): void {
    const news = readNews(chunk)
    if (!news) return

    const { sessionId } = chunk
    if (!isOnScreen(sessionId)) runInBackground(sessions.update(sessionId, { isUnread: true }))
    if (device.lifecycle.isInForeground()) announce({ sessionId, news })
    else missedAlert = { sessionId, news }
  }

  function dismissAlert(): void {
    activityStore.setState({ alert: undefined })
  }

  function markReadIfOnScreen(): void {
    const { id, isUnread } = sessionStore.getState().current
    if (!isOnScreen(id)) return

    if (isUnread) runInBackground(sessions.update(id, { isUnread: false }))
    if (activityStore.getState().alert?.sessionId === id) dismissAlert()
  }

  function findWaitingAlert(): Alert | undefined {
    const { bySession } = activityStore.getState()
    const sessionId = Object.keys(bySession).find(
      (id) => bySession[id] === 'waiting' && !isOnScreen(id),
    )
    return sessionId ? { sessionId, news: 'waiting' } : undefined
  }

  function welcomeBack(): void {
    const alert = findWaitingAlert() ?? missedAlert
    missedAlert = undefined

    markReadIfOnScreen()
    if (alert) announce(alert)
  }

  function setChatShown(isShown: boolean): void {
    isChatShown = isShown
    markReadIfOnScreen()
  }

  sessionStore.subscribe(markReadIfOnScreen)
  onClose(
    device.lifecycle.onChange((isInForeground) => {
      if (isInForeground) welcomeBack()
    }),
  )
  return { noteChunk, setChatShown, dismissAlert }
}
