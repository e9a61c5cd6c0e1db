import { type ChangedFile, type ChangeList, countOf } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { countFiles } from '../../services/changes/describeChanges'
import { row, space } from '../../theme'
import type { ChangeSource } from '../../types/changes'
import { Footnote } from '../ui/Footnote'
import { GroupCell } from '../ui/GroupCell'
import { Text } from '../ui/Text'
import { ChangedFileRow } from './ChangedFileRow'
import { TotalCounts } from './TotalCounts'

export interface FileListProps extends Pick<FlashListProps<ChangedFile>, 'refreshControl'> {
  projectPath: string
  source: ChangeSource
  /** Undefined while the list loads. */
  list?: ChangeList
  header?: ReactNode
  footer?: ReactNode
  empty?: ReactElement
  renderLeading?: (file: ChangedFile) => ReactNode
  onLongPressFile?: (file: ChangedFile) => void
}

/** Changed files, each of which opens its diff. */
export function FileList(props: FileListProps) {
  const { projectPath, source, list, header, footer, empty, renderLeading, onLongPressFile } = props
  const navigation = useNavigation()
  const { files = [], omittedFiles = 0 } = list ?? {}

  function renderFile({ item: file, index }: { item: ChangedFile; index: number }) {
    return (
      <GroupCell isFirst={index === 0} isLast={index === files.length - 1}>
        <ChangedFileRow
          projectPath={projectPath}
          file={file}
          leading={renderLeading?.(file)}
          onPress={() => navigation.navigate('Diff', { projectPath, source, path: file.path })}
          onLongPress={onLongPressFile && (() => onLongPressFile(file))}
        />
      </GroupCell>
    )
  }

  return (
    <FlashList
      data={files}
      renderItem={renderFile}
      keyExtractor={({ path }) => path}
      ListHeaderComponent={
        <>
          {header}
          {list && files.length > 0 && (
            <View style={styles.summary}>
              <Text role="heading" variant="label" tone="faint">
                {countOf(countFiles(list), 'changed file')}
              </Text>
              <TotalCounts list={list} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={
        <>
          {omittedFiles > 0 && <Footnote>And {countOf(omittedFiles, 'more file')}</Footnote>}
          {footer}
        </>
      }
      // Maintaining the scroll position would hide a newly changed file above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={props.refreshControl}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: space.md },
  summary: {
    ...row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.inset,
  },
})
