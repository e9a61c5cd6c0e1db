import { type AgentId, toFarperchError } from '@farperch/protocol'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import SearchX from 'lucide-react-native/icons/search-x'

import type { Session } from '../../db/sessionTable'
import { useDayFormatter } from '../../hooks/common/useDayFormatter'
import { useDebouncedValue } from '../../hooks/common/useDebouncedValue'
import { useMac } from '../../hooks/common/useMac'
import { useScrollToTopOn } from '../../hooks/common/useScrollToTopOn'
import { listMatches, type Match, MAX_FOUND_MESSAGES } from '../../services/history/chatSearch'
import { GroupedList } from '../sessions/GroupedList'
import { SessionRow, type SessionTask } from '../sessions/SessionRow'
import { FailureNotice } from '../ui/FailureNotice'
import { Footnote } from '../ui/Footnote'
import { Loading } from '../ui/Loading'
import { Notice } from '../ui/Notice'
import { MessageMatchRow } from './MessageMatchRow'

interface Props {
  query: string
  agentId?: AgentId
  /** The sessions to search, already filtered by `agentId`. */
  sessions: Session[]
  onTask: (task: SessionTask) => void
}

const headingOf = ({ message }: Match) => (message ? 'Messages' : 'Titles')

export function ChatSearchResults({ query, agentId, sessions, onTask }: Props) {
  const { history } = useMac()
  const settledQuery = useDebouncedValue(query)
  const search = useQuery({
    // The count is in the key, because deleting a session makes room for older matches.
    queryKey: ['chatSearch', settledQuery, agentId, sessions.length],
    queryFn: () => history.search.find(settledQuery, agentId),
    placeholderData: keepPreviousData,
  })
  const result = search.data
  const listRef = useScrollToTopOn<Match>(query)
  const formatDay = useDayFormatter()

  if (search.error) {
    return (
      <FailureNotice
        title="Couldn’t search"
        message={toFarperchError(search.error).message}
        onRetry={() => void search.refetch()}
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
      return <SessionRow session={session} when={formatDay(session.updatedAt)} onTask={onTask} />
    }

    const day = formatDay(message.createdAt)
    return <MessageMatchRow session={session} message={message} words={words} day={day} />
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
