import type { LogLine } from '@farperch/protocol'
import { useCallback } from 'react'
import { useStore } from 'zustand'

import { type Loaded, useLoad } from './useLoad'
import { useMac } from './useMac'

/** The live log while the run is the one being followed, and the saved one otherwise. */
export function useBuildLog(runId: string): Loaded<LogLine[]> {
  const { builds, liveLogStore } = useMac()
  const liveLines = useStore(liveLogStore, (log) => (log.runId === runId ? log.lines : undefined))
  const isLive = liveLines !== undefined
  const saved = useLoad(
    useCallback(async () => (isLive ? [] : builds.readLog(runId)), [builds, runId, isLive]),
  )

  return isLive ? { ...saved, status: 'ready', data: liveLines } : saved
}
