import type { ReactElement } from 'react'

import type { Session } from '../../db/sessionTable'
import { useDayNames } from '../../hooks/common/useDayNames'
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

  return (
    <GroupedList
      data={sessions}
      keyExtractor={({ id }) => id}
      headingOf={({ updatedAt }) => nameDay(updatedAt)}
      renderRow={(session) => (
        <SessionRow session={session} when={formatTimeOfDay(session.updatedAt)} onTask={onTask} />
      )}
      ListFooterComponent={footer}
    />
  )
}
