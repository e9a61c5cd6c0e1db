import { join, relative } from 'node:path'

import { FarperchError } from '@farperch/protocol'

import type { FileChange } from '../fileChange'
import type { GitContext } from '../repository'
import { createCopyTools, isSkipped } from './copyTools'
import { createTurnRecorder } from './turnRecorder'
import { openTurnStore } from './turnStore'

export type Snapshots = Awaited<ReturnType<typeof openSnapshots>>

/** What each turn of the last 30 days changed. Nothing of it is kept in a repository. */
export async function openSnapshots(context: GitContext, dataFolder: string) {
  const store = await openTurnStore(dataFolder)
  const { watchTurn, forgetSession } = createTurnRecorder(context, store)

  async function findChange(turnId: string, path: string, oldPath: string): Promise<FileChange> {
    const { folder, edits } = store.get(turnId)
    // The bridge may since have been started with other roots.
    await context.roots.resolve(folder)
    const findEdit = (each: string) => edits.find(({ name }) => name === relative(folder, each))

    const [edit, source] = [findEdit(path), findEdit(oldPath)]
    if (!edit || !source) throw new FarperchError('not_found', 'This turn didn’t change that file.')
    if (isSkipped(edit)) {
      throw new FarperchError('too_large', 'The turn’s snapshot holds no copy of this file.')
    }

    return createCopyTools(context, store, turnId).readChange(edit, source)
  }

  /** The real paths of the files that turns have made. */
  function listMadeFiles(): Set<string> {
    const standing = store.list().filter(({ isUndone }) => !isUndone)
    const paths = standing.flatMap(({ folder, edits }) =>
      edits.filter(({ before }) => before.kind === 'absent').map(({ name }) => join(folder, name)),
    )
    return new Set(paths)
  }

  return { store, watchTurn, forgetSession, findChange, listMadeFiles }
}
