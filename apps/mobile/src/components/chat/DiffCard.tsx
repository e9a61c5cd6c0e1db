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

/** The diffs of several files as one flat list. A lone file's counts are those in the heading above. */
export function listEditRows(diffs: FileDiff[] = []): EditRow[] {
  const hasCounts = diffs.length > 1
  return diffs.flatMap((diff): EditRow[] => [
    { kind: 'file', diff, hasCounts },
    ...listDiffRows(diff),
  ])
}

/** Brings the first change up to the file's name, since a small card must show it. */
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

/** The foot of a preview, which opens the whole on a screen of its own. */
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

/** The start of an edit, inside something else that scrolls. A long one opens full screen. */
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
