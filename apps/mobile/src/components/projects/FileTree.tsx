import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import Copy from 'lucide-react-native/icons/copy'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { useAskInProject } from '../../hooks/projects/useAskInProject'
import { useTreeRows } from '../../hooks/projects/useTreeRows'
import { relativeTo } from '../../services/common/paths'
import {
  countByFolder,
  type EntryRow,
  isOffline,
  type NoteRow,
  type TreeRow,
} from '../../services/projects/treeRows'
import { mentionFile } from '../../services/projects/viewer/askAbout'
import { glassSurface, radius, row, space, TOUCH_TARGET } from '../../theme'
import type { GitOverview } from '../../types/changes'
import { OfflineNotice } from '../connection/OfflineNotice'
import { ActionSheet } from '../ui/ActionSheet'
import { ErrorText } from '../ui/ErrorText'
import { Loading } from '../ui/Loading'
import { PullToRefresh } from '../ui/PullToRefresh'
import { Text } from '../ui/Text'
import { TextButton } from '../ui/TextButton'
import { TreeEntry, treeIndent } from './TreeEntry'

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 }

interface Props {
  projectPath: string
  git?: GitOverview
  /** The file that is open beside the tree. */
  openPath?: string
}

function TreeNote({ depth, error, onRetry }: NoteRow & { onRetry: () => void }) {
  return (
    <View style={[styles.note, { paddingLeft: treeIndent(depth) + space.xl }]}>
      <View style={styles.text}>
        {error ? (
          <ErrorText error={error} />
        ) : (
          <Text variant="small" tone="faint">
            Empty folder
          </Text>
        )}
      </View>
      {error && <TextButton label="Retry" onPress={onRetry} />}
    </View>
  )
}

interface MenuProps {
  projectPath: string
  row: EntryRow
  onClose: () => void
}

function EntryMenu({ projectPath, row: { path, entry }, onClose }: MenuProps) {
  const { device, toasts } = useApp()
  const ask = useAskInProject(projectPath)

  function copyPath(): void {
    device.clipboard.write(path)
    toasts.show('Path copied')
  }

  return (
    <ActionSheet
      title={entry.name}
      onClose={onClose}
      actions={[
        {
          label: `Ask about this ${entry.kind}`,
          icon: MessageSquarePlus,
          onPress: () => ask.run(mentionFile(relativeTo(projectPath, path))),
        },
        { label: 'Copy path', icon: Copy, onPress: copyPath },
      ]}
    />
  )
}

export function FileTree({ projectPath, git, openPath }: Props) {
  const navigation = useNavigation()
  const { fileTree, queries } = useMac()
  const { rows, startIndex } = useTreeRows(projectPath)
  const refresh = useAction(() => queries.invalidateProject(projectPath))
  const [menuRow, setMenuRow] = useState<EntryRow>()
  const changeCounts = useMemo(() => countByFolder(git?.marks.keys() ?? []), [git])

  if (isOffline(rows)) {
    return <OfflineNotice message="Farperch loads the files once it reconnects." />
  }
  if (startIndex === undefined || rows.length === 0) return <Loading label="Loading the files" />

  function open({ path, entry }: EntryRow): void {
    if (entry.kind === 'folder') fileTree.toggle(projectPath, path)
    else navigation.navigate('File', { path, projectPath })
  }

  function renderRow({ item: row }: { item: TreeRow }) {
    if (row.kind === 'note') {
      return <TreeNote {...row} onRetry={() => void queries.invalidateProject(projectPath)} />
    }

    const composedPath = row.path.normalize('NFC')
    return (
      <TreeEntry
        row={row}
        isSelected={row.path === openPath}
        mark={git?.marks.get(composedPath)}
        changeCount={changeCounts.get(composedPath)}
        onPress={() => open(row)}
        onLongPress={() => setMenuRow(row)}
      />
    )
  }

  return (
    <View style={styles.frame}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ kind, path }) => kind + path}
        getItemType={({ kind }) => kind}
        initialScrollIndex={Math.min(startIndex, rows.length - 1) || undefined}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: space.xs }}
        viewabilityConfig={MOSTLY_IN_VIEW}
        onViewableItemsChanged={({ viewableItems: [top] }) => {
          if (top) {
            fileTree.rememberTopPath(projectPath, top.index === 0 ? undefined : top.item.path)
          }
        }}
        refreshControl={<PullToRefresh refreshing={refresh.isRunning} onRefresh={refresh.run} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.card}
      />
      {menuRow && (
        <EntryMenu projectPath={projectPath} row={menuRow} onClose={() => setMenuRow(undefined)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  note: { ...row, minHeight: TOUCH_TARGET, paddingRight: space.inset },
  text: { flex: 1, paddingVertical: space.xs },
  frame: {
    flex: 1,
    marginHorizontal: space.lg,
    marginVertical: space.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  card: { ...glassSurface, paddingVertical: space.xs, borderRadius: radius.card },
})
