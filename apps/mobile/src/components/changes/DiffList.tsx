import type { FileDiff } from '@farperch/protocol'
import Equal from 'lucide-react-native/icons/equal'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { type DiffRow, listDiffRows } from '../../services/code/diffRows'
import { space } from '../../theme'
import { DiffRowView } from '../code/DiffRowView'
import { CodePane } from '../projects/viewer/CodePane'
import { NumberedLine } from '../projects/viewer/NumberedLine'
import { ReflowingList } from '../projects/viewer/ReflowingList'
import { Notice } from '../ui/Notice'

interface Props {
  diff: FileDiff
  onOpenLine: (line: number) => void
}

export function DiffList({ diff, onOpenLine }: Props) {
  const rows = useMemo(() => listDiffRows(diff), [diff])
  const lastLine = rows.reduce((last, { line }) => line ?? last, 0)

  function renderRow({ item: row }: { item: DiffRow }) {
    const { kind, text, line } = row

    return (
      <NumberedLine
        number={line}
        lastNumber={lastLine}
        aria-label={kind === 'added' || kind === 'removed' ? `${kind}: ${text}` : undefined}
        onPress={line === undefined ? undefined : () => onOpenLine(line)}
      >
        <View style={styles.change}>
          <DiffRowView row={row} />
        </View>
      </NumberedLine>
    )
  }

  if (rows.length === 0) {
    return (
      <Notice
        icon={Equal}
        title="No lines changed"
        message="The file is empty, only its name or permissions differ, or its change has just been committed or undone."
      />
    )
  }

  return (
    <CodePane>
      <ReflowingList
        data={rows}
        getItemType={({ kind }) => kind}
        contentContainerStyle={styles.content}
        renderItem={renderRow}
      />
    </CodePane>
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.sm },
  change: { flex: 1 },
})
