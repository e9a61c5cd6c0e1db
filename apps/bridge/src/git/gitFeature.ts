import { createWorkQueue, FarperchError, type gitCalls } from '@farperch/protocol'

import type { Repositories } from '../changes/repository'
import type { Feature } from '../feature'
import { sweepDaily } from '../storage/expiry'
import type { Processes } from '../system/processes'
import { isWithin, type Roots } from '../system/roots'
import { createBranch, listBranches, switchBranch } from './branches'
import { type Checkout, readHead } from './checkout'
import { createCommitter } from './commit'
import { createDiscardArchive } from './discardArchive'
import { discardFiles, undoDiscard } from './discards'
import { readCommit, readHistory } from './history'
import { fetchRemote, pull, push, readBranchState } from './remotes'
import { createUserGit } from './userGit'
import { addWorktree, readWorktreeContents, removeWorktree } from './worktrees'

interface Dependencies {
  repositories: Repositories
  processes: Processes
  roots: Roots
  dataFolder: string
  isTurnWorkingIn: (folder: string) => boolean
  isRunActiveIn: (folder: string) => boolean
}

export async function createGitFeature(
  dependencies: Dependencies,
): Promise<Feature<typeof gitCalls>> {
  const { repositories, processes, roots, dataFolder, isTurnWorkingIn, isRunActiveIn } =
    dependencies
  const { open, requireGit } = repositories
  const queues = new Map<string, ReturnType<typeof createWorkQueue>>()
  const commitOnce = createCommitter()
  const discards = createDiscardArchive(dataFolder)

  /** Changes to one project run one at a time, so a retry waits for the original call. */
  async function change<Outcome>(
    projectPath: string,
    work: (checkout: Checkout) => Promise<Outcome>,
  ) {
    const folder = await roots.resolve(projectPath)
    const queue = queues.get(folder) ?? createWorkQueue()
    queues.set(folder, queue)

    return queue.add(async () => {
      const repository = await open(projectPath)
      const userGit = createUserGit(processes, await requireGit(), repository.top)
      return work({ ...repository, ...(await readHead(repository)), userGit })
    })
  }

  /** Like `change`, for a call with an empty result. */
  async function act(projectPath: string, work: (checkout: Checkout) => Promise<void>) {
    await change(projectPath, work)
    return {}
  }

  /** A change to the files during a turn would count as that turn's, and be undone with it. */
  function refuseDuringTurn(folder: string): void {
    if (!isTurnWorkingIn(folder)) return

    throw new FarperchError('busy', 'An agent is working in this project. Wait for it, or stop it.')
  }

  /** Switching, pulling and removing a worktree rewrite files all over the repository. */
  function refuseUnlessRewritable({ top }: Checkout): void {
    if (!roots.folders.some((root) => isWithin(root, top))) {
      throw new FarperchError(
        'forbidden',
        `That would change files outside the folders that the bridge shares. Add ${top} with \`--root\`.`,
      )
    }
    refuseDuringTurn(top)
  }

  return {
    handlers: {
      'git.show': async ({ projectPath, commitId }) =>
        readCommit(await open(projectPath), commitId),
      'git.log': async (params) => readHistory(await open(params.projectPath), params),
      async 'git.branch'({ projectPath }) {
        const repository = await open(projectPath)
        return readBranchState(repository, await readHead(repository))
      },
      'git.branches': async ({ projectPath }) => listBranches(await open(projectPath)),
      'git.discards': async ({ projectPath }) =>
        discards.list(await open(projectPath), projectPath),
      'git.worktree': async ({ projectPath }) => readWorktreeContents(await open(projectPath)),

      'git.commit': (params) =>
        change(params.projectPath, async (checkout) => ({
          commitId: await commitOnce(checkout, params),
        })),
      'git.discard': (params) =>
        change(params.projectPath, async (checkout) => {
          refuseDuringTurn(checkout.folder)
          return { discardId: await discardFiles(checkout, discards, params) }
        }),
      'git.undoDiscard': ({ projectPath, discardId }) =>
        act(projectPath, (checkout) => {
          refuseDuringTurn(checkout.folder)
          return undoDiscard(checkout, discards, discardId)
        }),
      'git.createBranch': ({ projectPath, branch }) =>
        act(projectPath, (checkout) => createBranch(checkout, branch)),
      'git.switch': (params) =>
        act(params.projectPath, (checkout) => {
          refuseUnlessRewritable(checkout)
          return switchBranch(checkout, params)
        }),
      'git.fetch': ({ projectPath }) => act(projectPath, fetchRemote),
      'git.pull': (params) =>
        change(params.projectPath, (checkout) =>
          pull(checkout, params, () => refuseUnlessRewritable(checkout)),
        ),
      'git.push': (params) => change(params.projectPath, (checkout) => push(checkout, params)),
      'git.addWorktree': ({ projectPath, branch }) =>
        change(projectPath, async (checkout) => ({
          projectPath: await addWorktree(checkout, roots, branch),
        })),
      'git.removeWorktree': ({ projectPath, version }) =>
        act(projectPath, (checkout) => {
          refuseUnlessRewritable(checkout)
          if (isRunActiveIn(checkout.top)) {
            throw new FarperchError(
              'busy',
              'A build or a script is running in this worktree. Stop it first.',
            )
          }
          return removeWorktree(checkout, version)
        }),
    },
    close: await sweepDaily(discards.removeExpired),
  }
}
