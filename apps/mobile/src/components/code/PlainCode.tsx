import { StyleSheet, View } from 'react-native'

import { codeSurface, space, type Tone } from '../../theme'
import { Text } from '../ui/Text'

/** A command or its output: wrapped, so that all of it can be seen, and selectable. */
export function PlainCode({ children, tone }: { children: string; tone?: Tone }) {
  return (
    <View style={styles.surface}>
      <Text variant="code" tone={tone} selectable>
        {children}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  surface: { ...codeSurface, paddingHorizontal: space.md, paddingVertical: 10 },
})
