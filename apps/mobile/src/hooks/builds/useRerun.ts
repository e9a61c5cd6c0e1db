import { useStore } from 'zustand'

import { describeBlockingRun, describeOffline } from '../../services/builds/describeRun'
import { findBlockingRun, findRerun, mainPathOf, type Rerun } from '../../services/builds/runStates'
import type { RunRequest } from '../../types/builds'
import { useMac } from '../common/useMac'
import { useConnection } from '../connection/useConnection'

/** Returns why the request cannot start now, or undefined if it can. */
export function useRunBlocker(request: RunRequest): string | undefined {
  const { offlineReason } = useConnection()
  const blocking = useStore(useMac().builds.store, ({ runs }) => findBlockingRun(runs, request))
  if (offlineReason) return describeOffline(offlineReason, request.action)

  return blocking && describeBlockingRun(blocking)
}

export function useRerun(projectPath: string | null): Rerun | undefined {
  const mac = useMac()
  const projects = useStore(mac.projects.store, (state) => state.projects)
  // Every turn's card calls this, but only the latest passes a path and re-renders during a run.
  const runs = useStore(mac.builds.store, (state) => (projectPath ? state.runs : undefined))
  if (!runs || !projectPath) return undefined

  return findRerun(runs, projectPath, mainPathOf(projects, projectPath))
}
