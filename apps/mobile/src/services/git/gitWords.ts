import {
  type BranchState,
  countOf,
  FarperchError,
  type Result,
  shortCommitId,
} from '@farperch/protocol'

import { fileNameOf } from '../common/paths'

const WORDS_IN_SUGGESTED_NAME = 4
const PUNCTUATION_OR_SPACE = /[\s!-/:-@[-`{-~‘’“”—–…]+/

export function nameHead({ name, headId = '' }: BranchState): string {
  return name ?? `No branch · ${shortCommitId(headId)}`
}

/** How the branch stands with its remote, as of the Mac's last fetch. */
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

/** The one transfer that the branch's card offers. */
export function pickTransfer(state: BranchState): 'push' | 'pull' | undefined {
  const { name, headId, operation, remotes, upstream, push } = state
  if (operation || !name || !headId || remotes.length === 0) return undefined
  if (!push || push.commits > 0 || !upstream) return 'push'

  return push.isNew && upstream.behind === 0 ? 'push' : 'pull'
}

export function describePull({ upstream, commits }: Result<'git.pull'>): string {
  return commits === 0
    ? `${upstream} has nothing new.`
    : `Pulled ${countOf(commits, 'commit')} from ${upstream}.`
}

/** "Tide.swift", or "3 files". */
export function nameFiles(paths: string[]): string {
  const [only] = paths
  return only && paths.length === 1 ? fileNameOf(only) : countOf(paths.length, 'file')
}

/** The bridge puts what git printed after its own sentence and a blank line. */
export function splitFailure({ message }: FarperchError): { sentence: string; output: string } {
  const [sentence = '', ...output] = message.split('\n\n')
  return { sentence, output: output.join('\n\n') }
}

/** "Sort the tides on load, please" gives "sort-the-tides-on". */
export function suggestBranchName(prompt: string): string {
  const words = prompt.toLowerCase().split(PUNCTUATION_OR_SPACE).filter(Boolean)
  return words.slice(0, WORDS_IN_SUGGESTED_NAME).join('-')
}
