import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, maxTextScales, readableColumn, row, space } from '../../../theme'
import { Text } from '../../ui/Text'

/** A file's toolbar. It adds the safe-area inset, so set `omitsBottomInset` on its Screen. */
export function BottomBar({ hint, children }: { hint?: ReactNode; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets()
  const isOnKeyboard = useKeyboardState(({ isVisible }) => isVisible)
  const paddingBottom = isOnKeyboard ? space.md : Math.max(bottom, space.md)

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {hint !== undefined && (
        <Text
          aria-live="polite"
          variant="small"
          tone="faint"
          maxFontSizeMultiplier={maxTextScales.tight}
          style={styles.hint}
        >
          {hint}
        </Text>
      )}
      <View style={styles.controls}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  hint: { marginTop: -space.xs, textAlign: 'center' },
  controls: { ...row, ...readableColumn, gap: space.sm },
})
