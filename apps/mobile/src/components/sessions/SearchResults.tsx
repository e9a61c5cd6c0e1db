import type { AgentId } from '@farperch/protocol'
import SearchX from 'lucide-react-native/icons/search-x'
import { StyleSheet } from 'react-native'

import type { FoundMessage } from '../../db/searchTable'
import type { Session } from '../../db/sessionTable'
import { useChatSearch } from '../../hooks/useChatSearch'
import { useDayNames } from '../../hooks/useDayNames'
import { filterByTitle, MAX_FOUND_MESSAGES } from '../../services/history/chatSearch'
import { space } from '../../theme'
import { Loading } from '../ui/Loading'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { FoundMessageRow } from './FoundMessageRow'
import { GroupedList } from './GroupedList'
import { SessionRow } from './SessionRow'
import type { SessionTask } from './SessionSheets'

type Found = Session | FoundMessage

interface Props {
  query: string
  agentId?: AgentId
  /** Those of that agent. */
  sessions: Session[]
  onTask: (task: SessionTask) => void
}

const isMessage = (found: Found) => 'turnId' in found
const headingOf = (found: Found) => (isMessage(found) ? 'Messages' : 'Titles')

export function SearchResults({ query, agentId, sessions, onTask }: Props) {
  const result = useChatSearch(query, agentId)
  const nameDay = useDayNames()
  if (!result) return <Loading label="Searching" />

  const { words, messages, hasMore } = result
  const allFound = [...filterByTitle(sessions, words), ...messages]
  if (allFound.length === 0) {
    return <Notice icon={SearchX} title="Nothing found" message="Try other words, or fewer." />
  }

  function renderRow(found: Found) {
    return isMessage(found) ? (
      <FoundMessageRow message={found} words={words} day={nameDay(found.createdAt)} />
    ) : (
      <SessionRow session={found} when={nameDay(found.updatedAt)} onTask={onTask} />
    )
  }

  const moreNote = (
    <Text variant="small" tone="faint" style={styles.more}>
      These are the newest {MAX_FOUND_MESSAGES}. Add a word to find older ones.
    </Text>
  )

  // The key starts each new search at the top.
  return (
    <GroupedList
      key={words.join(' ')}
      data={allFound}
      keyExtractor={({ id }) => id}
      getItemType={headingOf}
      headingOf={headingOf}
      renderRow={renderRow}
      ListFooterComponent={hasMore ? moreNote : null}
    />
  )
}

const styles = StyleSheet.create({
  more: { paddingTop: space.md, textAlign: 'center' },
})
