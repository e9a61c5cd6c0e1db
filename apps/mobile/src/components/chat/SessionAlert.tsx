import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { useOpenSession } from '../../hooks/sessions/useOpenSession'
import type { Alert } from '../../stores/activityStore'
import type { Tone } from '../../theme'
import { Banner } from '../ui/Banner'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'

const HEADLINES: Record<Alert['kind'], { label: string; tone: Tone }> = {
  waiting: { label: 'Needs your answer', tone: 'warning' },
  complete: { label: 'Finished', tone: 'good' },
  failed: { label: 'Failed', tone: 'failed' },
  unsent: { label: 'Not sent', tone: 'failed' },
}

/** A notification about an off-screen session. A tap opens the session. */
export function SessionAlert() {
  const { chat, sessions } = useMac()
  const alert = useStore(chat.activityStore, (state) => state.alerts[0])
  const session = useStore(sessions.store, (state) =>
    state.sessions.find(({ id }) => id === alert?.sessionId),
  )
  const openSession = useOpenSession()

  if (!alert || !session) return null

  const headline = HEADLINES[alert.kind]
  return (
    <Banner
      key={session.id}
      label={`${headline.label}: ${session.title}`}
      onPress={() => openSession(session.id)}
      onTimeout={() => chat.alerts.dismissAlert(session.id)}
    >
      <Status {...headline} />
      <Text variant="strong" numberOfLines={1}>
        {session.title}
      </Text>
    </Banner>
  )
}
