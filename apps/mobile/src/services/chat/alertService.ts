import type { Chunk } from '@farperch/protocol'
import { shallow } from 'zustand/vanilla/shallow'

import type { Device } from '../../device/device'
import type { Haptic, PlayHaptic } from '../../device/haptics'
import {
  type Activity,
  type ActivityStore,
  type Alert,
  listWaitingOffScreen,
} from '../../stores/activityStore'
import type { RequestPart, Turn } from '../../types/chat'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import type { SessionService } from '../sessions/sessionService'
import { listWaiting } from './applyChunk'
import type { LiveTurns } from './liveTurns'
import type { QueueService } from './queueService'
import { isStopPending, readActivity } from './replyStates'
import { findLongTitle, toApprovalTitle } from './transcript/describeStep'
import type { TurnService } from './turnService'

const HAPTICS: Record<Alert['kind'], Haptic> = {
  waiting: 'attention',
  complete: 'success',
  failed: 'failure',
  unsent: 'failure',
}

interface Dependencies {
  device: Device
  connection: Connection
  activityStore: ActivityStore
  sessions: SessionService
  liveTurns: LiveTurns
  turns: TurnService
  queue: QueueService
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
  onClose: OnClose
}

const needsAnswer = ({ kind }: Alert) => kind === 'waiting'

function readAlertKind(chunk: Chunk): Alert['kind'] | undefined {
  if (chunk.kind === 'approval' || chunk.kind === 'question') return 'waiting'
  if (chunk.kind !== 'end' && chunk.kind !== 'lateWork') return undefined

  return chunk.status === 'complete' || chunk.status === 'failed' ? chunk.status : undefined
}

function describeRequest(request: RequestPart): string {
  if (request.kind === 'question') return request.text

  return request.command
    ? `Run ${request.command}?`
    : (findLongTitle(request) ?? toApprovalTitle(request))
}

/** Tracks each session's activity and unread mark, and raises its banners and haptics. */
export function createAlertService(dependencies: Dependencies) {
  const { device, connection, activityStore, sessions, liveTurns, turns, queue } = dependencies
  const { playHaptic, runInBackground, onClose } = dependencies
  /** The `seq` of each turn's last alert that has not been acknowledged to the bridge. */
  const unacknowledgedSeqs = new Map<string, number>()
  let missedAlerts: Alert[] = []
  let isChatShown = false

  const isOnScreen = (sessionId: string) =>
    device.lifecycle.isInForeground() && activityStore.getState().shownSessionId === sessionId

  const isWaiting = (sessionId: string) => sessionId in activityStore.getState().pendingRequests

  function removeAlerts(matches: (alert: Alert) => boolean): void {
    const { alerts } = activityStore.getState()
    if (alerts.some(matches)) {
      activityStore.setState({ alerts: alerts.filter((each) => !matches(each)) })
    }
  }

  const dismissAlert = (sessionId: string) => removeAlerts((alert) => alert.sessionId === sessionId)

  function showActivity(): void {
    const bySession: Record<string, Activity> = {}
    const pendingRequests: Record<string, string> = {}
    for (const { sessionId, reply } of liveTurns.list()) {
      const activity = readActivity(reply)
      if (!activity || sessionId in pendingRequests) continue

      const [request] = listWaiting(reply.parts)
      bySession[sessionId] = activity
      if (request) pendingRequests[sessionId] = describeRequest(request)
    }

    const shown = activityStore.getState()
    if (shallow(bySession, shown.bySession) && shallow(pendingRequests, shown.pendingRequests)) {
      return
    }

    activityStore.setState({ bySession, pendingRequests })
    removeAlerts((alert) => needsAnswer(alert) && !isWaiting(alert.sessionId))
  }

  /** A request's alert goes before the others, and is never replaced while the agent waits. */
  function showAlert(alert: Alert): void {
    if (isOnScreen(alert.sessionId) || needsAnswer(alert) !== isWaiting(alert.sessionId)) return

    const others = activityStore
      .getState()
      .alerts.filter(({ sessionId }) => sessionId !== alert.sessionId)
    const all = [...others, alert]
    activityStore.setState({
      alerts: [...all.filter(needsAnswer), ...all.filter((each) => !needsAnswer(each))],
    })
  }

  function announce(sessionId: string, kind: Alert['kind']): void {
    showActivity()
    if (!isOnScreen(sessionId)) runInBackground(sessions.update(sessionId, { isUnread: true }))

    if (device.lifecycle.isInForeground()) {
      playHaptic(HAPTICS[kind])
      showAlert({ sessionId, kind })
    } else {
      missedAlerts.push({ sessionId, kind })
    }
  }

  /** Alerts are acknowledged only in the foreground. Otherwise the bridge runs `alertCommand`. */
  function acknowledgeIfSeen(): void {
    if (!device.lifecycle.isInForeground()) return

    for (const [turnId, seq] of unacknowledgedSeqs) {
      runInBackground(connection.call('agent.acknowledge', { turnId, seq }))
    }
    unacknowledgedSeqs.clear()
  }

  function handleChunk(chunk: Chunk, { reply }: Turn): void {
    const kind = readAlertKind(chunk)
    // After Stop, a request that was already on its way no longer needs an answer.
    if (!kind || isStopPending(reply)) return

    announce(chunk.sessionId, kind)
    unacknowledgedSeqs.set(chunk.turnId, chunk.seq)
    acknowledgeIfSeen()
  }

  function showCurrentSession(): void {
    const { id, isUnread } = sessions.store.getState().current
    activityStore.setState({ shownSessionId: isChatShown ? id : undefined })
    if (!isOnScreen(id)) return

    if (isUnread) runInBackground(sessions.update(id, { isUnread: false }))
    dismissAlert(id)
  }

  function handleForeground(): void {
    const stillWaiting = listWaitingOffScreen(activityStore.getState())
    const alerts = [
      ...missedAlerts,
      ...stillWaiting.map((sessionId): Alert => ({ sessionId, kind: 'waiting' })),
    ]
    missedAlerts = []

    showCurrentSession()
    acknowledgeIfSeen()
    alerts.forEach(showAlert)

    const latest = alerts.at(-1)
    if (latest) playHaptic(HAPTICS[latest.kind])
  }

  function setChatShown(isShown: boolean): void {
    isChatShown = isShown
    showCurrentSession()
  }

  showActivity()
  liveTurns.onFrame(showActivity)
  turns.onNewTurn(showActivity)
  turns.onChunk(handleChunk)
  turns.onRejection((sessionId, cause) =>
    announce(sessionId, cause === 'unsent' ? 'unsent' : 'failed'),
  )
  queue.onRejection((sessionId) => announce(sessionId, 'unsent'))
  sessions.store.subscribe(showCurrentSession)
  onClose(
    device.lifecycle.onChange((isInForeground) => {
      if (isInForeground) handleForeground()
    }),
  )
  return { setChatShown, dismissAlert }
}
