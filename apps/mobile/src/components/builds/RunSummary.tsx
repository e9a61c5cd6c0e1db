import { isBuildActive, type LogLine } from '@farperch/protocol'
import { StyleSheet, View } from 'react-native'

import { useConnection } from '../../hooks/connection/useConnection'
import { wordingOf } from '../../services/builds/logTexts'
import type { BuildRun } from '../../stores/buildStore'
import { row, space } from '../../theme'
import { Card } from '../ui/Card'
import { Explanation } from './Explanation'
import { IssueCounter } from './IssueCounter'
import { RunStatus } from './RunStatus'

function describeLostConnection(run: BuildRun, offlineReason: string): string {
  return run.isStopping
    ? `${offlineReason}. The build stops once Farperch reconnects.`
    : `${offlineReason}. The build goes on, and this log will catch up.`
}

export function RunSummary({ run, firstError }: { run: BuildRun; firstError?: LogLine }) {
  const { offlineReason } = useConnection()
  // The log opens at its first error, so that need not be said twice.
  const reason = firstError && run.reason === wordingOf(firstError) ? null : run.reason
  const note =
    offlineReason && isBuildActive(run) ? describeLostConnection(run, offlineReason) : reason

  return (
    <Card style={styles.summary}>
      <View style={styles.outcome}>
        <RunStatus run={run} />
        <IssueCounter run={run} />
      </View>
      {note !== null && <Explanation role="alert">{note}</Explanation>}
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingVertical: 10 },
  outcome: { ...row, gap: space.sm },
})
