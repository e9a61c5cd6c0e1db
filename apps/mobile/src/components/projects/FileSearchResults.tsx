import { FlashList } from '@shopify/flash-list'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useScrollToTopOn } from '../../hooks/common/useScrollToTopOn'
import { type FileSearchData, useFileSearch } from '../../hooks/projects/useFileSearch'
import { type SearchRow, toNameRows, toTextRows } from '../../services/projects/searchRows'
import { space, tones } from '../../theme'
import { QueryView } from '../connection/QueryView'
import { Footnote } from '../ui/Footnote'
import { GroupCell } from '../ui/GroupCell'
import { Loading } from '../ui/Loading'
import { Notice } from '../ui/Notice'
import { Row } from '../ui/Row'
import { SectionLabel } from '../ui/SectionLabel'
import { FileMatchRow } from './FileMatchRow'
import { TextMatchRow } from './TextMatchRow'

interface GapProps {
  leadingItem: SearchRow
  trailingItem: SearchRow
}

function GapBetweenFiles({ leadingItem, trailingItem }: GapProps) {
  return leadingItem.kind === 'text' && trailingItem.kind === 'file' && <View style={styles.gap} />
}

interface RowProps {
  projectPath: string
  row: SearchRow
  onShowAllNames: () => void
}

function SearchRowView({ projectPath, row, onShowAllNames }: RowProps) {
  if (row.kind === 'label') return <SectionLabel>{row.text}</SectionLabel>
  if (row.kind === 'note') return <Footnote>{row.text}</Footnote>

  return (
    <GroupCell isFirst={row.isFirst} isLast={row.isLast}>
      {row.kind === 'name' && <FileMatchRow projectPath={projectPath} {...row.match} />}
      {row.kind === 'moreNames' && (
        <Row
          title={`Show ${row.count} more`}
          tone="accent"
          trailing={null}
          onPress={onShowAllNames}
        />
      )}
      {row.kind === 'file' && <FileMatchRow projectPath={projectPath} {...row} />}
      {row.kind === 'text' && <TextMatchRow projectPath={projectPath} {...row} />}
    </GroupCell>
  )
}

export function FileSearchResults({ projectPath, query }: { projectPath: string; query: string }) {
  const search = useFileSearch(projectPath, query)
  const isSearching = search.isFetching
  const [expandedQuery, setExpandedQuery] = useState<string>()
  const listRef = useScrollToTopOn<SearchRow>(query)

  function renderResults({ names = [], text }: FileSearchData) {
    // Names start collapsed, or the text results would collapse them just as the user taps one.
    const showsAllNames = expandedQuery === query || text?.files.length === 0
    const rows = [...toNameRows(names, showsAllNames), ...(text ? toTextRows(text) : [])]

    if (rows.length === 0 && isSearching) return <Loading label="Searching" />
    if (rows.length === 0) {
      const message =
        'Try fewer letters. Ignored files, and the text of files over 512 KB, are left out.'
      return <Notice icon={SearchX} title="No matches" message={message} />
    }

    return (
      <View style={styles.results}>
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={({ item }) => (
            <SearchRowView
              projectPath={projectPath}
              row={item}
              onShowAllNames={() => setExpandedQuery(query)}
            />
          )}
          getItemType={({ kind }) => kind}
          ItemSeparatorComponent={GapBetweenFiles}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
        {isSearching && (
          <ActivityIndicator aria-label="Searching" color={tones.faint} style={styles.spinner} />
        )}
      </View>
    )
  }

  return (
    <QueryView query={search} subject="the matches">
      {renderResults}
    </QueryView>
  )
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  gap: { height: space.md },
  spinner: { position: 'absolute', top: 14, right: space.lg },
})
