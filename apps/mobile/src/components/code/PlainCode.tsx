import { StyleSheet, View } from 'react-native'

import { codeSurface, space, type Tone } from '../../theme'
import { LongText } from '../ui/LongText'

/** A command or its output: wrapped, so that all of it can be seen, and selectable. */
export function PlainCode({ children, tone }: { children: string; tone?: Tone }) {
  return (
    <View style={styles.surface}>
      <LongText variant="code" tone={tone} selectable>
        {children}
      </LongText>
    </View>
  )
}

const styles = StyleSheet.create({
  surface: { ...codeSurface, paddingHorizontal: space.md, paddingVertical: 10 },
})
