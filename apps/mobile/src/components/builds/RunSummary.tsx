import { isBuildActive, type LogLine } from '@farperch/protocol'
import { StyleSheet, View } from 'react-native'

import { useConnection } from '../../hooks/connection/useConnection'
import { describeTests } from '../../services/builds/describeRun'
import { displayTextOf } from '../../services/builds/logLines'
import { isScript } from '../../services/builds/runStates'
import { maxTextScales, row, space } from '../../theme'
import type { BuildRun } from '../../types/builds'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { IssueCounter, RunStatus } from './RunStatus'
import { ScrollingMessage } from './ScrollingMessage'

function describeLostConnection(run: BuildRun, offlineReason: string): string {
  return run.isStopping
    ? `${offlineReason}. This stops once Farperch reconnects.`
    : `${offlineReason}. The log will catch up when it is back.`
}

export function RunSummary({ run, firstError }: { run: BuildRun; firstError?: LogLine }) {
  const { offlineReason } = useConnection()
  // The log opens at its first error, so a reason that repeats that error is hidden.
  const reason = firstError && run.reason === displayTextOf(firstError) ? null : run.reason
  const note =
    offlineReason && isBuildActive(run) ? describeLostConnection(run, offlineReason) : reason
  const tests = describeTests(run)
  // A script can fail without a recognised error line, so "0 errors" would mislead.
  const showsCounts = !isScript(run) || run.errors + run.warnings > 0

  return (
    <Card style={styles.summary}>
      <View style={styles.outcome}>
        <RunStatus run={run} />
        {showsCounts && <IssueCounter run={run} />}
      </View>
      {tests !== undefined && (
        <Text variant="smallStrong" maxFontSizeMultiplier={maxTextScales.tight}>
          {tests}
        </Text>
      )}
      {note !== null && <ScrollingMessage role="alert">{note}</ScrollingMessage>}
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingVertical: 10 },
  outcome: { ...row, gap: space.sm },
})
