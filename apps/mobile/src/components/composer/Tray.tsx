import { type ReactNode, useEffect, useRef } from 'react'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'

import { colors, row, space, tones, TOUCH_TARGET } from '../../theme'
import { Text } from '../ui/Text'
import { TextWithCode } from '../ui/TextWithCode'
import { Touchable } from '../ui/Touchable'

/** The half row shows that there is more to scroll to. */
const VISIBLE_ROWS = 4.5

/** A list at the top of the composer. Unlike a sheet, it leaves the keyboard up. */
export function Tray({ query, children }: { query?: string; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null)

  // A new query's best matches are at the top.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false })
  }, [query])

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="always" style={styles.tray}>
      {children}
    </ScrollView>
  )
}

interface RowProps {
  leading?: ReactNode
  label: string
  detail?: string
  onPress: () => void
}

export function TrayRow({ leading, label, detail, onPress }: RowProps) {
  return (
    <Touchable aria-label={label} accessibilityHint={detail} onPress={onPress} style={styles.line}>
      {leading}
      <Text variant="strong" numberOfLines={1} ellipsizeMode="middle" style={styles.label}>
        {label}
      </Text>
      <Text variant="small" tone="faint" numberOfLines={1} style={styles.rest}>
        {detail}
      </Text>
    </Touchable>
  )
}

export function TrayNote({ isBusy, children }: { isBusy?: boolean; children: string }) {
  return (
    <View style={styles.line}>
      {isBusy && <ActivityIndicator color={tones.accent} />}
      <TextWithCode variant="small" style={styles.rest}>
        {children}
      </TextWithCode>
    </View>
  )
}

const styles = StyleSheet.create({
  tray: {
    flexGrow: 0,
    // The tray scrolls, so it shrinks before the thumbnails do.
    flexShrink: 10,
    minHeight: TOUCH_TARGET,
    maxHeight: VISIBLE_ROWS * TOUCH_TARGET,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  line: {
    ...row,
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.inset,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
  rest: { flex: 1 },
})
