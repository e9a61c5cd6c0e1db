import RotateCw from 'lucide-react-native/icons/rotate-cw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import type { Loaded } from '../../hooks/useLoad'
import { Button } from '../ui/Button'
import { Loading } from '../ui/Loading'
import { Notice } from '../ui/Notice'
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
  if (loaded.status === 'loading' || loaded.isReloading)
    return <Loading label={`Loading ${subject}`} />
  if (loaded.error.code === 'offline')
    return <OfflineNotice message={`Farperch loads ${subject} once it reconnects.`} />

  return (
    <Notice
      icon={TriangleAlert}
      tone="failed"
      title={`Couldn’t load ${subject}`}
      message={loaded.error.message}
    >
      <Button label="Retry" icon={RotateCw} onPress={loaded.reload} />
    </Notice>
  )
}
