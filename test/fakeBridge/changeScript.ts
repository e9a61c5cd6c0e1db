import { dirname } from 'node:path'

import type { Handlers } from '@farperch/bridge/src/server/handlers'
import { createProcesses } from '@farperch/bridge/src/system/processes'
import { createRoots } from '@farperch/bridge/src/system/roots'
import type { RepositoryStatus } from '@farperch/protocol'

import { afterTest } from '../support/afterTest'
import { openTestChanges } from '../support/testChanges'
import { makeRepository } from '../support/testRepository'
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

  /** Commits Tides' files. From then on the bridge's own handlers answer, through real git. */
  async function putUnderGit() {
    const repository = makeRepository(TIDES.path)
    repository.commit({})

    const host = { findProgram: () => Promise.resolve({ command: 'git', args: [] }) }
    const context = {
      host,
      processes: createProcesses(),
      roots: createRoots([dirname(TIDES.path)]),
    }
    afterTest(context.processes.endAll)

    const { handlers, turn } = await openTestChanges(context, TIDES.path)
    replaceHandlers(trackCalls(handlers))
    return { ...repository, context, turn }
  }

  const handlers: Partial<Handlers> = {
    'git.status': ({ projectPath }) => ({ repository: statuses.get(projectPath) }),
  }

  return { handlers, setStatus, putUnderGit }
}
