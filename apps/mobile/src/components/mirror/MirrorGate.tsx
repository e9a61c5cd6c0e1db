import { useFocusEffect } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { useConnection } from '../../hooks/useConnection'
import { useMac } from '../../hooks/useMac'
import { isSendingFrames } from '../../stores/mirrorStore'
import { OfflineNotice } from '../macs/OfflineNotice'
import { FailureNotice } from '../ui/FailureNotice'
import { PermissionNotice } from './PermissionAdvice'

/** Keeps frames coming while its screen is in front. When none can come, it says why instead. */
export function MirrorGate({ children }: { children: ReactNode }) {
  const { mirrorStore, mirrorFeed } = useMac()
  const { offlineReason } = useConnection()
  const feed = useStore(mirrorStore, (mirror) => mirror.feed)
  useFocusEffect(mirrorFeed.watch)

  if (offlineReason) return <OfflineNotice message="The screen comes back once it reconnects." />

  if (feed.status === 'denied' && !isSendingFrames(feed)) {
    return <PermissionNotice missing={feed.missingPermissions} />
  }

  if (feed.status === 'failed') {
    return (
      <FailureNotice
        title="Couldn’t show the screen"
        message={feed.reason}
        onRetry={mirrorFeed.restart}
      />
    )
  }

  return children
}
