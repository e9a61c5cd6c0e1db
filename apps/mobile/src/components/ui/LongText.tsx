import { View } from 'react-native'

import { splitLongText } from '../../services/common/splitLongText'
import { Text, type TextProps } from './Text'

/** iOS draws each Text into one bitmap, and leaves it blank when that is too tall. */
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
