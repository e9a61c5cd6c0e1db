import type { Params } from '@farperch/protocol'

import type { Connection } from '../connection/connection'

export function createChangeService({ connection }: { connection: Connection }) {
  return {
    fetchStatus: (projectPath: string) => connection.call('git.status', { projectPath }),
    fetchDiff: (params: Params<'git.diff'>) => connection.call('git.diff', params),
  }
}
