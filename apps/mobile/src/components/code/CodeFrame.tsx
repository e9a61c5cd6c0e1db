import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { codeSurface, colors, row, space } from '../../theme'
import { Text } from '../ui/Text'

interface Props {
  label: string
  buttons: ReactNode
  children: ReactNode
}

export function CodeFrame({ label, buttons, children }: Props) {
  return (
    <View style={codeSurface}>
      <View style={styles.header}>
        <Text variant="label" tone="faint" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {buttons}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { ...row, paddingLeft: space.md, borderBottomWidth: 1, borderColor: colors.border },
  label: { flex: 1 },
})
