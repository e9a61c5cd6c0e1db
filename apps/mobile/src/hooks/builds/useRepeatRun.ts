import { useStore } from 'zustand'

import { findBlockingRun, findRunToRepeat } from '../../services/builds/runStates'
import { describeBlockingRun, describeOffline } from '../../services/builds/runWords'
import type { RunRequest } from '../../types/builds'
import { useMac } from '../common/useMac'
import { useConnection } from '../connection/useConnection'

/** Why a request cannot start now, if it cannot. */
export function useRunObstacle(request: RunRequest): string | undefined {
  const { offlineReason } = useConnection()
  const blocking = useStore(useMac().builds.store, ({ runs }) => findBlockingRun(runs, request))
  if (offlineReason) return describeOffline(offlineReason, request.action)

  return blocking && describeBlockingRun(blocking)
}

export function useRunToRepeat(projectPath: string | null) {
  return useStore(useMac().builds.store, ({ runs }) =>
    projectPath === null ? undefined : findRunToRepeat(runs, projectPath),
  )
}
