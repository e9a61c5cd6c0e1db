import { useNavigation } from '@react-navigation/native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsShortWindow } from '../../hooks/common/useIsShortWindow'
import { useScaledSize } from '../../hooks/common/useScaledSize'
import { useConnection } from '../../hooks/connection/useConnection'
import { maxTextScales, row, space } from '../../theme'
import { Dot } from '../ui/Dot'
import { HeaderBar } from '../ui/HeaderBar'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** Below this width, the Mac's name and state need tighter spacing to fit under a title. */
const MIN_REGULAR_WIDTH = 360
/** Below this width, a connected Mac shows only its route, to leave room for its name. */
const MIN_WIDTH_FOR_WHOLE_STATE = 320

const STATE_TEXT = {
  variant: 'small',
  tone: 'secondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: maxTextScales.tight,
} as const

interface Props {
  /** Replaces the Mac's name as the heading. The name then moves to the status line. */
  title?: string
  leading?: ReactNode
  trailing?: ReactNode
}

/** The header of each tab: the active Mac, its state and its route. */
export function MacHeader({ title, leading, trailing }: Props) {
  const navigation = useNavigation()
  const { macName, summary, routeName, tone } = useConnection()
  const isShortWindow = useIsShortWindow()
  const { width } = useScaledSize()
  const isTight = title !== undefined && width < MIN_REGULAR_WIDTH
  const isStateShort = title !== undefined && width < MIN_WIDTH_FOR_WHOLE_STATE
  const chevron = (
    <View>
      <Icon glyph={ChevronDown} size={16} tone="faint" />
    </View>
  )

  return (
    <HeaderBar isTight={isTight}>
      {leading}
      <Touchable
        aria-label={`${macName}, ${summary}`}
        aria-valuetext={title}
        accessibilityHint="Shows your Macs"
        onPress={() => navigation.navigate('MacSwitcher')}
        style={isShortWindow ? styles.sideBySide : styles.stacked}
      >
        <View style={[styles.line, styles.shrinks]}>
          <Text variant="heading" numberOfLines={1} style={styles.shrinks}>
            {title ?? macName}
          </Text>
          {title === undefined && chevron}
        </View>
        <View style={styles.line}>
          <Dot tone={tone} />
          {title !== undefined && (
            <Text
              {...STATE_TEXT}
              style={[styles.macName, isShortWindow && styles.besideTitle]}
            >{`${macName} ·`}</Text>
          )}
          <Text
            {...STATE_TEXT}
            style={title !== undefined && !isShortWindow ? styles.summary : styles.shrinks}
          >
            {isStateShort ? (routeName ?? summary) : summary}
          </Text>
          {title !== undefined && !isTight && chevron}
        </View>
      </Touchable>
      {trailing}
    </HeaderBar>
  )
}

const styles = StyleSheet.create({
  stacked: { flex: 1, justifyContent: 'center' },
  sideBySide: { ...row, flex: 1, gap: space.md },
  line: { ...row, gap: 5 },
  shrinks: { flexShrink: 1 },
  // The Mac's name shrinks first, so that its state and route are not truncated.
  macName: { flexShrink: 1, maxWidth: 160 },
  besideTitle: { maxWidth: 96 },
  summary: { flexShrink: 0, maxWidth: '80%' },
})
