import { StyleSheet, View, type ViewProps } from 'react-native'

import { useApp } from '../../hooks/common/useApp'
import { colors, outline } from '../../theme'

/** A blurred surface for bars and docks. Cards and rows use only the tint, as blur is slow. */
export function Glass({ style, children, ...props }: ViewProps) {
  const { Blur } = useApp().device

  return (
    <View style={[styles.glass, style]} {...props}>
      <Blur />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  glass: { ...outline, borderTopColor: colors.borderTop, overflow: 'hidden' },
  tint: { backgroundColor: colors.glass },
})
