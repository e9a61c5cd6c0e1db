import type { Session } from '../../db/sessionTable'
import { useDayNames } from '../../hooks/useDayNames'
import { formatTimeOfDay } from '../../services/text/days'
import { DeskChatsLink } from './DeskChatsLink'
import { GroupedList } from './GroupedList'
import { SessionRow } from './SessionRow'
import type { SessionTask } from './SessionSheets'

interface Props {
  sessions: Session[]
  onTask: (task: SessionTask) => void
}

export function SessionList({ sessions, onTask }: Props) {
  const nameDay = useDayNames()

  return (
    <GroupedList
      data={sessions}
      keyExtractor={({ id }) => id}
      headingOf={({ updatedAt }) => nameDay(updatedAt)}
      renderRow={(session) => (
        <SessionRow session={session} when={formatTimeOfDay(session.updatedAt)} onTask={onTask} />
      )}
      ListFooterComponent={DeskChatsLink}
    />
  )
}
