import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import { describeStatus } from '../../services/builds/runWords'
import type { BuildRun } from '../../stores/buildStore'
import { maxTextScales, row, space } from '../../theme'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { RunStatus } from './RunStatus'

export function LatestRunLink({ run }: { run: BuildRun }) {
  const navigation = useNavigation()

  return (
    <Touchable
      aria-label={`${describeStatus(run).label}. View log`}
      onPress={() => navigation.navigate('BuildLog', { runId: run.id })}
      style={styles.link}
    >
      <RunStatus run={run} />
      <Text variant="small" tone="accent" maxFontSizeMultiplier={maxTextScales.tight}>
        View log
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // The target reaches into the dock's padding, so that it costs the screen little height.
  link: { ...row, gap: space.sm, marginTop: -space.md, marginBottom: -space.sm },
})
