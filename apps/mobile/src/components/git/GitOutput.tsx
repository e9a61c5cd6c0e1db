import { StyleSheet, View } from 'react-native'

import { codeSurface, space } from '../../theme'
import { LongText } from '../ui/LongText'

/** What git printed or listed: wrapped, so that all of it can be seen, and selectable. */
export function GitOutput({ children }: { children: string }) {
  return (
    <View style={styles.surface}>
      <LongText variant="code" tone="secondary" selectable>
        {children}
      </LongText>
    </View>
  )
}

const styles = StyleSheet.create({
  surface: { ...codeSurface, paddingHorizontal: space.md, paddingVertical: 10 },
})
