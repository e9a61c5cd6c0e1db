import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'

import { projectKey } from '../../services/connection/queries'
import { useMac } from '../common/useMac'

/** Polled, because a commit or a branch switch made on the Mac sends no event. */
const POLL_INTERVAL_MS = 5000

export function useBranchState(projectPath: string, { isPolled = false } = {}) {
  const { git } = useMac()
  return useQuery({
    queryKey: projectKey(projectPath, 'branch'),
    queryFn: () => git.fetchBranchState(projectPath),
    enabled: useIsFocused(),
    refetchInterval: isPolled && POLL_INTERVAL_MS,
  })
}
