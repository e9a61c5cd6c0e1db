import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { StyleSheet, View } from 'react-native'

import type { Session } from '../../db/sessionTable'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { centered, colors, radius, tones } from '../../theme'
import { IconButton } from '../ui/IconButton'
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

const styles = StyleSheet.create({
  send: { borderRadius: radius.card },
  stop: { ...centered, borderRadius: radius.card, backgroundColor: colors.destructiveFill },
  square: { width: 14, height: 14, borderRadius: 3, backgroundColor: tones.onFill },
})
