import { useFocusEffect } from '@react-navigation/native'
import MonitorX from 'lucide-react-native/icons/monitor-x'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { useConnection } from '../../hooks/useConnection'
import { useMac } from '../../hooks/useMac'
import { isSendingFrames } from '../../stores/mirrorStore'
import { OfflineNotice } from '../macs/OfflineNotice'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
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
      <Notice icon={MonitorX} tone="failed" title="Couldn’t show the screen" message={feed.reason}>
        <Button label="Retry" icon={RotateCw} onPress={mirrorFeed.restart} />
      </Notice>
    )
  }

  return children
}
