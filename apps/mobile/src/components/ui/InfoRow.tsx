import { StyleSheet, View } from 'react-native'

import { rowPadding, space } from '../../theme'
import type { Glyph } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'

interface Props {
  icon: Glyph
  title: string
  text: string
}

/** A row that cannot be tapped. */
export function InfoRow({ icon, title, text }: Props) {
  return (
    <View accessible style={styles.row}>
      <IconTile glyph={icon} />
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="secondary">
          {text}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { ...rowPadding, flexDirection: 'row', gap: space.md },
  text: { flex: 1, gap: 2 },
})
