import { StyleSheet, View, type ViewProps } from 'react-native'

import { colors, glassSurface, radius } from '../../theme'

/** It is solid, as a zoomed picture may put any colour behind it. */
export function ButtonTray({ style, ...props }: ViewProps) {
  return <View style={[styles.tray, style]} {...props} />
}

const styles = StyleSheet.create({
  tray: {
    ...glassSurface,
    borderRadius: radius.control,
    backgroundColor: colors.sheet,
  },
})
