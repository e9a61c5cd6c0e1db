import type { ChangedFile } from '@farperch/protocol'
import { useMemo } from 'react'

import { useGitStatus } from './useGitStatus'

export type GitMark = ChangedFile['mark']

export interface GitSummary {
  branch: string
  /** It includes any files past those that `marks` holds. */
  changeCount: number
  /** Each changed file, by its absolute path in NFC: git and the disk may spell accents apart. */
  marks: Map<string, GitMark>
}

/** Keeps itself fresh. Absent until it is known, and for a project with no git. */
export function useGitSummary(projectPath: string): GitSummary | undefined {
  const loaded = useGitStatus(projectPath)
  const repository = loaded.status === 'ready' ? loaded.data.repository : undefined

  return useMemo(
    () =>
      repository && {
        branch: repository.branch,
        changeCount: repository.files.length + repository.omittedFiles,
        marks: new Map(repository.files.map(({ path, mark }) => [path.normalize('NFC'), mark])),
      },
    [repository],
  )
}
