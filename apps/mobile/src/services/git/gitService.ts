import type { Connection } from '../connection/connection'

export function createGitService({ connection }: { connection: Connection }) {
  return {
    fetchCommit: (projectPath: string, commitId: string) =>
      connection.call('git.show', { projectPath, commitId }),
  }
}
