import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import { type ReactNode, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { countChanges, toApprovalTitle } from '../../services/chat/transcript/describeStep'
import { colors, glassSurface, maxTextScales, radius, row, space } from '../../theme'
import type { RequestPart } from '../../types/chat'
import { DiffCounts } from '../code/DiffCounts'
import { Brackets } from '../ui/Brackets'
import { Dot } from '../ui/Dot'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** A fraction of the window's height, small enough to keep the conversation readable. */
const MAX_BODY_FRACTION = 0.3
/** The height limit in landscape, where that fraction would fit too few lines. */
const LANDSCAPE_BODY_HEIGHT = 170

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: maxTextScales.tight }

interface Props {
  request: RequestPart
  /** The number of pending requests, including this one. */
  count: number
  onOpen: () => void
}

function Heading({ request, count, title }: Omit<Props, 'onOpen'> & { title?: string }) {
  const need = request.kind === 'approval' ? 'Needs your approval' : 'Needs your answer'
  const diffs = request.kind === 'approval' ? request.diffs : undefined

  return (
    <View aria-live="polite" style={styles.heading}>
      <View style={styles.line}>
        <Dot tone="warning" />
        <Text {...ONE_LINE} variant="label" tone="warning" style={styles.shrinks}>
          {count > 1 ? `${need} · 1 of ${count}` : need}
        </Text>
      </View>
      {title !== undefined && (
        <View style={styles.line}>
          <Text {...ONE_LINE} role="heading" variant="heading" style={styles.shrinks}>
            {title}
          </Text>
          {diffs && <DiffCounts {...countChanges(diffs)} />}
        </View>
      )}
    </View>
  )
}

/** A scroll view with a "More below" hint, because iOS hides its scroll bars. */
function Body({ children }: { children: ReactNode }) {
  const maxHeight = Math.max(
    useWindowDimensions().height * MAX_BODY_FRACTION,
    LANDSCAPE_BODY_HEIGHT,
  )
  const [height, setHeight] = useState(Infinity)
  const [contentHeight, setContentHeight] = useState(0)
  const [offset, setOffset] = useState(0)
  const hasMore = contentHeight - offset - height > space.sm

  return (
    <View style={[styles.shrinks, { maxHeight }]}>
      <ScrollView
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, next) => setContentHeight(next)}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <View aria-hidden style={styles.more}>
          <Text {...ONE_LINE} variant="label">
            More below
          </Text>
          <Icon glyph={ChevronDown} size={12} tone="primary" />
        </View>
      )}
    </View>
  )
}

interface CardProps extends Props {
  /** Moves the buttons into the heading's row, to leave more height for the body. */
  isCompact: boolean
  buttons: ReactNode
  children: ReactNode
}

export function RequestCard({ request, count, onOpen, isCompact, buttons, children }: CardProps) {
  const title = request.kind === 'approval' ? toApprovalTitle(request) : undefined

  return (
    <View testID="pinned-request" style={[styles.card, styles.shrinks]}>
      <View style={styles.content}>
        <View style={[row, title !== undefined && styles.ruled]}>
          <Heading request={request} count={count} title={title} />
          <IconButton label="Read it full screen" icon={Maximize2} kind="quiet" onPress={onOpen} />
          {isCompact && <View style={styles.buttonsBeside}>{buttons}</View>}
        </View>
        <Body>{children}</Body>
        {!isCompact && <View style={styles.buttonsBelow}>{buttons}</View>}
      </View>
      <Brackets tone="warning" />
    </View>
  )
}

/** Replaces RequestCard when that does not fit. A tap opens the request full screen. */
export function RequestBar({ request, count, onOpen }: Props) {
  const title = request.kind === 'approval' ? toApprovalTitle(request) : request.text

  return (
    <Touchable
      aria-label={`Open the request: ${title}`}
      onPress={onOpen}
      style={[styles.card, styles.bar]}
    >
      <Heading request={request} count={count} title={title} />
      <Icon glyph={ChevronRight} tone="warning" />
      <Brackets tone="warning" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    ...glassSurface,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    borderRadius: radius.card,
  },
  bar: { ...row, paddingRight: space.md },
  content: { flexShrink: 1, borderRadius: radius.card, overflow: 'hidden' },
  shrinks: { flexShrink: 1 },
  heading: { flex: 1, paddingLeft: space.inset, paddingVertical: space.sm },
  line: { ...row, gap: space.sm },
  ruled: { borderBottomWidth: 1, borderColor: colors.border },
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
  buttonsBelow: { padding: space.sm, borderTopWidth: 1, borderColor: colors.border },
  buttonsBeside: { width: '54%', padding: 6, paddingLeft: 0 },
})
