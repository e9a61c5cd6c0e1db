import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { BuildDock } from '../components/builds/BuildDock'
import { BuildHistory } from '../components/builds/BuildHistory'
import { ChangeList } from '../components/changes/ChangeList'
import { FileSearchBar } from '../components/files/FileSearchBar'
import { FileTree } from '../components/files/FileTree'
import { SearchResults } from '../components/files/SearchResults'
import { type Section, SectionSegments } from '../components/projects/SectionSegments'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { useApp } from '../hooks/useApp'
import { useChatInProject } from '../hooks/useChatInProject'
import { useGitSummary } from '../hooks/useGitSummary'
import { useMac } from '../hooks/useMac'
import { abbreviateHome } from '../services/projects/projectWords'
import { fileNameOf } from '../services/text/paths'

type Props = StaticScreenProps<{ path: string; section?: Section }>

function Project({ path, section = 'files' }: Props['route']['params']) {
  const navigation = useNavigation()
  const { toasts } = useApp()
  const mac = useMac()
  const { projects, homeFolder } = useStore(mac.projectStore)
  const git = useGitSummary(path)
  const chat = useChatInProject()
  const [typed, setTyped] = useState<string>()

  const name = fileNameOf(path)
  const subtitle = [git?.branch, abbreviateHome(path, homeFolder)].filter(Boolean).join(' · ')
  const canBuild = projects.some((project) => project.path === path && project.kind !== 'folder')
  // A search takes the whole screen, as the keyboard takes half of it.
  const isSearching = section === 'files' && typed !== undefined
  const query = isSearching ? typed.trim() : ''
  const showsDock = canBuild && !isSearching

  useEffect(() => toasts.runInBackground(mac.projects.markUsed(path)), [toasts, mac, path])

  return (
    <Screen reachesBottom={showsDock}>
      <ScreenHeader title={name} subtitle={subtitle}>
        <IconButton
          label={`Chat in ${name}`}
          icon={MessageSquarePlus}
          onPress={() => chat.run(path)}
        />
      </ScreenHeader>
      {!isSearching && (
        <SectionSegments
          changeCount={git?.changeCount ?? 0}
          canBuild={canBuild}
          section={section}
          onSelect={(chosen) => navigation.dispatch(CommonActions.setParams({ section: chosen }))}
        />
      )}
      {section === 'files' && <FileSearchBar query={typed} onChange={setTyped} />}
      <View style={styles.section}>
        {section === 'files' && query === '' && <FileTree projectPath={path} git={git} />}
        {query !== '' && <SearchResults projectPath={path} query={query} />}
        {section === 'changes' && <ChangeList projectPath={path} />}
        {section === 'builds' && <BuildHistory projectPath={path} />}
      </View>
      {showsDock && <BuildDock projectPath={path} />}
    </Screen>
  )
}

/** A link can point the open screen at another project, and it then starts afresh. */
export function ProjectScreen({ route: { params } }: Props) {
  return <Project key={params.path} {...params} />
}

const styles = StyleSheet.create({
  section: { flex: 1 },
})
