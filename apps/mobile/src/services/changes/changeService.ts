import type { ChangedFile, Params } from '@farperch/protocol'

import type { ChangeListing, ChangeSource } from '../../types/changes'
import type { Connection } from '../connection/connection'
import type { Queries } from '../connection/queries'

interface Dependencies {
  connection: Connection
  queries: Queries
  markRunsOutdated: (projectPath: string) => Promise<void>
}

export type FileChange = Omit<Params<'git.diff'>, 'withText'>

/** Builds the `git.diff` params for one file, using the same comparison as its listing. */
export function toFileChange(
  projectPath: string,
  { commitId }: ChangeSource,
  { turn, base }: ChangeListing,
  { path, oldPath }: ChangedFile,
): FileChange {
  return { projectPath, path, oldPath, commitId, turnId: turn?.id, baseId: base?.id }
}

export function createChangeService({ connection, queries, markRunsOutdated }: Dependencies) {
  const fetchStatus = (projectPath: string) => connection.call('git.status', { projectPath })

  function fetchChanges(projectPath: string, source: ChangeSource) {
    switch (source.scope) {
      case 'uncommitted':
        return fetchStatus(projectPath)
      case 'turn':
        return connection.call('agent.changes', { projectPath, turnId: source.turnId })
      case 'branch':
        return connection.call('git.branchChanges', { projectPath })
      case 'commit':
        return connection.call('git.show', { projectPath, commitId: source.commitId })
    }
  }

  async function undo(projectPath: string, turnId: string, isRedo: boolean): Promise<void> {
    await connection.call(isRedo ? 'agent.redo' : 'agent.undo', { turnId })
    await Promise.all([queries.invalidateProject(projectPath), markRunsOutdated(projectPath)])
  }

  return {
    fetchStatus,
    fetchChanges,
    fetchDiff: (change: FileChange) => connection.call('git.diff', { ...change, withText: true }),
    fetchImage: (params: Params<'git.image'>) => connection.call('git.image', params),
    previewUndo: (turnId: string, isRedo: boolean) =>
      connection.call(isRedo ? 'agent.previewRedo' : 'agent.previewUndo', { turnId }),
    undo,
  }
}
