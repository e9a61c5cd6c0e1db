import { hasCode, toFarperchError } from '@farperch/protocol'
import type { ReactNode } from 'react'

import { shownData } from '../../services/connection/queries'
import { FailureNotice } from '../ui/FailureNotice'
import { Loading } from '../ui/Loading'
import { OfflineNotice } from './OfflineNotice'

export interface QueryViewProps<Data> {
  query: { data?: Data; error: Error | null; isFetching: boolean; refetch: () => unknown }
  /** Such as "the file" or "the changes". */
  subject: string
  children: (data: Data) => ReactNode
}

/** The loading, offline and failed states of a query to the Mac. */
export function QueryView<Data>({ query, subject, children }: QueryViewProps<Data>) {
  const data = shownData(query)
  if (data !== undefined) return children(data)
  if (!query.error || query.isFetching) return <Loading label={`Loading ${subject}`} />
  if (hasCode(query.error, 'offline')) {
    return <OfflineNotice message={`Farperch loads ${subject} once it reconnects.`} />
  }

  return (
    <FailureNotice
      title={`Couldn’t load ${subject}`}
      message={toFarperchError(query.error).message}
      onRetry={() => void query.refetch()}
    />
  )
}
