import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { readableColumn } from '../../theme'
import { Backdrop } from './Backdrop'

interface Props {
  /** Brighter shapes, for onboarding and pairing. */
  isVivid?: boolean
  /** For a screen above the tab bar or a Dock, which clear the home bar themselves. */
  reachesBottom?: boolean
  /** On a tablet, content otherwise keeps to a readable column. */
  isFullWidth?: boolean
  children: ReactNode
}

/** The frame of every screen: the backdrop, the safe area, and room for the keyboard. */
export function Screen({ isVivid = false, reachesBottom, isFullWidth, children }: Props) {
  const insets = useSafeAreaInsets()
  const paddingBottom = reachesBottom ? 0 : insets.bottom
  const topAndBottom = { paddingTop: insets.top, paddingBottom }

  return (
    <View style={styles.fill}>
      <Backdrop isVivid={isVivid} />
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
