import type { FarperchError, Offer } from '@farperch/protocol'
import { useStore } from 'zustand'

import { useMac } from './useMac'
import { useMacLoad } from './useMacLoad'

interface LoadedOffer {
  offer?: Offer
  error?: FarperchError
  reload: () => void
}

/** Opens the current chat on the Mac, and follows what its agent offers. */
export function useOffer(): LoadedOffer {
  const { chatOptions, chatOptionStore } = useMac()
  const opened = useMacLoad(chatOptions.open)
  const offer = useStore(chatOptionStore, (state) => state.offer)
  const error = opened.status === 'failed' && !opened.isReloading ? opened.error : undefined

  return { offer, error, reload: opened.reload }
}
