import { StyleSheet, View } from 'react-native'

import { useNow } from '../../hooks/common/useNow'
import { useConnection } from '../../hooks/connection/useConnection'
import { formatElapsed } from '../../services/common/format'
import { row, space, type Tone } from '../../theme'
import { Dot } from '../ui/Dot'
import { Text } from '../ui/Text'

const TICK_MS = 1000

export function StatusLine({ text, tone }: { text: string; tone: Tone }) {
  return (
    <View style={styles.line}>
      <Dot tone={tone} />
      <Text variant="small" tone="faint" style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

export function ProgressLine({ doing, since }: { doing: string; since: number }) {
  const now = useNow(TICK_MS)
  return <StatusLine tone="accent" text={`${doing} · ${formatElapsed(now - since)}`} />
}

/** Shown after Stop, until the Mac confirms it. */
export function StoppingLine() {
  const { offlineReason } = useConnection()
  if (!offlineReason) return <StatusLine tone="faint" text="Stopping…" />

  return (
    <StatusLine
      tone="warning"
      text="Stop is waiting for your Mac. Until you reconnect, the agent may keep working."
    />
  )
}

const styles = StyleSheet.create({
  line: { ...row, gap: space.md, paddingLeft: space.xs, paddingVertical: space.xs },
  text: { flex: 1, fontVariant: ['tabular-nums'] },
})
