import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import type { Session } from '../../db/sessionTable'
import { useDayNames } from '../../hooks/common/useDayNames'
import { useMac } from '../../hooks/common/useMac'
import { formatTimeOfDay } from '../../services/common/days'
import { GroupedList } from './GroupedList'
import { SessionRow, type SessionTask } from './SessionRow'

interface Props {
  sessions: Session[]
  footer: ReactElement
  onTask: (task: SessionTask) => void
}

export function SessionList({ sessions, footer, onTask }: Props) {
  const nameDay = useDayNames()
  const activities = useStore(useMac().chat.activityStore, ({ bySession }) => bySession)

  const isWaiting = ({ id }: Session) => activities[id] === 'waiting'
  const others = sessions.filter((session) => !isWaiting(session))

  return (
    <GroupedList
      data={[...sessions.filter(isWaiting), ...others]}
      keyExtractor={({ id }) => id}
      headingOf={(session) => (isWaiting(session) ? 'Waiting for you' : nameDay(session.updatedAt))}
      renderRow={(session) => (
        <SessionRow session={session} when={formatTimeOfDay(session.updatedAt)} onTask={onTask} />
      )}
      ListFooterComponent={footer}
    />
  )
}
