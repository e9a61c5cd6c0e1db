import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { row, rowPadding, type TextVariant, type Tone } from '../../theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string
  tone?: Tone
  subtitle?: string
  subtitleVariant?: TextVariant
  leading?: ReactNode
  /** Faint text before the chevron. */
  value?: string
  /** Replaces the chevron. Pass `null` to show nothing. */
  trailing?: ReactNode
}

const CHEVRON = <Icon glyph={ChevronRight} size={18} tone="faint" />

export function Row(props: RowProps) {
  const {
    title,
    tone,
    subtitle,
    subtitleVariant = 'small',
    leading,
    value,
    trailing = CHEVRON,
    ...touchable
  } = props

  return (
    <Touchable style={styles.row} {...touchable}>
      {leading}
      <View style={styles.line}>
        <View style={styles.text}>
          <Text variant={subtitle === undefined ? 'body' : 'strong'} tone={tone} numberOfLines={3}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant={subtitleVariant} tone="faint" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text tone="faint" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { ...row, gap: 10, minHeight: 52, ...rowPadding },
  // The value wraps under the title when it does not fit beside it, as with large text.
  line: { ...row, flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 10 },
  text: { flexShrink: 1 },
  value: { flexShrink: 1 },
})
