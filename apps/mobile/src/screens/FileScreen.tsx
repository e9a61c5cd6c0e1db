import type { StaticScreenProps } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { useStore } from 'zustand'

import { FileSearchBar } from '../components/projects/FileSearchBar'
import { FileSearchResults } from '../components/projects/FileSearchResults'
import { FileTree } from '../components/projects/FileTree'
import { FileHeader } from '../components/projects/viewer/FileHeader'
import { FileQueryView } from '../components/projects/viewer/FileQueryView'
import { FolderView } from '../components/projects/viewer/FolderView'
import { ImageFile } from '../components/projects/viewer/ImageFile'
import { TextFile } from '../components/projects/viewer/TextFile'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { SplitView } from '../components/ui/SplitView'
import { useGitOverview } from '../hooks/changes/useGitStatus'
import { useMac } from '../hooks/common/useMac'
import type { Extent } from '../services/code/lineLayout'
import { projectKey, shownData } from '../services/connection/queries'
import { type FileLocation, toFileLocation } from '../services/projects/viewer/fileLocation'

type Props = StaticScreenProps<{
  path: string
  line?: number
  match?: Extent
  projectPath?: string
}>

interface SidebarProps {
  location: FileLocation
  query?: string
  onQueryChange: (query: string | undefined) => void
}

/** The project's tree and search, beside the open file. */
function Sidebar({ location, query, onQueryChange }: SidebarProps) {
  const { path, projectPath, projectName } = location
  const git = useGitOverview(projectPath)

  return (
    <>
      <ScreenHeader title={projectName} subtitle={git?.branch} />
      <FileSearchBar query={query} onChange={onQueryChange} />
      {query?.trim() ? (
        <FileSearchResults projectPath={projectPath} query={query} />
      ) : (
        <FileTree projectPath={projectPath} git={git} openPath={path} />
      )}
    </>
  )
}

/** Holds the sidebar's search, because a rotation can unmount the sidebar. */
function WithSidebar({ location, children }: { location: FileLocation; children: ReactNode }) {
  const [query, setQuery] = useState<string>()
  const sidebar = (
    <Sidebar
      key={location.projectPath}
      location={location}
      query={query}
      onQueryChange={setQuery}
    />
  )

  return <SplitView sidebar={sidebar}>{children}</SplitView>
}

export function FileScreen({ route }: Props) {
  const { path, line, match, projectPath } = route.params
  const mac = useMac()
  const projects = useStore(mac.projects.store, (state) => state.projects)
  const location = toFileLocation(projects, path, projectPath)
  const query = useQuery({
    queryKey: projectKey(location.projectPath, 'file', path),
    queryFn: () => mac.files.read(path),
  })

  return (
    <Screen omitsBottomInset isFullWidth>
      <WithSidebar location={location}>
        {!shownData(query) && <FileHeader location={location} />}
        <FileQueryView key={path} query={query} subject="the file">
          {(content) => {
            if ('entries' in content) return <FolderView location={location} {...content} />
            if ('image' in content) return <ImageFile location={location} {...content} />

            return (
              <TextFile key={line} location={location} line={line} match={match} {...content} />
            )
          }}
        </FileQueryView>
      </WithSidebar>
    </Screen>
  )
}
