import { randomUUID } from 'node:crypto'

import { createChangeFeature } from '@farperch/bridge/src/changes/changeFeature'
import type { GitContext } from '@farperch/bridge/src/changes/repository'
import { openSnapshots } from '@farperch/bridge/src/changes/snapshots/snapshots'
import { createUndoFeature } from '@farperch/bridge/src/changes/snapshots/undoFeature'

import { afterTest } from './afterTest'
import { makeTempFolder } from './tempFolder'

/** The bridge's own changes, snapshots and undo. A test's function plays the agent of each turn. */
export async function openTestChanges(context: GitContext, folder: string) {
  const dataFolder = makeTempFolder()
  const usualSessionId: string = randomUUID()
  const workingIds = new Set<string>()

  const snapshots = await openSnapshots(context, dataFolder)
  const changes = createChangeFeature(context, snapshots)
  const undo = createUndoFeature(context, snapshots.store, () => workingIds.size > 0)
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
    return { turnId, note, chunks, files }
  }

  const handlers = { ...changes.handlers, ...undo.handlers }
  return { handlers, snapshots, dataFolder, sessionId: usualSessionId, turn }
}
