import { MAX_QUERY_LENGTH } from '@farperch/protocol'
import { Keyboard, StyleSheet, View } from 'react-native'

import { centered, row, space } from '../../theme'
import { SearchField } from '../ui/SearchField'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

interface Props {
  /** Absent until the field is touched, and again after Cancel. */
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
      {query !== undefined && (
        <Touchable onPress={cancel} style={centered}>
          <Text tone="accent" maxFontSizeMultiplier={1.3}>
            Cancel
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...row, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
  field: { flex: 1 },
})
