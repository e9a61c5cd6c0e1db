import { useNavigation } from '@react-navigation/native'
import Hammer from 'lucide-react-native/icons/hammer'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useProjectBuilds } from '../../hooks/builds/useProjectBuilds'
import { describeCounts, describeRequest, describeStatus } from '../../services/builds/runWords'
import type { BuildRun } from '../../stores/buildStore'
import { row, rowPadding, space } from '../../theme'
import { Notice } from '../ui/Notice'
import { RowGroup } from '../ui/RowGroup'
import { Sentence } from '../ui/Sentence'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { IssueCounter } from './IssueCounter'
import { RunStatus } from './RunStatus'

function RunRow({ run }: { run: BuildRun }) {
  const navigation = useNavigation()

  return (
    <Touchable
      aria-label={`${describeRequest(run)}: ${describeStatus(run).label}, ${describeCounts(run)}`}
      accessibilityHint="Opens the log"
      onPress={() => navigation.navigate('BuildLog', { runId: run.id })}
      style={styles.run}
    >
      <Text variant="strong" numberOfLines={2}>
        {describeRequest(run)}
      </Text>
      <View style={styles.outcome}>
        <RunStatus run={run} />
        {run.errors + run.warnings > 0 && <IssueCounter run={run} />}
      </View>
      {run.reason !== null && (
        <Sentence variant="small" selectable={false} numberOfLines={2}>
          {run.reason}
        </Sentence>
      )}
    </Touchable>
  )
}

export function BuildHistory({ projectPath }: { projectPath: string }) {
  const { runs } = useProjectBuilds(projectPath)
  if (runs.length === 0) {
    return <Notice icon={Hammer} title="No builds yet" message="Tap Build or Run to start one." />
  }

  return (
    <ScrollView contentContainerStyle={styles.history}>
      <RowGroup>
        {runs.map((run) => (
          <RunRow key={run.id} run={run} />
        ))}
      </RowGroup>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  history: { paddingHorizontal: space.lg, paddingVertical: space.md },
  run: { gap: 2, ...rowPadding },
  outcome: { ...row, gap: space.sm },
})
