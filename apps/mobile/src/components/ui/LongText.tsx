import { View } from 'react-native'

import { splitLongText } from '../../services/common/splitLongText'
import { Text, type TextProps } from './Text'

/** Splits text over several Texts, because iOS renders a Text blank when its bitmap is too tall. */
export function LongText({ children, ...props }: TextProps & { children: string }) {
  return (
    <View>
      {splitLongText(children).map((piece, index) => (
        <Text key={index} {...props}>
          {piece}
        </Text>
      ))}
    </View>
  )
}
