import type { StaticScreenProps } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useQuery } from '@tanstack/react-query'
import Folder from 'lucide-react-native/icons/folder'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { QueryView } from '../components/connection/QueryView'
import { Button } from '../components/ui/Button'
import { Dock } from '../components/ui/Dock'
import { GroupCell } from '../components/ui/GroupCell'
import { Icon } from '../components/ui/Icon'
import { Notice } from '../components/ui/Notice'
import { Row } from '../components/ui/Row'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { useAction } from '../hooks/common/useAction'
import { useMac } from '../hooks/common/useMac'
import { usePushScreen } from '../hooks/common/usePushScreen'
import { useShowTab } from '../hooks/common/useShowTab'
import { fileNameOf } from '../services/common/paths'
import { abbreviateHome } from '../services/projects/describeProject'
import { space } from '../theme'

const NO_FOLDERS = <Notice icon={Folder} title="No folders in here" />

function FolderList({ folders }: { folders: { path: string; name: string }[] }) {
  const push = usePushScreen()

  return (
    <FlashList
      data={folders}
      keyExtractor={({ path }) => path}
      renderItem={({ item: { path, name }, index }) => (
        <GroupCell isFirst={index === 0} isLast={index === folders.length - 1}>
          <Row
            title={name}
            leading={<Icon glyph={Folder} tone="accent" />}
            onPress={() => push('Folder', { path })}
          />
        </GroupCell>
      )}
      ListEmptyComponent={NO_FOLDERS}
      contentContainerStyle={styles.content}
    />
  )
}

function Subfolders({ path }: { path: string }) {
  const { files, composer } = useMac()
  const showTab = useShowTab()
  const query = useQuery({
    queryKey: ['subfolders', path],
    queryFn: () => files.listFolder(path),
    select: (entries) =>
      entries
        .filter(({ kind, name }) => kind === 'folder' && !name.startsWith('.'))
        .map(({ name }) => ({ name, path: `${path}/${name}` })),
  })
  const chat = useAction(async () => {
    await composer.drafts.switchTo({ projectPath: path })
    showTab('Chat')
  })

  return (
    <>
      <View style={styles.list}>
        <QueryView query={query} subject="the folder">
          {(folders) => <FolderList folders={folders} />}
        </QueryView>
      </View>
      <Dock>
        <Button
          kind="primary"
          label={`Chat in ${fileNameOf(path)}`}
          icon={MessageSquare}
          onPress={chat.run}
        />
      </Dock>
    </>
  )
}

/** Browses the shared roots to pick a chat's folder, which need not be a project. */
export function FolderScreen({ route }: StaticScreenProps<{ path: string } | undefined>) {
  const { roots = [], homeFolder } = useStore(useMac().projects.store)
  const path = route.params?.path ?? (roots.length === 1 ? roots[0]?.path : undefined)
  const rootFolders = roots.map((root) => ({
    ...root,
    name: abbreviateHome(root.path, homeFolder),
  }))

  return (
    <Screen omitsBottomInset={path !== undefined}>
      <ScreenHeader title="Choose a folder" subtitle={path && abbreviateHome(path, homeFolder)} />
      {path === undefined ? <FolderList folders={rootFolders} /> : <Subfolders path={path} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: space.lg, paddingTop: space.md },
})
