import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { useMac } from '../common/useMac'

/** The live log while the run is being followed, and the saved one otherwise. */
export function useBuildLog(runId: string) {
  const { builds } = useMac()
  const liveLines = useStore(builds.liveLogStore, (logs) => logs[runId])
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['savedLog', runId],
    queryFn: () => builds.readLog(runId),
    enabled: liveLines === undefined,
  })

  return { data: liveLines ?? data, error, isFetching, refetch }
}
