import { type Branch, FarperchError, type Params, type Result, shorten } from '@farperch/protocol'

import type { Repository } from '../changes/repository'
import {
  type Checkout,
  readHead,
  readLine,
  refuseDuringOperation,
  refuseToStrandCommits,
} from './checkout'
import { MAX_SUBJECT_LENGTH } from './history'
import { listRemotes } from './remotes'
import type { Explanations } from './userGit'

const MAX_LISTED_BRANCHES = 1000

const LOCAL = 'refs/heads/'
const FIELDS = ['refname', 'symref', 'HEAD', 'worktreepath', 'committerdate:unix', 'subject']

export const NEW_BRANCH_EXPLANATIONS: Explanations = [
  [/a branch named .* already exists/i, 'A branch of that name exists already.'],
  [
    /exists; cannot create/,
    'That name clashes with another branch’s, as `fix` does with `fix/tides`.',
  ],
]

const SWITCH_EXPLANATIONS: Explanations = [
  [
    /would be (overwritten|removed)|would lose untracked/,
    'Switching would overwrite uncommitted or ignored files. Commit, discard or move them first.',
  ],
  [/already (checked out|used by worktree)/, 'Another worktree has that branch checked out.'],
  [/invalid reference/, 'That branch no longer exists.'],
]

/** Lists local branches, then remote-only ones, each by most recent commit. */
export async function listBranches(repository: Repository): Promise<Result<'git.branches'>> {
  const format = `--format=${FIELDS.map((field) => `%(${field})%00`).join('')}`
  const [output, remotes] = await Promise.all([
    repository.git('for-each-ref', '--sort=-committerdate', format, LOCAL, 'refs/remotes/'),
    listRemotes(repository),
  ])

  const records = output.toString().split('\0\n').slice(0, -1)
  const all = records.flatMap((record): Branch[] => {
    const [ref = '', aliasOf, headMark, worktree, seconds, subject = ''] = record.split('\0')
    const remote = remotes.find((name) => ref.startsWith(`refs/remotes/${name}/`))
    const prefix = remote ? `refs/remotes/${remote}/` : LOCAL
    if (aliasOf || !ref.startsWith(prefix)) return []

    const isCurrent = headMark === '*'
    return [
      {
        name: ref.slice(prefix.length),
        remote,
        isCurrent,
        isInOtherWorktree: Boolean(worktree) && !isCurrent,
        subject: shorten(subject, MAX_SUBJECT_LENGTH),
        committedAt: Number(seconds) * 1000,
      },
    ]
  })

  const local = all.filter(({ remote }) => !remote)
  const localNames = new Set(local.map(({ name }) => name))
  const branches = [...local, ...all.filter(({ name }) => !localNames.has(name))]
  const listed = branches.slice(0, MAX_LISTED_BRANCHES)
  return { branches: listed, omittedBranches: branches.length - listed.length }
}

/** Also keeps a name from being read as an option, or as shorthand such as `@{-1}`. */
export async function checkBranchName({ git }: Repository, name: string): Promise<void> {
  const checked = await readLine(git, 'check-ref-format', '--branch', name).catch(() => undefined)
  if (checked === name && name !== '@') return

  throw new FarperchError(
    'bad_request',
    `Git doesn’t allow “${name}” as a branch’s name. Use letters, digits, hyphens and slashes, and start with a letter or digit.`,
  )
}

async function runSwitch(checkout: Checkout, branch: string, args: string[]): Promise<void> {
  try {
    // By default git overwrites an ignored file, such as `.env`, that the other branch has committed.
    await checkout.userGit(['switch', '--progress', '--no-overwrite-ignore', ...args], {
      explanations: [...SWITCH_EXPLANATIONS, ...NEW_BRANCH_EXPLANATIONS],
    })
  } catch (error) {
    // A failing post-checkout hook fails the command after the switch has happened.
    const hasSwitched = checkout.branch !== branch && (await readHead(checkout)).branch === branch
    if (!hasSwitched) throw error
  }
}

/** The new branch starts at HEAD, so no file changes. */
export async function createBranch(checkout: Checkout, branch: string): Promise<void> {
  refuseDuringOperation(checkout)
  await checkBranchName(checkout, branch)

  await runSwitch(checkout, branch, ['--no-track', '--create', branch])
}

export async function switchBranch(checkout: Checkout, { branch, remote }: Params<'git.switch'>) {
  refuseDuringOperation(checkout)
  await checkBranchName(checkout, branch)
  await refuseToStrandCommits(checkout)

  const target = remote
    ? ['--create', branch, '--track', `refs/remotes/${remote}/${branch}`]
    : ['--no-guess', branch]
  await runSwitch(checkout, branch, target)
}
