import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { BuildDock } from '../components/builds/BuildDock'
import { BuildHistory } from '../components/builds/BuildHistory'
import { ScriptList } from '../components/builds/ScriptList'
import { ProjectChanges } from '../components/git/ProjectChanges'
import { RemoveWorktreeButton } from '../components/git/RemoveWorktreeButton'
import { FileSearchBar } from '../components/projects/FileSearchBar'
import { FileSearchResults } from '../components/projects/FileSearchResults'
import { FileTree } from '../components/projects/FileTree'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { Segments } from '../components/ui/Segments'
import { useGitOverview } from '../hooks/changes/useGitStatus'
import { useApp } from '../hooks/common/useApp'
import { useIsShortWindow } from '../hooks/common/useIsShortWindow'
import { useMac } from '../hooks/common/useMac'
import { useScaledSize } from '../hooks/common/useScaledSize'
import { useChatInProject } from '../hooks/projects/useChatInProject'
import { useProjectName } from '../hooks/projects/useProjectName'
import { fileNameOf } from '../services/common/paths'
import { abbreviateHome } from '../services/projects/describeProject'
import { space } from '../theme'

/** Below this height, the dock would crowd out the file list, so it shows only under Builds. */
const MIN_HEIGHT_FOR_DOCK = 460
const MIN_WIDTH_FOR_SEGMENTS_IN_HEADER = 640

type Section = 'files' | 'changes' | 'builds' | 'scripts'
type Props = StaticScreenProps<{ path: string; section?: Section }>

function listSections(changeCount: number, canBuild: boolean) {
  const sections: { id: Section; label: string }[] = [
    { id: 'files', label: 'Files' },
    { id: 'changes', label: changeCount > 0 ? `Changes · ${changeCount}` : 'Changes' },
    { id: 'builds', label: 'Builds' },
    { id: 'scripts', label: 'Scripts' },
  ]
  return sections.filter(({ id }) => id !== 'builds' || canBuild)
}

function Project({ path, section = 'files' }: Props['route']['params']) {
  const navigation = useNavigation()
  const { toasts } = useApp()
  const mac = useMac()
  const { projects, homeFolder } = useStore(mac.projects.store)
  const git = useGitOverview(path)
  const chat = useChatInProject()
  const size = useScaledSize()
  const [typed, setTyped] = useState<string>()

  const project = projects.find((each) => each.path === path)
  const name = project?.name ?? fileNameOf(path)
  // A worktree's name ends in its branch, which the subtitle has already.
  const title = useProjectName(project?.worktree?.of ?? null) ?? name
  const subtitle = [git?.branch, abbreviateHome(path, homeFolder)].filter(Boolean).join(' · ')
  const canBuild = project !== undefined && project.kind !== 'folder'
  // Searching hides the segments and the dock, because the keyboard takes half the screen.
  const isSearching = section === 'files' && typed !== undefined
  const query = isSearching && typed.trim() !== '' ? typed : ''
  const hasRoomForDock = size.height >= MIN_HEIGHT_FOR_DOCK && !isSearching
  const showsDock = canBuild && (section === 'builds' || (section === 'files' && hasRoomForDock))
  const hasSegmentsInHeader = useIsShortWindow() && size.width >= MIN_WIDTH_FOR_SEGMENTS_IN_HEADER

  useEffect(() => toasts.runInBackground(mac.projects.markUsed(path)), [toasts, mac, path])

  const segments = !isSearching && (
    <Segments
      label="Section"
      segments={listSections(git?.changeCount ?? 0, canBuild)}
      selectedId={section}
      onSelect={(chosen) => navigation.dispatch(CommonActions.setParams({ section: chosen }))}
      style={hasSegmentsInHeader ? styles.segmentsInHeader : styles.segments}
    />
  )

  return (
    <Screen omitsBottomInset={showsDock || section === 'changes'}>
      <ScreenHeader title={title} subtitle={subtitle}>
        {hasSegmentsInHeader && segments}
        {project?.worktree && (
          <RemoveWorktreeButton
            projectPath={path}
            worktree={project.worktree}
            onRemoved={() => navigation.goBack()}
          />
        )}
        <IconButton label={`Chat in ${name}`} icon={MessageSquare} onPress={() => chat.run(path)} />
      </ScreenHeader>
      {!hasSegmentsInHeader && segments}
      {section === 'files' && <FileSearchBar query={typed} onChange={setTyped} />}
      <View style={styles.section}>
        {section === 'files' && query === '' && <FileTree projectPath={path} git={git} />}
        {query !== '' && <FileSearchResults projectPath={path} query={query} />}
        {section === 'changes' && <ProjectChanges projectPath={path} />}
        {section === 'builds' && <BuildHistory projectPath={path} />}
        {section === 'scripts' && <ScriptList projectPath={path} />}
      </View>
      {showsDock && <BuildDock projectPath={path} />}
    </Screen>
  )
}

/** The key resets the screen's state when a deep link switches it to another project. */
export function ProjectScreen({ route: { params } }: Props) {
  return <Project key={params.path} {...params} />
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: space.lg, marginTop: 6 },
  segmentsInHeader: { width: 340 },
  section: { flex: 1 },
})
