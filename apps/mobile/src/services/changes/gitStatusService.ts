import { toFarperchError } from '@farperch/protocol'

import type { ActivityStore } from '../../stores/activityStore'
import type { GitStatusEntry, GitStatusStore } from '../../stores/gitStatusStore'
import type { Connection } from '../connection/connection'

interface Dependencies {
  connection: Connection
  activityStore: ActivityStore
  gitStatusStore: GitStatusStore
}

export function createGitStatusService({
  connection,
  activityStore,
  gitStatusStore,
}: Dependencies) {
  const countEdits = (projectPath: string) => activityStore.getState().editCounts[projectPath]

  function update(projectPath: string, changes: GitStatusEntry): void {
    gitStatusStore.setState((state) => ({ [projectPath]: { ...state[projectPath], ...changes } }))
  }

  async function ask(projectPath: string): Promise<Partial<GitStatusEntry>> {
    try {
      return { answer: await connection.call('git.status', { projectPath }), error: undefined }
    } catch (thrown) {
      const error = toFarperchError(thrown)
      return error.code === 'offline' ? { error } : { error, answer: undefined }
    }
  }

  /** All who ask meanwhile share one call. It never rejects: a failure goes in the store. */
  async function refresh(projectPath: string): Promise<void> {
    if (gitStatusStore.getState()[projectPath]?.isRefreshing) return

    const editsBefore = countEdits(projectPath)
    update(projectPath, { isRefreshing: true })
    update(projectPath, { ...(await ask(projectPath)), isRefreshing: false })

    if (countEdits(projectPath) !== editsBefore) await refresh(projectPath)
  }

  return { refresh }
}
