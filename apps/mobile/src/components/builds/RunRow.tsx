import { useNavigation } from '@react-navigation/native'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import {
  describeCounts,
  describeOutcome,
  describeRequest,
  describeStatus,
} from '../../services/builds/describeRun'
import { isScript } from '../../services/builds/runStates'
import { row, rowPadding, space } from '../../theme'
import type { BuildRun } from '../../types/builds'
import { Text } from '../ui/Text'
import { TextWithCode } from '../ui/TextWithCode'
import { Touchable } from '../ui/Touchable'
import { IssueCounter, RunStatus } from './RunStatus'

interface Props {
  run: BuildRun
  /** Defaults to the run's outcome. */
  note?: string
  style?: StyleProp<ViewStyle>
}

export function RunRow({ run, note = describeOutcome(run), style }: Props) {
  const navigation = useNavigation()
  const name = describeRequest(run.request)

  return (
    <Touchable
      aria-label={`${name}: ${describeStatus(run).label}, ${describeCounts(run)}`}
      accessibilityHint="Opens the log"
      onPress={() => navigation.navigate('BuildLog', { runId: run.id })}
      style={[styles.run, style]}
    >
      <Text variant={isScript(run) ? 'code' : 'strong'} tone="primary" numberOfLines={2}>
        {name}
      </Text>
      <View style={styles.outcome}>
        <RunStatus run={run} />
        {run.errors + run.warnings > 0 && <IssueCounter run={run} />}
      </View>
      {note !== undefined && (
        <TextWithCode variant="small" selectable={false} numberOfLines={2}>
          {note}
        </TextWithCode>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  run: { gap: 2, ...rowPadding },
  outcome: { ...row, gap: space.sm },
})
