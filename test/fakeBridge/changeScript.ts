import { dirname } from 'node:path'

import { createGitFeature } from '@farperch/bridge/src/git/gitFeature'
import type { Handlers } from '@farperch/bridge/src/server/handlers'
import { FarperchError, type RepositoryStatus } from '@farperch/protocol'

import { afterTest } from '../support/afterTest'
import { type FileTree, makeTempFolder } from '../support/tempFolder'
import { openTestChanges, shareRoot } from '../support/testChanges'
import { createTestGit, makeGitProject } from '../support/testGit'
import { TIDES } from './projectScript'
import { trackCalls } from './realHandlers'

const CLEAN: RepositoryStatus = {
  branch: 'main',
  files: [],
  omittedFiles: 0,
  unpushed: [],
  hasMoreUnpushed: false,
}

/** No project is under git until a test scripts its status, or makes a real repository. */
export function createChangeScript(replaceHandlers: (handlers: Partial<Handlers>) => void) {
  const statuses = new Map<string, RepositoryStatus>()

  function setStatus(projectPath: string, status: Partial<RepositoryStatus> = {}): void {
    statuses.set(projectPath, { ...CLEAN, ...status })
  }

  /** Commits Tides' files and these, and switches to the bridge's real handlers and real git. */
  async function putUnderGit(files: FileTree = {}) {
    const repository = makeGitProject(TIDES.path)
    repository.commit(files)

    const shared = shareRoot(dirname(TIDES.path), createTestGit())
    const { handlers, turn } = await openTestChanges(shared, TIDES.path)
    const git = await createGitFeature({
      ...shared,
      dataFolder: makeTempFolder(),
      isTurnWorkingIn: () => false,
      isRunActiveIn: () => false,
    })
    afterTest(() => git.close?.())
    replaceHandlers(trackCalls({ ...handlers, ...git.handlers }))
    return { ...repository, turn }
  }

  const handlers: Partial<Handlers> = {
    'git.status': ({ projectPath }) => ({ repository: statuses.get(projectPath) }),
    'git.branch': () =>
      Promise.reject(new FarperchError('not_found', 'This project isn’t under git.')),
    'git.discards': () => [],
  }

  return { handlers, setStatus, putUnderGit }
}
