import { type Commit, shortCommitId } from '@farperch/protocol'

import { findLanguageOfFile } from '../../code/languages'
import { describeRange, type LineRange, readRange } from './selection'

// What "Ask about…" adds to a draft. Each ends where the user's question begins.

/** Longer code is only pointed at. The agent can read it, and the draft keeps room for the question. */
const MAX_QUOTED_LENGTH = 2000

function findFence(code: string): string {
  let fence = '```'
  while (code.includes(fence)) fence += '`'
  return fence
}

export function mentionLines(name: string, lines: string[], range: LineRange): string {
  const place = `In ${name}, ${describeRange(range)}:`
  const code = readRange(lines, range)
  if (code.length > MAX_QUOTED_LENGTH) return `${place} `

  const fence = findFence(code)
  return `${place}\n${fence}${findLanguageOfFile(name)?.id ?? ''}\n${code}\n${fence}\n`
}

export function mentionFile(name: string): string {
  return `In ${name}: `
}

export function mentionChange(name: string, commitId?: string): string {
  return commitId
    ? `About the change to ${name} in commit ${shortCommitId(commitId)}: `
    : `About the uncommitted change to ${name}: `
}

export function mentionCommit({ id, subject }: Commit): string {
  return `About commit ${shortCommitId(id)} (${subject}): `
}
