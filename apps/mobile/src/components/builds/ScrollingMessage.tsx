import { ScrollView, useWindowDimensions } from 'react-native'

import { maxTextScales } from '../../theme'
import type { TextProps } from '../ui/Text'
import { TextWithCode } from '../ui/TextWithCode'

const MAX_HEIGHT_FRACTION = 0.15

/** A message that scrolls when it is long, to leave room for the log and the buttons. */
export function ScrollingMessage(props: Pick<TextProps, 'role'> & { children: string }) {
  const { height } = useWindowDimensions()

  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}>
      <TextWithCode variant="small" maxFontSizeMultiplier={maxTextScales.bar} {...props} />
    </ScrollView>
  )
}
