import type { Chunk } from '@farperch/protocol'
import { shallow } from 'zustand/vanilla/shallow'

import type { Device } from '../../device/device'
import type { Haptic, PlayHaptic } from '../../device/haptics'
import type { Activity, ActivityStore, Alert } from '../../stores/activityStore'
import type { Part, Turn } from '../../types/chat'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { SessionService } from '../sessions/sessionService'
import { isWaiting } from './applyChunk'
import type { LiveTurns } from './liveTurns'
import { readActivity } from './replyStates'
import type { TurnService } from './turnService'

const HAPTICS: Record<Alert['news'], Haptic> = {
  waiting: 'attention',
  complete: 'success',
  failed: 'failure',
}

interface Dependencies {
  device: Device
  activityStore: ActivityStore
  sessions: SessionService
  liveTurns: LiveTurns
  turns: TurnService
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
  onClose: OnClose
}

function readNews(chunk: Chunk): Alert['news'] | undefined {
  if (chunk.kind === 'approval' || chunk.kind === 'question') return 'waiting'

  return chunk.kind === 'end' && chunk.status !== 'stopped' ? chunk.status : undefined
}

function describeRequest(request: Part): string {
  if (request.kind === 'question') return request.text
  if (request.kind !== 'approval') return ''

  return `${request.command ? `Run ${request.command}` : (request.title ?? 'Go ahead')}?`
}

/** Says what each session's agent is doing, announces its news, and keeps its unread mark. */
export function createAttention(dependencies: Dependencies) {
  const { device, activityStore, sessions, liveTurns, turns } = dependencies
  const { playHaptic, runInBackground, onClose } = dependencies
  let isChatShown = false
  let missedAlert: Alert | undefined

  function isOnScreen(sessionId: string): boolean {
    return (
      isChatShown &&
      device.lifecycle.isInForeground() &&
      sessions.store.getState().current.id === sessionId
    )
  }

  function announce(alert: Alert): void {
    playHaptic(HAPTICS[alert.news])
    if (!isOnScreen(alert.sessionId)) activityStore.setState({ alert })
  }

  function showActivity(): void {
    const bySession: Record<string, Activity> = {}
    const asks: Record<string, string> = {}
    for (const { sessionId, reply } of liveTurns.list()) {
      const activity = readActivity(reply)
      const request = reply.parts.find(isWaiting)
      if (activity) bySession[sessionId] = activity
      if (activity === 'waiting' && request) asks[sessionId] = describeRequest(request)
    }

    const shown = activityStore.getState()
    if (!shallow(bySession, shown.bySession) || !shallow(asks, shown.asks)) {
      activityStore.setState({ bySession, asks })
    }
  }

  function handleChunk(chunk: Chunk, { reply }: Turn): void {
    const news = readNews(chunk)
    // What the agent asked before a Stop reached it no longer needs an answer.
    if (!news || reply.status === 'stopped') return

    const { sessionId } = chunk
    if (!isOnScreen(sessionId)) runInBackground(sessions.update(sessionId, { isUnread: true }))
    if (device.lifecycle.isInForeground()) announce({ sessionId, news })
    else missedAlert = { sessionId, news }
  }

  function dismissAlert(): void {
    activityStore.setState({ alert: undefined })
  }

  function markReadIfOnScreen(): void {
    const { id, isUnread } = sessions.store.getState().current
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

  showActivity()
  liveTurns.onFrame(showActivity)
  turns.onNewTurn(showActivity)
  turns.onChunk(handleChunk)
  sessions.store.subscribe(markReadIfOnScreen)
  onClose(
    device.lifecycle.onChange((isInForeground) => {
      if (isInForeground) welcomeBack()
    }),
  )
  return { setChatShown, dismissAlert }
}
