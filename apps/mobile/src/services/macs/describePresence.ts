import type { Mac } from '../../db/macTable'
import type { Tone } from '../../theme'
import { formatAgo } from '../common/format'
import type { ConnectionDescription } from '../connection/describeConnection'

export interface MacPresence {
  status: string
  tone: Tone
  detail: string
}

interface PresenceContext {
  isNearby: boolean
  now: number
  /** Set only for the open Mac. */
  connection?: ConnectionDescription
}

/** The status text under a Mac's name in the Mac Switcher. */
export function describePresence(
  mac: Mac,
  { isNearby, now, connection }: PresenceContext,
): MacPresence {
  const isConnected = connection !== undefined && connection.offlineReason === undefined
  const lastSeen = `Last seen ${formatAgo(isConnected ? now : (mac.lastSeenAt ?? mac.pairedAt), now)}`
  const detail = isNearby ? `${lastSeen} · nearby` : lastSeen

  if (connection) return { status: connection.summary, tone: connection.tone, detail }
  if (mac.needsPairing) return { status: 'needs re-pairing', tone: 'failed', detail }

  return isNearby
    ? { status: 'nearby', tone: 'accent', detail: lastSeen }
    : { status: 'not nearby', tone: 'faint', detail: lastSeen }
}
