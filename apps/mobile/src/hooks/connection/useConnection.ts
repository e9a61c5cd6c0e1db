import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import {
  type ConnectionDescription,
  describeConnection,
} from '../../services/connection/describeConnection'
import { useApp } from '../common/useApp'
import { useMac } from '../common/useMac'

export function useConnection(): ConnectionDescription & { macName: string } {
  const { macs, macDiscovery } = useApp()
  const { macId, connectionStore } = useMac()
  const macName = useStore(
    macs.store,
    (state) => state.macs.find(({ id }) => id === macId)?.name ?? 'Your Mac',
  )
  const isDenied = useStore(macDiscovery.store, (nearby) => nearby.isDenied)
  const description = useStore(
    connectionStore,
    useShallow((state) => describeConnection(state, macName, isDenied)),
  )

  return { ...description, macName }
}
