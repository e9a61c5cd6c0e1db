import type { Session } from '../../db/sessionTable'
import type { Activity } from '../../stores/activityStore'
import type { Tone } from '../../theme'

/** The one thing about a session that most wants the user's eye, if anything does. */
export function describeSessionState(
  { isUnread, hasDraft }: Session,
  activity?: Activity,
): { label: string; tone: Tone } | undefined {
  if (activity === 'waiting') return { label: 'Needs approval', tone: 'warning' }
  if (activity === 'working') return { label: 'Working', tone: 'accent' }
  if (isUnread) return { label: 'Unread', tone: 'good' }

  return hasDraft ? { label: 'Draft', tone: 'faint' } : undefined
}
