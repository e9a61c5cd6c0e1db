import { type changeCalls, FarperchError, gitCalls } from '@farperch/protocol'

import type { Feature } from '../feature'
import { readCommit } from '../git/history'
import { readDiff } from './diffs'
import { findRepository, type GitContext, type Repository } from './repository'
import { readStatus } from './status'

export function createChangeFeature(
  context: GitContext,
): Feature<typeof changeCalls & typeof gitCalls> {
  async function requireRepository(projectPath: string): Promise<Repository> {
    const repository = await findRepository(context, projectPath)
    if (!repository) throw new FarperchError('not_found', 'This project isn’t under git.')

    return repository
  }

  return {
    handlers: {
      async 'git.status'({ projectPath }) {
        const repository = await findRepository(context, projectPath)
        return { repository: repository && (await readStatus(repository)) }
      },
      'git.show': async ({ projectPath, commitId }) =>
        readCommit(await requireRepository(projectPath), commitId),
      'git.diff': async (params) => readDiff(await requireRepository(params.projectPath), params),
    },
  }
}
