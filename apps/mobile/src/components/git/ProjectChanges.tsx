import { useState } from 'react'

import { useGitStatus } from '../../hooks/changes/useGitStatus'
import { shownData } from '../../services/connection/queries'
import type { Scope } from '../../types/changes'
import { ChangeList } from '../changes/ChangeList'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { BranchCard } from './BranchCard'
import { CommitRow } from './CommitRow'

/** The Changes section of a project: its branch, its changed files and its unpushed commits. */
export function ProjectChanges({ projectPath }: { projectPath: string }) {
  const [scope, setScope] = useState<Scope>('uncommitted')
  const repository = shownData(useGitStatus(projectPath))?.repository
  const unpushed = repository?.unpushed ?? []

  return (
    <ChangeList
      projectPath={projectPath}
      scope={scope}
      onScopeChange={setScope}
      header={repository && <BranchCard repository={repository} />}
      footer={
        unpushed.length > 0 && (
          <>
            <SectionLabel>Not pushed yet</SectionLabel>
            <RowGroup>
              {unpushed.map((commit) => (
                <CommitRow key={commit.id} projectPath={projectPath} commit={commit} />
              ))}
            </RowGroup>
          </>
        )
      }
    />
  )
}
