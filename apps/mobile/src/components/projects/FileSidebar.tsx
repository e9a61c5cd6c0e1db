import { useState } from 'react'

import type { FilePlace } from '../../services/projects/viewer/filePlace'
import type { GitSummary } from '../../types/changes'
import { ScreenHeader } from '../ui/ScreenHeader'
import { FileSearchBar } from './FileSearchBar'
import { FileSearchResults } from './FileSearchResults'
import { FileTree } from './FileTree'

/** The project's tree and search, beside an open file. */
export function FileSidebar({ place, git }: { place: FilePlace; git?: GitSummary }) {
  const { path, projectPath, projectName } = place
  const [typed, setTyped] = useState<string>()
  const query = typed?.trim()

  return (
    <>
      <ScreenHeader title={projectName} subtitle={git?.branch} />
      <FileSearchBar query={typed} onChange={setTyped} />
      {query ? (
        <FileSearchResults projectPath={projectPath} query={query} />
      ) : (
        <FileTree projectPath={projectPath} git={git} openPath={path} />
      )}
    </>
  )
}
