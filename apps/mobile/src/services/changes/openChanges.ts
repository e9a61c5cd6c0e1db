import { toFarperchError } from '@farperch/protocol'

import type { ActivityStore } from '../../stores/activityStore'
import { createGitStatusStore, type GitStatusEntry } from '../../stores/gitStatusStore'
import type { MacContext } from '../contexts'

export function openChanges({
  connection,
  activityStore,
}: MacContext & { activityStore: ActivityStore }) {
  const gitStatusStore = createGitStatusStore()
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
  async function refreshGitStatus(projectPath: string): Promise<void> {
    if (gitStatusStore.getState()[projectPath]?.isRefreshing) return

    const editsBefore = countEdits(projectPath)
    update(projectPath, { isRefreshing: true })
    update(projectPath, { ...(await ask(projectPath)), isRefreshing: false })

    if (countEdits(projectPath) !== editsBefore) await refreshGitStatus(projectPath)
  }

  return { gitStatusStore, refreshGitStatus }
}
