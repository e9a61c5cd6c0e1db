import { ScrollView, useWindowDimensions } from 'react-native'

import { maxTextScales } from '../../theme'
import { Sentence } from '../ui/Sentence'
import type { TextProps } from '../ui/Text'

const SHARE_OF_WINDOW = 0.15

/** A message that scrolls when it is long, to leave room for the log and the buttons. */
export function Explanation(props: Pick<TextProps, 'role'> & { children: string }) {
  const { height } = useWindowDimensions()

  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height * SHARE_OF_WINDOW }}>
      <Sentence variant="small" maxFontSizeMultiplier={maxTextScales.bar} {...props} />
    </ScrollView>
  )
}
