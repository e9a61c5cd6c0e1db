import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { type ConnectionWords, describeConnection } from '../services/connection/describeConnection'
import { useApp } from './useApp'
import { useMac } from './useMac'

export function useConnection(): ConnectionWords & { macName: string } {
  const { macStore } = useApp()
  const { macId, connectionStore } = useMac()
  const macName = useStore(
    macStore,
    ({ macs }) => macs.find(({ id }) => id === macId)?.name ?? 'Your Mac',
  )
  const words = useStore(
    connectionStore,
    useShallow((state) => describeConnection(state, macName)),
  )

  return { ...words, macName }
}
