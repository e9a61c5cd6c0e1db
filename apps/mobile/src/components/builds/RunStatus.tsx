import { StyleSheet, View } from 'react-native'

import { useNow } from '../../hooks/common/useNow'
import { describeStatus, describeTimes } from '../../services/builds/runWords'
import { maxTextScales, row, space } from '../../theme'
import type { BuildRun } from '../../types/builds'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'

const RUNNING_TICK_MS = 1000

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

const styles = StyleSheet.create({
  status: { ...row, flex: 1, flexWrap: 'wrap', columnGap: space.sm },
})
