import type { ChangedFile } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'

import type { ChangeRow } from '../../services/changes/changeRows'
import { space } from '../../theme'
import { Footnote } from '../ui/Footnote'
import { GroupCell } from '../ui/GroupCell'
import { SectionLabel } from '../ui/SectionLabel'
import { ChangedFileRow } from './ChangedFileRow'
import { CommitRow } from '../git/CommitRow'

interface Props extends Pick<
  FlashListProps<ChangeRow>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshControl'
> {
  projectPath: string
  /** The commit that the files belong to, if they are committed. */
  commitId?: string
  rows: ChangeRow[]
}

export function ChangeRows({ projectPath, commitId, rows, ...list }: Props) {
  const navigation = useNavigation()

  function openDiff(file: ChangedFile): void {
    const files = rows.flatMap((row) => (row.type === 'file' ? [row.file] : []))
    navigation.navigate('Diff', { projectPath, commitId, file, files })
  }

  function renderRow({ item }: { item: ChangeRow }) {
    switch (item.type) {
      case 'label':
        return <SectionLabel>{item.text}</SectionLabel>
      case 'note':
        return <Footnote>{item.text}</Footnote>
      case 'file':
        return (
          <GroupCell {...item.place}>
            <ChangedFileRow
              projectPath={projectPath}
              file={item.file}
              onPress={() => openDiff(item.file)}
            />
          </GroupCell>
        )
      case 'commit':
        return (
          <GroupCell {...item.place}>
            <CommitRow projectPath={projectPath} commit={item.commit} />
          </GroupCell>
        )
    }
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      // A file that an agent has just changed should push the commits down, and so come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...list}
    />
  )
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: space.md },
})
