import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { useMac } from '../../hooks/common/useMac'
import { useOpenSession } from '../../hooks/sessions/useOpenSession'
import { listWaitingOffScreen } from '../../stores/activityStore'
import { centered, maxTextScales, radius, row, space, tones, wash } from '../../theme'
import { Dot } from '../ui/Dot'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** Counts the off-screen chats that are waiting for an answer. A tap opens the first. */
export function NeedsYouPill() {
  const sessionIds = useStore(useMac().chat.activityStore, useShallow(listWaitingOffScreen))
  const openSession = useOpenSession()

  const [firstId] = sessionIds
  if (!firstId) return null

  const label = sessionIds.length === 1 ? '1 needs you' : `${sessionIds.length} need you`
  return (
    <Touchable aria-label={label} onPress={() => openSession(firstId)} style={styles.target}>
      <View style={styles.pill}>
        <Dot tone="warning" />
        <Text variant="smallStrong" tone="warning" maxFontSizeMultiplier={maxTextScales.tight}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { ...centered, alignSelf: 'center' },
  pill: {
    ...row,
    gap: space.sm,
    paddingHorizontal: space.inset,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: tones.warning,
    borderRadius: radius.card,
    backgroundColor: wash('warning'),
  },
})
