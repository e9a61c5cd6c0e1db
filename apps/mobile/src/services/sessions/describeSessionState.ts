import type { Session } from '../../db/sessionTable'
import type { Activity } from '../../stores/activityStore'
import type { Tone } from '../../theme'

/** The session's most urgent state, if it has any. */
export function describeSessionState(
  { isUnread }: Session,
  activity?: Activity,
): { label: string; tone: Tone } | undefined {
  if (activity === 'waiting') return { label: 'Needs you', tone: 'warning' }
  if (activity === 'unconfirmed') return { label: 'Not confirmed', tone: 'warning' }
  if (activity === 'working') return { label: 'Working', tone: 'accent' }

  return isUnread ? { label: 'Unread', tone: 'good' } : undefined
}
