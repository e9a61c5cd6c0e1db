import type { FarperchError } from '@farperch/protocol'

import type { Activity } from '../../stores/activityStore'
import type { Reply } from '../../types/chat'
import { endReply, isWaiting, withdrawRequests } from './applyChunk'

export const isLive = ({ status }: Reply) => status === 'sending' || status === 'streaming'

const isCutOff = (reply: Reply) => reply.failure?.cause === 'link'

/** What the agent is doing, as far as the phone knows. It works on while the link is down. */
export function readActivity(reply: Reply): Activity | undefined {
  if (reply.status === 'stopped') return undefined
  if (reply.parts.some(isWaiting)) return 'waiting'

  return reply.isSettled ? undefined : 'working'
}

export function markCutOff(reply: Reply): Reply {
  return isLive(reply) ? { ...reply, status: 'failed', failure: { cause: 'link' } } : reply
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
  // An agent with a command in the background can ask for something after its turn has ended.
  if (reply.isSettled) return { ...reply, parts: withdrawRequests(reply.parts) }

  // It stays unsettled, so that what was said before the stop arrived is still fetched.
  return { ...reply, status: 'stopped', failure: null }
}

/** A send or a follow failed. Unless the link is to blame, the bridge does not have the turn. */
export function markRejected(reply: Reply, { code, message: reason }: FarperchError): Reply {
  if (code === 'offline') return markCutOff(reply)
  if (reply.isSettled) return reply
  if (reply.status === 'stopped') return endReply(reply, { status: 'stopped' })
  if (reply.lastSeq > 0) {
    return endReply(reply, {
      status: 'failed',
      reason: 'Your Mac no longer has the rest of this reply.',
    })
  }
  return { ...reply, status: 'failed', isSettled: true, failure: { cause: 'unsent', reason } }
}
