import { type Commit, shortCommitId } from '@farperch/protocol'

// What "Ask about…" adds to a draft. Each ends where the user's question begins.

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
