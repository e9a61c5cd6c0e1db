import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { useChanges } from '../../hooks/changes/useChanges'
import { useProjectName } from '../../hooks/projects/useProjectName'
import { describeSource } from '../../services/changes/describeChanges'
import { shownData } from '../../services/connection/queries'
import { colors, space } from '../../theme'
import { ScreenHeader } from '../ui/ScreenHeader'
import { ChangedFileRow } from './ChangedFileRow'
import type { ReviewProps } from './Review'

/** The changed files, beside the diff of one of them. */
export function ChangeSidebar({ projectPath, source, path, onPathChange }: ReviewProps) {
  const projectName = useProjectName(projectPath)
  const files = shownData(useChanges(projectPath, source))?.files ?? []
  const openPath = path ?? files[0]?.path

  return (
    <>
      <ScreenHeader title={describeSource(source)} subtitle={projectName} />
      <FlashList
        data={files}
        keyExtractor={(file) => file.path}
        renderItem={({ item: file }) => (
          <View style={file.path === openPath && styles.open}>
            <ChangedFileRow
              projectPath={projectPath}
              file={file}
              onPress={() => onPathChange(file.path)}
            />
          </View>
        )}
        contentContainerStyle={styles.content}
      />
    </>
  )
}

const styles = StyleSheet.create({
  open: { backgroundColor: colors.accentWash },
  content: { paddingBottom: space.xl },
})
