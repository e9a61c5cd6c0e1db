import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactNode, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { colors, glassSurface, maxTextScales, radius, row, space } from '../../theme'
import { Brackets } from '../ui/Brackets'
import { Icon } from '../ui/Icon'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'

/** Of the window's height, so that the conversation above stays readable. */
const MAX_BODY_SHARE = 0.3
const MIN_READABLE_HEIGHT = 28

interface Props {
  status: string
  /** How many requests wait, with this one. */
  count: number
  title?: string
  /** Takes the title's place while the body has no room, as above a small phone's keyboard. */
  gist?: string
  trailing?: ReactNode
  /** Small print about the buttons. */
  note: ReactNode
  buttons: ReactNode
  children: ReactNode
}

interface BodyProps {
  height: number
  onHeight: (height: number) => void
  children: ReactNode
}

/** iOS hides its scroll bars, so this says when there is more to read before answering. */
function Body({ height, onHeight, children }: BodyProps) {
  const maxHeight = useWindowDimensions().height * MAX_BODY_SHARE
  const [contentHeight, setContentHeight] = useState(0)
  const [offset, setOffset] = useState(0)
  const hasMore = contentHeight - offset - height > space.sm

  return (
    <View style={[styles.body, { maxHeight }]}>
      <ScrollView
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, next) => setContentHeight(next)}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <View aria-hidden style={styles.more}>
          <Text variant="label" maxFontSizeMultiplier={maxTextScales.tight}>
            More below
          </Text>
          <Icon glyph={ChevronDown} size={12} tone="primary" />
        </View>
      )}
    </View>
  )
}

/** The frame of a request. Where room is short its body gives way, then its heading, never its buttons. */
export function WaitingCard(props: Props) {
  const { status, count, title, gist, trailing, note, buttons, children } = props
  const [bodyHeight, setBodyHeight] = useState(Infinity)
  const [buttonsHeight, setButtonsHeight] = useState(0)
  const heading = bodyHeight < MIN_READABLE_HEIGHT ? (gist ?? title) : title

  return (
    <View testID="pinned-request" style={[styles.card, { minHeight: buttonsHeight }]}>
      <View style={styles.request}>
        <View style={styles.heading}>
          <View aria-live="polite" style={styles.words}>
            <Status label={count > 1 ? `${status} · 1 of ${count}` : status} tone="warning" />
            {heading !== undefined && (
              <Text
                role="heading"
                variant="strong"
                numberOfLines={heading === title ? 2 : 1}
                maxFontSizeMultiplier={maxTextScales.tight}
              >
                {heading}
              </Text>
            )}
          </View>
          {trailing}
        </View>
        <Body height={bodyHeight} onHeight={setBodyHeight}>
          {children}
        </Body>
        <View style={styles.note}>{note}</View>
      </View>
      <View
        onLayout={({ nativeEvent }) => setButtonsHeight(nativeEvent.layout.height)}
        style={styles.buttons}
      >
        {buttons}
      </View>
      <Brackets tone="warning" />
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    ...glassSurface,
    // It gives way after the queue, and before the composer.
    flexShrink: 20,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    borderRadius: radius.card,
  },
  request: { flexShrink: 1, overflow: 'hidden' },
  heading: { ...row, paddingLeft: space.inset },
  words: { flex: 1, paddingVertical: space.sm, paddingRight: space.sm },
  body: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  more: {
    ...row,
    position: 'absolute',
    right: 0,
    bottom: 0,
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderTopLeftRadius: radius.chip,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  note: { paddingHorizontal: space.inset },
  buttons: { padding: space.sm },
})
