import { type Commit, shortCommitId } from '@farperch/protocol'

// What "Ask about…" adds to a draft. Each ends where the user's question begins.

export function mentionFile(name: string): string {
  return `In ${name}: `
}

export function mentionCommit({ id, subject }: Commit): string {
  return `About commit ${shortCommitId(id)} (${subject}): `
}
