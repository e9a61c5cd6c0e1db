import type { Result } from '@farperch/protocol'
import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useStore } from 'zustand'

import { useConnection } from './useConnection'
import type { Loaded } from './useLoad'
import { useMac } from './useMac'

/** Asks again when its screen comes into view, when the link returns and when an agent edits. */
export function useGitStatus(projectPath: string): Loaded<Result<'git.status'>> {
  const { gitStatusStore, gitStatuses, activityStore } = useMac()
  const entry = useStore(gitStatusStore, (state) => state[projectPath])
  const editCount = useStore(activityStore, ({ editCounts }) => editCounts[projectPath])
  const isOnline = !useConnection().offlineReason
  const isFocused = useIsFocused()

  useEffect(() => {
    if (isFocused) void gitStatuses.refresh(projectPath)
  }, [gitStatuses, projectPath, isFocused, isOnline, editCount])

  const reloading = {
    reload: () => void gitStatuses.refresh(projectPath),
    isReloading: entry?.isRefreshing ?? false,
  }
  if (entry?.answer) return { status: 'ready', data: entry.answer, ...reloading }
  if (entry?.error) return { status: 'failed', error: entry.error, ...reloading }

  return { status: 'loading', ...reloading }
}
