import Pointer from 'lucide-react-native/icons/pointer'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useTextScale } from '../../hooks/common/useTextScale'
import { centered, space, TOUCH_TARGET } from '../../theme'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

const ROOM_FOR_WORDS = 52
const ROOM_FOR_ICON = 120

/** Shows where to touch. It says less as a small phone or the keyboard leaves it less room. */
export function TrackpadCard({ hasButtons }: { hasButtons: boolean }) {
  const textScale = useTextScale()
  const [height, setHeight] = useState(0)
  const paddingBottom = hasButtons ? TOUCH_TARGET : 0
  const room = (height - paddingBottom) / textScale

  return (
    <Card
      attention="faint"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.card, { paddingBottom }, height < TOUCH_TARGET && styles.unseen]}
    >
      {room > ROOM_FOR_ICON && <Icon glyph={Pointer} size={28} tone="faint" />}
      <Text variant="label" tone="faint">
        Trackpad
      </Text>
      {room > ROOM_FOR_WORDS && (
        <Text variant="small" tone="faint" style={styles.hint}>
          Tap to click · two fingers to scroll
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    ...centered,
    flex: 1,
    gap: space.xs,
    paddingTop: 0,
    marginHorizontal: space.lg,
    marginVertical: space.md,
  },
  unseen: { opacity: 0 },
  hint: { textAlign: 'center' },
})
