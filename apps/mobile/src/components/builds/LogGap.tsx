import { countOf, FarperchError, LOG_PAGE_LINES, type LogLine } from '@farperch/protocol'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { row, space, tones, TOUCH_TARGET, wash } from '../../theme'
import { Text } from '../ui/Text'
import { TextButton } from '../ui/TextButton'

interface Props {
  runId: string
  firstSeq: number
  count: number
  onFetch: (lines: LogLine[], seqToShow: number) => void
}

/** A placeholder for lines that the phone did not keep. It fetches a page from either end. */
export function LogGap({ runId, firstSeq, count, onFetch }: Props) {
  const { builds } = useMac()
  const { offlineReason } = useConnection()
  const seqBelow = firstSeq + count

  const fetchPage = useAction(async (fromSeq: number, seqToShow: number) => {
    const lines = await builds.fetchLines(runId, fromSeq - 1)
    if (!lines.some(({ seq }) => seq < seqBelow)) {
      throw new FarperchError('not_found', 'This log was too long for the Mac to keep those lines.')
    }

    onFetch(lines, seqToShow)
  })

  function renderButtons() {
    if (offlineReason) {
      return (
        <Text variant="small" tone="faint">
          Reconnect to show them
        </Text>
      )
    }
    if (fetchPage.isRunning) return <ActivityIndicator color={tones.accent} />
    if (count <= LOG_PAGE_LINES) {
      return <TextButton label="Show" onPress={() => fetchPage.run(firstSeq, firstSeq)} />
    }

    return (
      <>
        <TextButton label="Show first" onPress={() => fetchPage.run(firstSeq, firstSeq)} />
        <TextButton
          label="Show last"
          onPress={() => fetchPage.run(seqBelow - LOG_PAGE_LINES, seqBelow)}
        />
      </>
    )
  }

  return (
    <View style={styles.gap}>
      <Text variant="small" tone="faint" style={styles.count}>
        {countOf(count, 'more line')}
      </Text>
      {renderButtons()}
    </View>
  )
}

const styles = StyleSheet.create({
  gap: {
    ...row,
    flexWrap: 'wrap',
    columnGap: space.md,
    minHeight: TOUCH_TARGET,
    marginVertical: 2,
    paddingHorizontal: space.md,
    backgroundColor: wash('accent'),
  },
  count: { flexGrow: 1 },
})
