import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { Session } from '../../db/sessionTable'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { centered, colors, radius, tones } from '../../theme'
import { IconButton } from '../ui/IconButton'
import { Touchable } from '../ui/Touchable'

interface Props {
  session: Session
  canSend: boolean
  obstacle?: string
  onSend: () => void
}

/** Send, or Stop while the agent works. Stop needs no link, since it is delivered once there is one. */
export function SendButton({ session, canSend, obstacle, onSend }: Props) {
  const { chat, composer } = useMac()
  const isWorking = useStore(chat.activityStore, ({ bySession }) => session.id in bySession)

  const stop = useAction(() => chat.turns.stop(session.id))
  const send = useAction(() => {
    composer.dictation.stop()
    onSend()
    return composer.drafts.submit(session.id, (prompt) => chat.turns.send(session, prompt))
  })

  if (isWorking) {
    return (
      <Touchable aria-label="Stop" onPress={stop.run} style={styles.stop}>
        <View style={styles.square} />
      </Touchable>
    )
  }

  return (
    <IconButton
      kind={canSend ? 'primary' : 'secondary'}
      label="Send"
      accessibilityHint={obstacle}
      icon={ArrowUp}
      disabled={!canSend}
      onPress={send.run}
    />
  )
}

const styles = StyleSheet.create({
  stop: { ...centered, borderRadius: radius.control, backgroundColor: colors.destructiveFill },
  square: { width: 14, height: 14, borderRadius: 3, backgroundColor: tones.onFill },
})
