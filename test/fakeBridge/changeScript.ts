import { fitDiff, type UnifiedHunk } from '@farperch/bridge/src/changes/fitDiff'
import type { HandlersFor } from '@farperch/bridge/src/server/handlers'
import {
  type changeCalls,
  type CommitDetail,
  FarperchError,
  gitCalls,
  type RepositoryStatus,
} from '@farperch/protocol'

const CLEAN: RepositoryStatus = {
  branch: 'main',
  files: [],
  omittedFiles: 0,
  unpushed: [],
  hasMoreUnpushed: false,
}

export function createChangeScript() {
  const repositories = new Map<string, RepositoryStatus>()
  /** A test fills these: commits by id, and each file's hunks by absolute path. */
  const commits = new Map<string, CommitDetail>()
  const hunks = new Map<string, UnifiedHunk[]>()

  /** A project is not under git until this is called for it. */
  function setStatus(projectPath: string, status: Partial<RepositoryStatus> = {}): void {
    repositories.set(projectPath, { ...CLEAN, ...status })
  }

  const handlers: HandlersFor<typeof changeCalls & typeof gitCalls> = {
    'git.status': ({ projectPath }) => ({ repository: repositories.get(projectPath) }),
    'git.diff': ({ path }) => fitDiff(path, hunks.get(path) ?? []),
    'git.branchChanges': () => ({ files: [], omittedFiles: 0 }),
    'git.image': () => Promise.reject(new FarperchError('not_found', 'No image is scripted.')),
    'git.show'({ commitId }) {
      const commit = commits.get(commitId)
      if (!commit) throw new FarperchError('not_found', 'That commit is not in the repository.')

      return commit
    },
  }

  return { handlers, setStatus, commits, hunks }
}
