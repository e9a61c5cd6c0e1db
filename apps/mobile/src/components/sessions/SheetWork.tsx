import type { ReactNode } from 'react'

import type { Loaded } from '../../hooks/useLoad'
import { Loading } from '../ui/Loading'
import { RetryButton } from '../ui/RetryButton'
import { Sentence } from '../ui/Sentence'

interface Props<Data> {
  loaded: Loaded<Data>
  /** What is being done. */
  label: string
  children?: (data: Data) => ReactNode
}

/** The progress and the failure of work that starts when a sheet opens. */
export function SheetWork<Data>({ loaded, label, children }: Props<Data>) {
  if (loaded.status === 'ready') return children?.(loaded.data)
  if (loaded.status === 'loading' || loaded.isReloading) return <Loading label={label} />

  return (
    <>
      <Sentence role="alert" tone="failed">
        {loaded.error.message}
      </Sentence>
      <RetryButton onPress={loaded.reload} />
    </>
  )
}
