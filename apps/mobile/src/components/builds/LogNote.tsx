import { countOf, isBuildActive, KEPT_LOG_LINES } from '@farperch/protocol'
import { StyleSheet } from 'react-native'

import type { BuildRun } from '../../stores/buildStore'
import { space } from '../../theme'
import { Text } from '../ui/Text'

interface Props {
  run: BuildRun
  /** Absent for an empty log. */
  lastSeq?: number
}

function explainMissingLines({ run, lastSeq }: Props): string | undefined {
  if (lastSeq === undefined) {
    return isBuildActive(run) ? 'Waiting for Xcode…' : 'This build printed nothing.'
  }

  return lastSeq > KEPT_LOG_LINES
    ? `Only errors and the newest ${countOf(KEPT_LOG_LINES, 'line')} are kept.`
    : undefined
}

export function LogNote(props: Props) {
  const note = explainMissingLines(props)
  if (note === undefined) return null

  return (
    <Text variant="small" tone="faint" style={styles.note}>
      {note}
    </Text>
  )
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.md, paddingVertical: space.xs },
})
