import type { ActivityStore } from '../../stores/activityStore'
import { createGitStatusStore } from '../../stores/gitStatusStore'
import type { MacContext } from '../contexts'
import { createGitStatusService } from './gitStatusService'

interface Dependencies extends MacContext {
  activityStore: ActivityStore
}

export function openChanges(dependencies: Dependencies) {
  const gitStatusStore = createGitStatusStore()
  const gitStatuses = createGitStatusService({ ...dependencies, gitStatusStore })

  return { gitStatusStore, gitStatuses }
}
