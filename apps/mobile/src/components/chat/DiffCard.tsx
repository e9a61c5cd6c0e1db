import type { FileDiff } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { requestKey, toolKey } from '../../db/partList'
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow'
import { type DiffRow, listDiffRows } from '../../services/code/diffRows'
import { centered, colors, row, space } from '../../theme'
import type { ApprovalPart, ToolPart } from '../../types/chat'
import { DiffCounts } from '../code/DiffCounts'
import { DiffRowView } from '../code/DiffRowView'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { FileLink } from './FileLink'

const PREVIEW_ROWS = 40

type EditRow = DiffRow | { kind: 'file'; diff: FileDiff; hasCounts: boolean }

/** Flattens diffs into list rows. A single file omits its counts, which the heading shows. */
export function listEditRows(diffs: FileDiff[] = []): EditRow[] {
  const hasCounts = diffs.length > 1
  return diffs.flatMap((diff): EditRow[] => [
    { kind: 'file', diff, hasCounts },
    ...listDiffRows(diff),
  ])
}

/** Drops leading context lines, so that a small card still shows the first change. */
function skipLeadingContext(rows: EditRow[], keptLines: number): EditRow[] {
  const firstChange = rows.findIndex(({ kind }) => kind === 'added' || kind === 'removed')
  return rows.filter(({ kind }, index) => kind !== 'context' || index >= firstChange - keptLines)
}

export function EditRowView({ row }: { row: EditRow }) {
  if (row.kind !== 'file') return <DiffRowView row={row} />

  const { path, hunks, added, removed } = row.diff
  return (
    <View style={styles.file}>
      <FileLink file={{ path, line: hunks[0]?.newStart }}>
        {row.hasCounts && <DiffCounts added={added} removed={removed} />}
      </FileLink>
    </View>
  )
}

/** A preview's footer button, which opens the full content on its own screen. */
export function OpenAllButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.openAll}>
      <Icon glyph={Maximize2} size={14} tone="accent" />
      <Text variant="smallStrong" tone="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

/** Previews an edit's first rows, without scrolling. A longer diff opens full screen. */
export function DiffCard({ turnId, part }: { turnId: string; part: ToolPart | ApprovalPart }) {
  const navigation = useNavigation()
  const contextLines = useIsShortWindow() ? 0 : 1
  const rows = useMemo(
    () => skipLeadingContext(listEditRows(part.diffs), contextLines),
    [part.diffs, contextLines],
  )
  const partKey = part.kind === 'tool' ? toolKey(part.toolId) : requestKey(part.requestId)

  return (
    <View style={styles.card}>
      {rows.slice(0, PREVIEW_ROWS).map((each, index) => (
        <EditRowView key={index} row={each} />
      ))}
      {rows.length > PREVIEW_ROWS && (
        <OpenAllButton
          label="Open the whole diff"
          onPress={() => navigation.navigate('Step', { turnId, partKey })}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs, backgroundColor: colors.codeSurface },
  file: { paddingHorizontal: space.inset, paddingVertical: 6 },
  openAll: { ...row, ...centered, gap: space.sm, borderTopWidth: 1, borderColor: colors.border },
  label: { flexShrink: 1 },
})
