import { StyleSheet, View } from 'react-native'

import { colors, radius, space } from '../../theme'
import { LongText } from '../ui/LongText'

export function PromptBubble({ text }: { text: string }) {
  if (text === '') return null

  return (
    <View style={styles.bubble}>
      <LongText>{text}</LongText>
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: space.inset,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.accentFill,
    borderRadius: radius.card,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.accentWash,
  },
})
