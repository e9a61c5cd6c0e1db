import { hasCode, toFarperchError } from '@farperch/protocol'
import type { ReactNode } from 'react'

import { shownData } from '../../services/connection/queries'
import { FailureNotice } from '../ui/FailureNotice'
import { Loading } from '../ui/Loading'
import { OfflineNotice } from './OfflineNotice'

export interface QueryViewProps<Data> {
  query: { data?: Data; error: Error | null; isFetching: boolean; refetch: () => unknown }
  /** Names the data in the loading and error messages, such as "the file". */
  subject: string
  children: (data: Data) => ReactNode
}

/** Renders a query's data, or its loading, offline or error state. */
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
