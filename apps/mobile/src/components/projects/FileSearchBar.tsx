import { MAX_QUERY_LENGTH } from '@farperch/protocol'
import { Keyboard, StyleSheet, View } from 'react-native'

import { row, space } from '../../theme'
import { SearchField } from '../ui/SearchField'
import { TextButton } from '../ui/TextButton'

interface Props {
  /** Undefined until the field is focused, and again after Cancel. */
  query?: string
  onChange: (query: string | undefined) => void
}

export function FileSearchBar({ query, onChange }: Props) {
  function cancel(): void {
    Keyboard.dismiss()
    onChange(undefined)
  }

  function cancelIfEmpty(): void {
    if (query === '') onChange(undefined)
  }

  return (
    <View style={styles.bar}>
      <SearchField
        placeholder="Find a file or text"
        value={query ?? ''}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={onChange}
        onFocus={() => onChange(query ?? '')}
        onBlur={cancelIfEmpty}
        style={styles.field}
      />
      {query !== undefined && <TextButton label="Cancel" onPress={cancel} />}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...row, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
  field: { flex: 1 },
})
