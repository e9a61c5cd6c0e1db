import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { readableColumn, row, space } from '../../theme'
import { Card } from '../ui/Card'
import { CopyButton } from '../ui/CopyButton'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'

/** Shows text that was typed as the connection dropped, so that the user can copy it. */
export function UnconfirmedText() {
  const { mirror } = useMac()
  const text = useStore(mirror.store, ({ unconfirmedText }) => unconfirmedText)
  if (text.trim() === '') return null

  return (
    <View style={styles.container}>
      <Card bracketTone="warning" style={styles.card}>
        <View role="alert" style={styles.text}>
          <Text variant="smallStrong" tone="warning">
            This may not have reached the Mac
          </Text>
          <Text variant="code" numberOfLines={2}>
            {text}
          </Text>
        </View>
        <CopyButton label="Copy the text" readText={() => text} />
        <IconButton
          label="Dismiss"
          icon={X}
          kind="quiet"
          onPress={mirror.input.dismissUnconfirmed}
        />
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { ...readableColumn, paddingHorizontal: space.lg, paddingVertical: space.xs },
  card: { ...row, gap: 0, paddingVertical: space.sm, paddingRight: space.xs },
  text: { flex: 1 },
})
