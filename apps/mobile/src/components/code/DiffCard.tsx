import { countOf, type FileDiff } from '@farperch/protocol'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { listDiffRows } from '../../services/code/diffRows'
import { codeSurface, space } from '../../theme'
import { Button } from '../ui/Button'
import { DiffRowView } from './DiffRowView'

const FIRST_ROWS = 40
const MORE_ROWS = 300

/** A diff inside something else that scrolls. A long one opens a stretch at a time. */
export function DiffCard({ diff }: { diff: FileDiff }) {
  const [shownCount, setShownCount] = useState(FIRST_ROWS)
  const rows = useMemo(() => listDiffRows(diff), [diff])
  const nextCount = Math.min(rows.length - shownCount, MORE_ROWS)

  return (
    <View style={styles.card}>
      {rows.slice(0, shownCount).map((row, index) => (
        <DiffRowView key={index} row={row} />
      ))}
      {nextCount > 0 && (
        <Button
          kind="quiet"
          label={`Show ${countOf(nextCount, 'more line')}`}
          onPress={() => setShownCount(shownCount + nextCount)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { ...codeSurface, paddingVertical: space.sm },
})
