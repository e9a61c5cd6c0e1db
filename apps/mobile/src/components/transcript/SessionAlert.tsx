import { useStore } from 'zustand'

import { useMac } from '../../hooks/useMac'
import { useOpenSession } from '../../hooks/useOpenSession'
import type { Alert } from '../../stores/activityStore'
import type { Tone } from '../../theme'
import { Banner } from '../ui/Banner'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'

const HEADLINES: Record<Alert['news'], { label: string; tone: Tone }> = {
  waiting: { label: 'Needs your answer', tone: 'warning' },
  complete: { label: 'Finished', tone: 'good' },
  failed: { label: 'Failed', tone: 'failed' },
}

/** News of a session that is not on screen. A tap goes to it. */
export function SessionAlert() {
  const { activityStore, sessionStore, attention } = useMac()
  const alert = useStore(activityStore, (state) => state.alert)
  const session = useStore(sessionStore, (state) =>
    state.sessions.find(({ id }) => id === alert?.sessionId),
  )
  const openSession = useOpenSession()

  if (!alert || !session) return null

  const headline = HEADLINES[alert.news]
  return (
    <Banner
      label={`${headline.label}: ${session.title}`}
      onPress={() => openSession(session.id)}
      onTimeout={attention.dismissAlert}
    >
      <Status {...headline} />
      <Text variant="strong" numberOfLines={1}>
        {session.title}
      </Text>
    </Banner>
  )
}
