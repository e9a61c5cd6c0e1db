export type GitMark = 'modified' | 'added' | 'renamed' | 'deleted' | 'conflicted'

export interface GitSummary {
  branch: string
  /** Each changed file, by its absolute path. */
  marks: Map<string, GitMark>
}

/** Keeps itself fresh. Absent until it is known, and for a project with no git. */
export function useGitSummary(_projectPath: string): GitSummary | undefined {
  return undefined
}
