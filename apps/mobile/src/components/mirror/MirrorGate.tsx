import type { ScreenSource } from '@farperch/protocol'
import { useFocusEffect } from '@react-navigation/native'
import { type ReactNode, useCallback } from 'react'
import { useStore } from 'zustand'

import { useKeepAwake } from '../../hooks/common/useKeepAwake'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { isSendingFrames } from '../../stores/mirrorStore'
import { OfflineNotice } from '../connection/OfflineNotice'
import { FailureNotice } from '../ui/FailureNotice'
import { PermissionNotice } from './PermissionAdvice'

/** Streams frames while the screen is focused. Shows a notice when offline, denied or failed. */
export function MirrorGate({ source, children }: { source: ScreenSource; children: ReactNode }) {
  const { mirror } = useMac()
  const { offlineReason } = useConnection()
  const feed = useStore(mirror.store, (mirror) => mirror.feed)
  useKeepAwake(isSendingFrames(feed))
  useFocusEffect(useCallback(() => mirror.feed.watch(source), [mirror.feed, source]))

  if (offlineReason) return <OfflineNotice message="The screen comes back once it reconnects." />

  if (feed.status === 'denied' && !isSendingFrames(feed)) {
    return <PermissionNotice missing={feed.missingPermissions} />
  }

  if (feed.status === 'failed') {
    return (
      <FailureNotice
        title={`Couldn’t show the ${source.kind === 'window' ? 'window' : 'screen'}`}
        message={feed.reason}
        onRetry={mirror.feed.restart}
      />
    )
  }

  return children
}
