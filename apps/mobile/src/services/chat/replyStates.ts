import type { FarperchError } from '@farperch/protocol'

import type { Activity } from '../../stores/activityStore'
import type { Reply } from '../../types/chat'
import { applyLateWork, endReply, listWaiting, withdrawRequests } from './applyChunk'

const REPLY_LOST_MESSAGE = 'Your Mac no longer has the rest of this reply.'

export const isLive = ({ status }: Reply) => status === 'sending' || status === 'streaming'

const isCutOff = ({ failure }: Reply) =>
  failure?.cause === 'link' || failure?.cause === 'unconfirmed'

/** True until the bridge has ended both the reply and its late work. */
export const isUnfinished = (reply: Reply) => !reply.isSettled || reply.lateWork !== undefined

/** True if the user has pressed Stop, and the Mac has not confirmed it yet. */
export const isStopPending = ({ status, isSettled, lateWork }: Reply) =>
  (status === 'stopped' && !isSettled) || lateWork === 'stopping'

/** The agent's last known activity. An agent keeps working while the connection is down. */
export function readActivity(reply: Reply): Activity | undefined {
  if (!isUnfinished(reply) || isStopPending(reply)) return undefined
  if (reply.failure?.cause === 'unconfirmed') return 'unconfirmed'

  return listWaiting(reply.parts).length > 0 ? 'waiting' : 'working'
}

export function markCutOff(reply: Reply): Reply {
  if (!isLive(reply)) return reply

  const isConfirmed = reply.status === 'streaming' || reply.lastSeq > 0
  return { ...reply, status: 'failed', failure: { cause: isConfirmed ? 'link' : 'unconfirmed' } }
}

/** The bridge has the turn, even if no chunk has come to show it. */
export function markAccepted(reply: Reply): Reply {
  return reply.status === 'sending' || isCutOff(reply)
    ? { ...reply, status: 'streaming', failure: null }
    : reply
}

export function markSending(reply: Reply): Reply {
  return { ...reply, status: 'sending', isSettled: false, failure: null }
}

export function markStopped(reply: Reply): Reply {
  const parts = withdrawRequests(reply.parts)
  if (reply.isSettled) return { ...reply, parts, lateWork: 'stopping' }

  // The reply stays unsettled, so that chunks from before the stop are still fetched.
  return { ...reply, parts, status: 'stopped', failure: null }
}

/** Handles a failed send or follow. Any error but `offline` means the bridge lacks the turn. */
export function markRejected(reply: Reply, { code, message: reason }: FarperchError): Reply {
  if (code === 'offline') return markCutOff(reply)
  if (reply.isSettled) {
    return reply.lateWork
      ? applyLateWork(reply, { status: 'failed', reason: REPLY_LOST_MESSAGE })
      : reply
  }
  if (reply.status === 'stopped') return endReply(reply, { status: 'stopped' })
  if (reply.lastSeq > 0) return endReply(reply, { status: 'failed', reason: REPLY_LOST_MESSAGE })

  return { ...reply, status: 'failed', isSettled: true, failure: { cause: 'unsent', reason } }
}
