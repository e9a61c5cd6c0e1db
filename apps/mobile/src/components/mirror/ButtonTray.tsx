import { StyleSheet, View, type ViewProps } from 'react-native'

import { colors, glassSurface, radius } from '../../theme'

/** Holds buttons over the picture. It is solid, as the Mac may show any colour behind it. */
export function ButtonTray({ style, ...props }: ViewProps) {
  return <View style={[styles.tray, style]} {...props} />
}

const styles = StyleSheet.create({
  tray: {
    ...glassSurface,
    position: 'absolute',
    borderRadius: radius.control,
    backgroundColor: colors.sheet,
  },
})
