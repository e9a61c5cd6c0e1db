import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { StyleSheet, View } from 'react-native'

import type { Session } from '../../db/sessionTable'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { centered, colors, maxTextScales, radius, row, space, tones } from '../../theme'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

interface Props {
  session: Session
  canSend: boolean
  blocker?: string
  onSend: () => void
}

export function SendButton({ session, canSend, blocker, onSend }: Props) {
  const { chat, composer } = useMac()
  const send = useAction(() => {
    composer.dictation.stop()
    onSend()
    return composer.drafts.submit(session.id, (prompt) => chat.turns.send(session, prompt))
  })

  return (
    <IconButton
      kind={canSend ? 'primary' : 'secondary'}
      label="Send"
      accessibilityHint={blocker}
      icon={ArrowUp}
      disabled={!canSend}
      onPress={send.run}
      style={styles.send}
    />
  )
}

/** Works offline too, because the stop is delivered once there is a connection. */
export function StopButton({ sessionId }: { sessionId: string }) {
  const { turns } = useMac().chat
  const stop = useAction(() => turns.stop(sessionId))

  return (
    <Touchable aria-label="Stop" onPress={stop.run} style={styles.stop}>
      <View style={styles.square} />
    </Touchable>
  )
}

/** Shows why Send is disabled, and the draft's length when it is near the limit. */
export function SendStatus({ blocker, length }: { blocker?: string; length?: string }) {
  if (!blocker && !length) return null

  return (
    <View style={styles.status}>
      {blocker !== undefined && (
        <Text
          variant="small"
          tone="warning"
          maxFontSizeMultiplier={maxTextScales.tight}
          aria-live="polite"
        >
          {`Can’t send: ${blocker}`}
        </Text>
      )}
      {length !== undefined && (
        <Text
          variant="small"
          tone="faint"
          maxFontSizeMultiplier={maxTextScales.tight}
          style={styles.length}
        >
          {length}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  status: {
    ...row,
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.inset,
    paddingTop: space.sm,
  },
  length: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
  send: { borderRadius: radius.card },
  stop: { ...centered, borderRadius: radius.card, backgroundColor: colors.destructiveFill },
  square: { width: 14, height: 14, borderRadius: 3, backgroundColor: tones.onFill },
})
