import { randomUUID } from 'node:crypto'

import { createChangeFeature } from '@farperch/bridge/src/changes/changeFeature'
import { createRepositories } from '@farperch/bridge/src/changes/repository'
import { openSnapshots } from '@farperch/bridge/src/changes/snapshots/snapshots'
import { createProcesses, type Program } from '@farperch/bridge/src/system/processes'
import { createRoots } from '@farperch/bridge/src/system/roots'

import { afterTest } from './afterTest'
import { makeTempFolder } from './tempFolder'

/** Opens the bridge's real repositories for one root. Omit `git` for a Mac without it. */
export function shareRoot(root: string, git?: Program) {
  const host = { findProgram: () => Promise.resolve(git) }
  const processes = createProcesses()
  const roots = createRoots([root])
  afterTest(processes.endAll)

  return { processes, roots, repositories: createRepositories({ host, processes, roots }) }
}

/** Opens the bridge's real changes, snapshots and undo. A test's callback acts as the agent. */
export async function openTestChanges(
  { roots, repositories }: ReturnType<typeof shareRoot>,
  folder: string,
) {
  const dataFolder = makeTempFolder()
  const usualSessionId: string = randomUUID()
  const workingIds = new Set<string>()

  const snapshots = await openSnapshots(repositories, dataFolder)
  const isTurnWorkingIn = () => workingIds.size > 0
  const { handlers } = createChangeFeature({ roots, repositories, snapshots, isTurnWorkingIn })
  afterTest(snapshots.store.close)

  async function turn(
    work: () => unknown,
    sessionId = usualSessionId,
    turnId: string = randomUUID(),
  ) {
    const { note, finish } = await snapshots.watchTurn({ sessionId, turnId, folder })
    workingIds.add(turnId)
    await work()
    workingIds.delete(turnId)

    const chunks = await finish('complete')
    const files = chunks.flatMap((chunk) => (chunk.kind === 'changes' ? chunk.files : []))
    return { turnId, note, chunks, files, endLateWork: () => finish('complete') }
  }

  return { handlers, snapshots, dataFolder, sessionId: usualSessionId, turn }
}
