import { useEffect } from 'react'

import { useConnection } from './useConnection'
import { type Loaded, useLoad } from './useLoad'

/** `useLoad` for data from the Mac. What failed for want of a link is tried again when there is one. */
export function useMacLoad<Data>(load: () => Promise<Data>): Loaded<Data> {
  const loaded = useLoad(load)
  const { offlineReason } = useConnection()
  const { reload } = loaded
  const canHeal = loaded.status === 'failed' && loaded.error.code === 'offline' && !offlineReason

  useEffect(() => {
    if (canHeal) reload()
  }, [canHeal, reload])

  return loaded
}
