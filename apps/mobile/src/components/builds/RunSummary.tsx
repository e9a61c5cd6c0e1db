import { isBuildActive, type LogLine } from '@farperch/protocol'
import { StyleSheet, View } from 'react-native'

import { useConnection } from '../../hooks/connection/useConnection'
import { wordingOf } from '../../services/builds/logLines'
import { describeTests } from '../../services/builds/runWords'
import { maxTextScales, row, space } from '../../theme'
import type { BuildRun } from '../../types/builds'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { Explanation } from './Explanation'
import { IssueCounter } from './IssueCounter'
import { RunStatus } from './RunStatus'

function describeLostConnection(run: BuildRun, offlineReason: string): string {
  return run.isStopping
    ? `${offlineReason}. This stops once Farperch reconnects.`
    : `${offlineReason}. This goes on, and the log will catch up.`
}

export function RunSummary({ run, firstError }: { run: BuildRun; firstError?: LogLine }) {
  const { offlineReason } = useConnection()
  // The log opens at its first error, so that need not be said twice.
  const reason = firstError && run.reason === wordingOf(firstError) ? null : run.reason
  const note =
    offlineReason && isBuildActive(run) ? describeLostConnection(run, offlineReason) : reason
  const tests = describeTests(run)

  return (
    <Card style={styles.summary}>
      <View style={styles.outcome}>
        <RunStatus run={run} />
        <IssueCounter run={run} />
      </View>
      {tests !== undefined && (
        <Text variant="smallStrong" maxFontSizeMultiplier={maxTextScales.tight}>
          {tests}
        </Text>
      )}
      {note !== null && <Explanation role="alert">{note}</Explanation>}
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingVertical: 10 },
  outcome: { ...row, gap: space.sm },
})
