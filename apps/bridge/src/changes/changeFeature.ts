import { join, relative } from 'node:path'

import { type changeCalls, FarperchError, type Params } from '@farperch/protocol'

import type { Feature } from '../feature'
import { describeImage } from '../files/describeImage'
import { listUnpushed } from '../git/history'
import type { Roots } from '../system/roots'
import { describeDiff } from './diffs'
import { type FileChange, findCommitChange, findWorkingChange } from './fileChange'
import type { Repositories } from './repository'
import type { Snapshots } from './snapshots/snapshots'
import { isSkipped } from './snapshots/turnStore'
import { createUndo, REDO, UNDO } from './snapshots/undo'
import { readBranchChanges, readChanges, toChangeList } from './status'

/** An image of this size still fits in one frame as base64. */
const MAX_IMAGE_BYTES = 2 * 1024 * 1024

interface Dependencies {
  roots: Roots
  repositories: Repositories
  snapshots: Snapshots
  isTurnWorkingIn: (folder: string) => boolean
}

export function createChangeFeature(dependencies: Dependencies): Feature<typeof changeCalls> {
  const { roots, repositories, snapshots, isTurnWorkingIn } = dependencies
  const { store } = snapshots
  const undo = createUndo(repositories, store, isTurnWorkingIn)

  async function findChange(params: Params<'git.diff'>): Promise<FileChange> {
    const { projectPath, path, oldPath = path, commitId, turnId, baseId } = params
    if (turnId) {
      // The bridge may since have been started with other roots.
      await roots.resolve(store.get(turnId).folder)
      return snapshots.findChange(turnId, path, oldPath)
    }

    const repository = await repositories.open(projectPath)
    const names = { name: await repository.nameOf(path), oldName: await repository.nameOf(oldPath) }

    if (commitId) return findCommitChange(repository, names, commitId)
    return findWorkingChange(repository, names, baseId)
  }

  return {
    handlers: {
      async 'git.status'({ projectPath }) {
        const repository = await repositories.find(projectPath)
        if (!repository) return {}

        const [changes, commits] = await Promise.all([
          readChanges(repository),
          listUnpushed(repository),
        ])
        const madeFiles = snapshots.listCreatedFiles()
        const files = changes.files.map((file) => {
          const realPath = join(repository.folder, relative(projectPath, file.path))
          return file.mark === 'added' ? { ...file, isFromTurn: madeFiles.has(realPath) } : file
        })
        return { repository: { ...changes, ...commits, files } }
      },

      'git.branchChanges': async ({ projectPath }) =>
        readBranchChanges(await repositories.open(projectPath)),

      'git.diff': async (params) =>
        describeDiff(params.path, await findChange(params), params.withText),

      async 'git.image'(params) {
        const bytes = await (await findChange(params))[params.side]?.()
        if (!bytes) throw new FarperchError('not_found', 'There is no such version of this image.')
        if (bytes.length > MAX_IMAGE_BYTES) {
          throw new FarperchError(
            'too_large',
            'This image is over 2 MB, which is too large to show.',
          )
        }

        return describeImage(bytes)
      },

      async 'agent.changes'({ projectPath, turnId }) {
        const folder = await roots.resolve(projectPath)
        const record = turnId
          ? store.get(turnId)
          : store.list().findLast((each) => each.folder === folder)
        if (record?.folder !== folder) return toChangeList([], false)

        const { sessionId, endedAt, isUndone, files, edits } = record
        const turn = { id: record.turnId, sessionId, endedAt, isUndone }
        return { ...toChangeList(files, edits.some(isSkipped)), turn }
      },

      'agent.previewUndo': ({ turnId }) => undo.preview(turnId, UNDO),
      'agent.previewRedo': ({ turnId }) => undo.preview(turnId, REDO),
      'agent.undo': ({ turnId }) => undo.apply(turnId, UNDO),
      'agent.redo': ({ turnId }) => undo.apply(turnId, REDO),
    },
    close: store.close,
  }
}
