import { StyleSheet, View } from 'react-native'

import type { NoteRow } from '../../services/projects/treeRows'
import { row, space, TOUCH_TARGET } from '../../theme'
import { ErrorText } from '../ui/ErrorText'
import { Text } from '../ui/Text'
import { TextButton } from '../ui/TextButton'
import { treeIndent } from './treeIndent'

export function TreeNote({ depth, error, onRetry }: NoteRow & { onRetry: () => void }) {
  return (
    <View style={[styles.note, { paddingLeft: treeIndent(depth) + space.xl }]}>
      <View style={styles.words}>
        {error ? (
          <ErrorText error={error} />
        ) : (
          <Text variant="small" tone="faint">
            Empty folder
          </Text>
        )}
      </View>
      {error && <TextButton label="Retry" onPress={onRetry} />}
    </View>
  )
}

const styles = StyleSheet.create({
  note: { ...row, minHeight: TOUCH_TARGET, paddingRight: space.inset },
  words: { flex: 1, paddingVertical: space.xs },
})
