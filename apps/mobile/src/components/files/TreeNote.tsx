import { StyleSheet, View } from 'react-native'

import type { NoteRow } from '../../services/files/treeRows'
import { centered, row, space, TOUCH_TARGET } from '../../theme'
import { ErrorText } from '../ui/ErrorText'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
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
      {error && (
        <Touchable onPress={onRetry} style={styles.retry}>
          <Text variant="smallStrong" tone="accent">
            Retry
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  note: { ...row, minHeight: TOUCH_TARGET },
  words: { flex: 1, paddingVertical: space.xs },
  retry: { ...centered, paddingHorizontal: 14 },
})
