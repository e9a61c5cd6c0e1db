import type { ReactNode } from 'react'

import type { Loaded } from '../../hooks/useLoad'
import { FailureNotice } from '../ui/FailureNotice'
import { Loading } from '../ui/Loading'
import { OfflineNotice } from './OfflineNotice'

interface Props<Data> {
  loaded: Loaded<Data>
  /** Such as "the file" or "the changes". */
  subject: string
  children: (data: Data) => ReactNode
}

/** The loading, offline and failed states of anything that `useMacLoad` fetches. */
export function FromMac<Data>({ loaded, subject, children }: Props<Data>) {
  if (loaded.status === 'ready') return children(loaded.data)
  if (loaded.status === 'loading' || loaded.isReloading) {
    return <Loading label={`Loading ${subject}`} />
  }
  if (loaded.error.code === 'offline') {
    return <OfflineNotice message={`Farperch loads ${subject} once it reconnects.`} />
  }

  return (
    <FailureNotice
      title={`Couldn’t load ${subject}`}
      message={loaded.error.message}
      onRetry={loaded.reload}
    />
  )
}
