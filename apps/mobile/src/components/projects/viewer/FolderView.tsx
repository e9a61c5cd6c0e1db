import type { FolderEntry } from '@farperch/protocol'
import { FlashList } from '@shopify/flash-list'
import Folder from 'lucide-react-native/icons/folder'
import { StyleSheet, View } from 'react-native'

import { usePushScreen } from '../../../hooks/common/usePushScreen'
import type { FileLocation } from '../../../services/projects/viewer/fileLocation'
import { glassSurface, radius, space } from '../../../theme'
import { Icon } from '../../ui/Icon'
import { Notice } from '../../ui/Notice'
import { Row } from '../../ui/Row'
import { FileIcon } from '../FileIcon'
import { FileHeader } from './FileHeader'

const FOLDER_ICON = <Icon glyph={Folder} size={18} tone="accent" />

/** Lists a folder's entries, for a link that points to a folder. */
export function FolderView({
  location,
  entries,
}: {
  location: FileLocation
  entries: FolderEntry[]
}) {
  const push = usePushScreen()

  return (
    <>
      <FileHeader location={location} />
      {entries.length === 0 ? (
        <Notice icon={Folder} title="This folder is empty" />
      ) : (
        <View style={styles.frame}>
          <FlashList
            data={entries}
            contentContainerStyle={styles.card}
            renderItem={({ item: { name, kind } }) => (
              <Row
                title={name}
                leading={kind === 'folder' ? FOLDER_ICON : <FileIcon name={name} />}
                onPress={() =>
                  push('File', {
                    projectPath: location.projectPath,
                    path: `${location.path}/${name}`,
                  })
                }
              />
            )}
          />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    margin: space.lg,
    marginTop: space.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  card: { ...glassSurface, borderRadius: radius.card },
})
