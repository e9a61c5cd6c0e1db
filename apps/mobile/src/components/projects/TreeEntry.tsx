import type { FolderEntry } from '@farperch/protocol'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Folder from 'lucide-react-native/icons/folder'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { formatBytes } from '../../services/common/format'
import type { EntryRow } from '../../services/projects/treeRows'
import { centered, colors, maxTextScales, row, space, tones } from '../../theme'
import type { GitMark } from '../../types/changes'
import { GitLetter } from '../code/GitLetter'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { FileIcon } from './FileIcon'

const OBSTACLES: Record<NonNullable<FolderEntry['obstacle']>, string> = {
  broken_link: 'Broken link',
  outside_link: 'Link, not shared',
  special: 'Pipe or device',
  in_icloud: 'Only in iCloud',
}

const FULL_STEP_LEVELS = 4
const MAX_INDENT = 120

/** Deep levels are indented less, so that their names still fit on a narrow phone. */
export function treeIndent(depth: number): number {
  const fullSteps = Math.min(depth, FULL_STEP_LEVELS)
  return Math.min(space.sm + fullSteps * space.lg + (depth - fullSteps) * space.sm, MAX_INDENT)
}

interface Props {
  row: EntryRow
  isSelected: boolean
  mark?: GitMark
  /** For a folder, the number of changed files in it. */
  changeCount?: number
  onPress: () => void
  onLongPress: () => void
}

function describe({ entry, isOpen }: EntryRow, changeCount?: number): string | undefined {
  if (entry.obstacle) return OBSTACLES[entry.obstacle]
  if (entry.kind === 'file') return formatBytes(entry.size)

  return changeCount && !isOpen ? `${changeCount} changed` : undefined
}

function Disclosure({ isOpen, isLoading }: EntryRow) {
  if (isLoading) return <ActivityIndicator color={tones.faint} style={styles.spinner} />

  return <Icon glyph={isOpen ? ChevronDown : ChevronRight} size={16} tone="faint" />
}

export function TreeEntry({
  row: entryRow,
  isSelected,
  mark,
  changeCount,
  onPress,
  onLongPress,
}: Props) {
  const { entry, depth, isOpen, isLoading } = entryRow
  const isFolder = entry.kind === 'folder'
  const detail = describe(entryRow, changeCount)

  return (
    <Touchable
      aria-label={[entry.name, mark, detail].filter(Boolean).join(', ')}
      aria-expanded={isFolder ? isOpen : undefined}
      aria-busy={isLoading}
      aria-selected={isSelected}
      accessibilityActions={[{ name: 'longpress', label: 'More actions' }]}
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.entry, isSelected && styles.selected, { paddingLeft: treeIndent(depth) }]}
    >
      <View style={styles.disclosure}>{isFolder && <Disclosure {...entryRow} />}</View>
      {isFolder ? (
        <Icon glyph={isOpen ? FolderOpen : Folder} size={18} tone="accent" />
      ) : (
        <FileIcon name={entry.name} />
      )}
      <Text
        tone={entry.obstacle ? 'faint' : 'primary'}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.name}
      >
        {entry.name}
      </Text>
      {mark && <GitLetter mark={mark} />}
      <Text
        variant="small"
        tone={isFolder ? 'warning' : 'faint'}
        maxFontSizeMultiplier={maxTextScales.tight}
      >
        {detail}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  entry: { ...row, gap: 7, paddingRight: space.inset },
  selected: { backgroundColor: colors.accentWash },
  disclosure: { ...centered, width: space.lg },
  spinner: { transform: [{ scale: 0.7 }] },
  name: { flex: 1 },
})
