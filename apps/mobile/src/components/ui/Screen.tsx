import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { readableColumn } from '../../theme'
import { Backdrop } from './Backdrop'

interface Props {
  /** Shows large shapes in the background, for onboarding and pairing. */
  hasShapes?: boolean
  /** Omits the bottom safe-area inset, for a screen whose tab bar or Dock adds it. */
  omitsBottomInset?: boolean
  /** Removes the maximum width that keeps content readable on a tablet. */
  isFullWidth?: boolean
  children: ReactNode
}

/** The root of every screen: background, safe-area insets and keyboard avoidance. */
export function Screen({ hasShapes = false, omitsBottomInset, isFullWidth, children }: Props) {
  const insets = useSafeAreaInsets()
  const paddingBottom = omitsBottomInset ? 0 : insets.bottom
  const topAndBottom = { paddingTop: insets.top, paddingBottom }

  return (
    <View style={styles.fill}>
      <Backdrop hasShapes={hasShapes} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-paddingBottom}
        style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <View style={[styles.fill, topAndBottom, !isFullWidth && readableColumn]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
