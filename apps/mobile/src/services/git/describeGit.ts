import {
  type BranchState,
  type ChangedFile,
  type Commit,
  countOf,
  type FarperchError,
  type Result,
  shortCommitId,
} from '@farperch/protocol'

import { formatAgo } from '../common/format'
import { fileNameOf } from '../common/paths'

const WORDS_IN_SUGGESTED_NAME = 4
const PUNCTUATION_OR_SPACE = /[\s!-/:-@[-`{-~‘’“”—–…]+/

export function describeHead({ name, headId = '' }: BranchState): string {
  return name ?? `No branch · ${shortCommitId(headId)}`
}

/** Describes how far the branch is ahead of or behind its remote, as of the Mac's last fetch. */
export function describeSync({
  name,
  headId,
  operation,
  remotes,
  upstream,
  push,
}: BranchState): string {
  if (operation) return `A ${operation} is in progress`
  if (!name) return 'Create a branch to push'
  if (!headId) return 'No commits yet'
  if (remotes.length === 0) return 'No remote'

  const toPush = push?.commits ?? 0
  const toPull = upstream?.behind ?? 0
  if (toPush > 0 && toPull > 0) return `${toPush} to push · ${toPull} to pull`
  if (toPush > 0) return `${countOf(toPush, 'commit')} to push`
  if (toPull > 0) return `${countOf(toPull, 'commit')} to pull`

  return push && !push.isNew ? 'Nothing to push' : 'Not pushed yet'
}

/** Picks whether the branch's card offers Push or Pull. */
export function pickTransfer(state: BranchState): 'push' | 'pull' | undefined {
  const { name, headId, operation, remotes, upstream, push } = state
  if (operation || !name || !headId || remotes.length === 0) return undefined
  if (!push || push.commits > 0 || !upstream) return 'push'

  return push.isNew && upstream.behind === 0 ? 'push' : 'pull'
}

/** A commit's short id, its author and how long ago it was made. */
export function describeCommit({ id, author, committedAt }: Commit, now: number): string {
  return [shortCommitId(id), author, formatAgo(committedAt, now)].join(' · ')
}

export function describePush({ push }: BranchState, remote?: string): string {
  if (!remote) return 'Choose where to push this branch.'
  if (push?.remote !== remote) return `Only this branch goes to ${remote}.`
  if (push.commits === 0) return `Only this branch goes to ${remote}. It has no new commits.`

  const commits = countOf(push.commits, 'commit')
  return push.isNew
    ? `This creates the branch on ${remote}, with ${commits}. No other branch is sent.`
    : `This sends ${commits} to ${remote}. No other branch is sent.`
}

export function describePull({ upstream, commits }: Result<'git.pull'>): string {
  return commits === 0
    ? `${upstream} has nothing new.`
    : `Pulled ${countOf(commits, 'commit')} from ${upstream}.`
}

export function describeDiscard(files: ChangedFile[]): string {
  const newCount = files.filter(({ mark }) => mark === 'added').length
  const restores = `puts ${countOf(files.length - newCount, 'file')} back as last committed`
  const deletes = `deletes ${countOf(newCount, 'new file')}`
  if (newCount === 0) return `This ${restores}.`

  return newCount === files.length ? `This ${deletes}.` : `This ${restores}, and ${deletes}.`
}

/** Lists one name per line, and then how many of `count` are left out. */
export function listNames(names: string[], count: number): string {
  const more = count > names.length ? [`and ${count - names.length} more`] : []
  return [...names, ...more].join('\n')
}

/** "Tide.swift", or "3 files". */
export function describePaths(paths: string[]): string {
  const [only] = paths
  return only && paths.length === 1 ? fileNameOf(only) : countOf(paths.length, 'file')
}

/** Without the Mac's answer, the phone can't know that the attempt failed. */
export function toFailureTitle(attempt: string, { code }: FarperchError): string {
  return code === 'offline' ? 'No answer from the Mac' : `Couldn’t ${attempt}`
}

/** The bridge puts what git printed after its own sentence and a blank line. */
export function splitFailure({ message }: FarperchError): { sentence: string; output: string } {
  const [sentence = '', ...output] = message.split('\n\n')
  return { sentence, output: output.join('\n\n') }
}

/** "Sort the tides on load, please" becomes "sort-the-tides-on". */
export function suggestBranchName(prompt: string): string {
  const words = prompt.toLowerCase().split(PUNCTUATION_OR_SPACE).filter(Boolean)
  return words.slice(0, WORDS_IN_SUGGESTED_NAME).join('-')
}
