import { join, relative } from 'node:path'

import { type changeCalls, FarperchError, type Params } from '@farperch/protocol'

import type { Feature } from '../feature'
import { describeImage } from '../files/describeImage'
import { listUnpushed } from '../git/history'
import { describeDiff } from './diffs'
import { type FileChange, findCommitChange, findWorkingChange } from './fileChange'
import { findRepository, type GitContext, requireRepository } from './repository'
import type { Snapshots } from './snapshots/snapshots'
import { readBranchChanges, readChanges } from './status'

/** As base64, such an image still fits in one frame. */
const MAX_IMAGE_BYTES = 2 * 1024 * 1024

export function createChangeFeature(
  context: GitContext,
  snapshots: Snapshots,
): Feature<typeof changeCalls> {
  async function findChange(params: Params<'git.diff'>): Promise<FileChange> {
    const { projectPath, path, oldPath = path, commitId, turnId, baseId } = params
    if (turnId) return snapshots.findChange(turnId, path, oldPath)

    const repository = await requireRepository(context, projectPath)
    const names = { name: await repository.nameOf(path), oldName: await repository.nameOf(oldPath) }

    if (commitId) return findCommitChange(repository, names, commitId)
    return findWorkingChange(repository, names, baseId)
  }

  return {
    handlers: {
      async 'git.status'({ projectPath }) {
        const repository = await findRepository(context, projectPath)
        if (!repository) return {}

        const [changes, commits] = await Promise.all([
          readChanges(repository),
          listUnpushed(repository),
        ])
        const madeFiles = snapshots.listMadeFiles()
        const files = changes.files.map((file) => {
          const realPath = join(repository.folder, relative(projectPath, file.path))
          return file.mark === 'added' ? { ...file, isFromTurn: madeFiles.has(realPath) } : file
        })
        return { repository: { ...changes, ...commits, files } }
      },

      'git.branchChanges': async ({ projectPath }) =>
        readBranchChanges(await requireRepository(context, projectPath)),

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
    },
  }
}
