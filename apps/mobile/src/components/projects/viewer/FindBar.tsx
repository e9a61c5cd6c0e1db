import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { StyleSheet } from 'react-native'

import type { FindInFile } from '../../../hooks/projects/useFindInFile'
import { describeMatches } from '../../../services/projects/viewer/findInFile'
import { IconButton } from '../../ui/IconButton'
import { SearchField } from '../../ui/SearchField'
import { BottomBar } from './BottomBar'

const MAX_QUERY_LENGTH = 200

/** Sits on the keyboard, where a thumb can step through the matches. */
export function FindBar({
  find,
  placeholder = 'Find in file',
}: {
  find: FindInFile
  placeholder?: string
}) {
  const { query, changeQuery, matches, index, step } = find
  const hasNone = matches.length === 0

  return (
    <BottomBar hint={query === '' ? undefined : describeMatches(index, matches.length)}>
      <SearchField
        autoFocus
        selectTextOnFocus
        placeholder={placeholder}
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={changeQuery}
        style={styles.field}
      />
      <IconButton
        label="Previous match"
        icon={ChevronUp}
        disabled={hasNone}
        onPress={() => step(-1)}
      />
      <IconButton
        label="Next match"
        icon={ChevronDown}
        disabled={hasNone}
        onPress={() => step(1)}
      />
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  field: { flex: 1 },
})
