import type { AgentId } from '@farperch/protocol'
import SearchX from 'lucide-react-native/icons/search-x'

import type { Session } from '../../db/sessionTable'
import { useChatSearch } from '../../hooks/useChatSearch'
import { useDayNames } from '../../hooks/useDayNames'
import { useLastAnswer } from '../../hooks/useLastAnswer'
import { useScrollToTopOn } from '../../hooks/useScrollToTopOn'
import { listMatches, type Match, MAX_FOUND_MESSAGES } from '../../services/history/chatSearch'
import { FailureNotice } from '../ui/FailureNotice'
import { Footnote } from '../ui/Footnote'
import { Loading } from '../ui/Loading'
import { Notice } from '../ui/Notice'
import { FoundMessageRow } from './FoundMessageRow'
import { GroupedList } from './GroupedList'
import { SessionRow } from './SessionRow'
import type { SessionTask } from './SessionSheets'

interface Props {
  query: string
  agentId?: AgentId
  /** Those of that agent. */
  sessions: Session[]
  onTask: (task: SessionTask) => void
}

const headingOf = ({ message }: Match) => (message ? 'Messages' : 'Titles')

export function ChatSearchResults({ query, agentId, sessions, onTask }: Props) {
  const search = useChatSearch(query, agentId)
  const result = useLastAnswer(search)
  const listRef = useScrollToTopOn<Match>(query)
  const nameDay = useDayNames()

  if (search.status === 'failed') {
    return (
      <FailureNotice
        title="Couldn’t search"
        message={search.error.message}
        onRetry={search.reload}
      />
    )
  }
  if (!result) return <Loading label="Searching" />

  const { words, hasMore } = result
  const matches = listMatches(result, sessions)
  if (matches.length === 0) {
    return <Notice icon={SearchX} title="No matches" message="Try other words, or fewer." />
  }

  function renderRow({ session, message }: Match) {
    if (!message) {
      return <SessionRow session={session} when={nameDay(session.updatedAt)} onTask={onTask} />
    }

    const day = nameDay(message.createdAt)
    return <FoundMessageRow session={session} message={message} words={words} day={day} />
  }

  const moreNote = (
    <Footnote>These are the newest {MAX_FOUND_MESSAGES}. Add a word to find older ones.</Footnote>
  )

  return (
    <GroupedList
      ref={listRef}
      data={matches}
      keyExtractor={({ session, message }) => (message ?? session).id}
      getItemType={headingOf}
      headingOf={headingOf}
      renderRow={renderRow}
      ListFooterComponent={hasMore ? moreNote : null}
    />
  )
}
