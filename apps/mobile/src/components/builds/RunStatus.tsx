import CircleX from 'lucide-react-native/icons/circle-x'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'

import { useNow } from '../../hooks/common/useNow'
import { describeCounts, describeStatus, describeTimes } from '../../services/builds/describeRun'
import { maxTextScales, row, space } from '../../theme'
import type { BuildRun } from '../../types/builds'
import { Icon } from '../ui/Icon'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'

const RUNNING_TICK_MS = 1000

const KINDS = [
  { name: 'errors', glyph: CircleX, tone: 'failed' },
  { name: 'warnings', glyph: TriangleAlert, tone: 'warning' },
] as const

/** A run's state, with how long it took and how long ago. */
export function RunStatus({ run }: { run: BuildRun }) {
  const now = useNow(run.endedAt === null ? RUNNING_TICK_MS : undefined)

  return (
    <View style={styles.status}>
      <View aria-live="polite">
        <Status {...describeStatus(run)} />
      </View>
      <Text variant="small" tone="faint" maxFontSizeMultiplier={maxTextScales.tight}>
        {describeTimes(run, now)}
      </Text>
    </View>
  )
}

export function IssueCounter({ run }: { run: BuildRun }) {
  return (
    <View accessible role="img" aria-label={describeCounts(run)} style={styles.counter}>
      {KINDS.map(({ name, glyph, tone }) => (
        <View key={name} style={styles.count}>
          <Icon glyph={glyph} size={16} tone={run[name] > 0 ? tone : 'faint'} />
          <Text
            variant="strong"
            maxFontSizeMultiplier={maxTextScales.tight}
            tone={run[name] > 0 ? 'primary' : 'faint'}
          >
            {run[name]}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  counter: { ...row, gap: space.md },
  count: { ...row, gap: 6 },
  status: { ...row, flex: 1, flexWrap: 'wrap', columnGap: space.sm },
})
