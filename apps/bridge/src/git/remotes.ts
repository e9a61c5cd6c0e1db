import {
  type BranchState,
  countOf,
  FarperchError,
  type Params,
  type Result,
} from '@farperch/protocol'

import type { Repository } from '../changes/repository'
import {
  type Checkout,
  type Head,
  readHead,
  readLine,
  refuseDuringOperation,
  refuseOtherBranch,
} from './checkout'
import type { Explanations } from './userGit'

/** The remote of a branch whose upstream is another local branch. */
const THIS_REPOSITORY = '.'

const NEEDS_PASSWORD =
  /could not read (Username|Password)|Authentication failed|Permission denied \(|returned error: 40[13]/
const UNREACHABLE =
  /Could not resolve host|Connection (refused|timed out)|Failed to connect|not appear to be a git repository/

const explainTransfer = (remote: string): Explanations => [
  [
    NEEDS_PASSWORD,
    `${remote} wants a password or key that the Mac couldn’t give without asking. Sign in once at the Mac, so that its keychain or SSH agent keeps it.`,
  ],
  [
    /Host key verification failed/,
    `The Mac doesn’t trust the SSH key of ${remote} yet. Connect to it once at the Mac.`,
  ],
  [UNREACHABLE, `The Mac couldn’t reach ${remote}.`],
]

const explainPush = (remote: string, branch: string): Explanations => [
  [
    /\[rejected\].*(fetch first|non-fast-forward)/,
    `${remote} has commits on ${branch} that this Mac lacks. They need a merge or a rebase before you can push.`,
  ],
  [/\[remote rejected\]/, `${remote} rejected the push. The branch may be protected.`],
  ...explainTransfer(remote),
]

const MERGE_EXPLANATIONS: Explanations = [
  [
    /would be (overwritten|removed)|would lose untracked/,
    'The new commits clash with uncommitted or ignored files, so nothing was pulled. Commit, discard or move them first.',
  ],
]

export async function listRemotes({ git }: Repository): Promise<string[]> {
  return (await readLine(git, 'remote')).split('\n').filter(Boolean)
}

/** Reads a branch's upstream and push remote. Unset fields are empty strings. */
async function readTracking({ git }: Repository, branch: string) {
  const fields = [
    'upstream',
    'upstream:short',
    'upstream:track',
    'upstream:remotename',
    'push:remotename',
  ]
  const format = `--format=${fields.map((field) => `%(${field})`).join('%00')}`
  const line = await readLine(git, 'for-each-ref', '--count=1', format, `refs/heads/${branch}`)
  const [ref = '', name = '', track = '', remote = '', pushRemote = ''] = line.split('\0')

  const count = (side: string) => Number(new RegExp(`${side} (\\d+)`).exec(track)?.[1] ?? 0)
  const hasUpstream = ref !== '' && track !== '[gone]'
  const upstream = hasUpstream
    ? { name, ahead: count('ahead'), behind: count('behind') }
    : undefined
  return { ref, upstream, remote, pushRemote }
}

/** Returns undefined if there are several remotes and none is configured or named origin. */
function pickRemote(remotes: string[], configured: string): string | undefined {
  const only = remotes.length === 1 ? remotes[0] : undefined
  return [configured, 'origin'].find((name) => remotes.includes(name)) ?? only
}

const trackingRefOf = (remote: string, branch: string) => `refs/remotes/${remote}/${branch}`

/** Returns an empty string if the remote is not known to have the branch. */
const readPushedId = ({ git }: Repository, remote: string, branch: string) =>
  readLine(git, 'rev-parse', '--revs-only', trackingRefOf(remote, branch))

async function describePush(repository: Repository, remote: string, branch: string) {
  const { git } = repository
  const pushedId = await readPushedId(repository, remote, branch)
  const known = pushedId || `--remotes=${remote}`
  const commits = Number(await readLine(git, 'rev-list', '--count', 'HEAD', '--not', known, '--'))

  return { remote, commits, isNew: pushedId === '' }
}

/** Never contacts a remote, so the counts are as of the last fetch or push. */
export async function readBranchState(repository: Repository, head: Head): Promise<BranchState> {
  const { headId } = repository
  const { branch: name, operation } = head
  if (!name || !headId) return { name, headId, operation, remotes: await listRemotes(repository) }

  const [remotes, { upstream, pushRemote }] = await Promise.all([
    listRemotes(repository),
    readTracking(repository, name),
  ])
  const remote = pickRemote(remotes, pushRemote)
  const push = remote ? await describePush(repository, remote, name) : undefined

  return { name, headId, operation, remotes, upstream, push }
}

function requireBranch({ branch, headId }: Checkout): string {
  if (!branch) throw new FarperchError('conflict', 'No branch is checked out. Create one first.')
  if (!headId) throw new FarperchError('conflict', `${branch} has no commits yet.`)

  return branch
}

async function requireRemotes(checkout: Checkout): Promise<string[]> {
  const remotes = await listRemotes(checkout)
  if (remotes.length > 0) return remotes

  throw new FarperchError(
    'rejected',
    'This repository has no remote. Add one with `git remote add`.',
  )
}

async function fetchFrom({ userGit }: Checkout, remote: string): Promise<void> {
  await userGit(['fetch', '--progress', '--', remote], {
    explanations: explainTransfer(remote),
    failure: `Git couldn’t fetch from ${remote}.`,
  })
}

/** Fetches from the branch's remote, or from every remote if that is ambiguous. */
export async function fetchRemote(checkout: Checkout): Promise<void> {
  const remotes = await requireRemotes(checkout)
  const tracking = checkout.branch ? await readTracking(checkout, checkout.branch) : undefined
  const picked = pickRemote(remotes, tracking?.remote ?? '')

  for (const remote of picked ? [picked] : remotes) await fetchFrom(checkout, remote)
}

/** Only fast-forwards. `beforeMerge` may throw, since a turn can start during a slow fetch. */
export async function pull(
  checkout: Checkout,
  params: Params<'git.pull'>,
  beforeMerge: () => void,
): Promise<Result<'git.pull'>> {
  refuseDuringOperation(checkout)
  refuseOtherBranch(checkout, params.branch)

  const branch = requireBranch(checkout)
  const { remote } = await readTracking(checkout, branch)
  if (remote !== '' && remote !== THIS_REPOSITORY) await fetchFrom(checkout, remote)

  const { ref, upstream } = await readTracking(checkout, branch)
  if (!upstream) {
    throw new FarperchError('conflict', `${branch} has no upstream to pull from. Push it first.`)
  }

  const { name, ahead, behind } = upstream
  if (behind === 0) return { upstream: name, commits: 0 }
  if (ahead > 0) {
    throw new FarperchError(
      'rejected',
      `${branch} has ${countOf(ahead, 'commit')} of its own and ${name} has ${behind}, so they need a merge or a rebase. Nothing was pulled.`,
    )
  }

  // The merge moves whichever branch is checked out, and that can change during a slow fetch.
  refuseOtherBranch(await readHead(checkout), branch)
  beforeMerge()
  const safely = ['--ff-only', '--no-squash', '--no-autostash', '--no-overwrite-ignore']
  await checkout.userGit(['merge', '--progress', '--no-stat', ...safely, ref], {
    explanations: MERGE_EXPLANATIONS,
  })
  return { upstream: name, commits: behind }
}

/** Pushes only this branch, to the remote branch of the same name, whatever the config says. */
export async function push(
  checkout: Checkout,
  params: Params<'git.push'>,
): Promise<Result<'git.push'>> {
  refuseDuringOperation(checkout)
  refuseOtherBranch(checkout, params.branch)

  const branch = requireBranch(checkout)
  if (params.headId !== undefined && params.headId !== checkout.headId) {
    throw new FarperchError(
      'conflict',
      `Nothing was pushed, because the commits on ${branch} are no longer those that you saw. Look again first.`,
    )
  }

  const [remotes, tracking] = await Promise.all([
    requireRemotes(checkout),
    readTracking(checkout, branch),
  ])
  const remote = params.remote ?? pickRemote(remotes, tracking.pushRemote)
  if (!remote || !remotes.includes(remote)) {
    throw new FarperchError('bad_request', `Choose a remote to push to: ${remotes.join(', ')}.`)
  }

  // A branch made from origin/main tracks it until the first push. In a fork, the upstream is kept.
  const isNew = (await readPushedId(checkout, remote, branch)) === ''
  const setsUpstream =
    !tracking.upstream || (isNew && [remote, THIS_REPOSITORY].includes(tracking.remote))

  const ref = `refs/heads/${branch}`
  const settings = [
    ...['-c', `remote.${remote}.mirror=false`],
    // A shallow or single-branch clone would otherwise not record that the branch was pushed.
    ...['-c', `remote.${remote}.fetch=+${ref}:${trackingRefOf(remote, branch)}`],
  ]
  const onlyThisBranch = ['--no-follow-tags', '--recurse-submodules=check']
  const options = ['--progress', ...onlyThisBranch, ...(setsUpstream ? ['--set-upstream'] : [])]

  await checkout.userGit([...settings, 'push', ...options, '--', remote, `${ref}:${ref}`], {
    explanations: explainPush(remote, branch),
    failure: `Git or one of its hooks stopped the push to ${remote}.`,
  })
  return { remote, branch }
}
