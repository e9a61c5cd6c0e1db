import { useNavigation } from '@react-navigation/native'

import type { Mac } from '../../db/macTable'
import { useAction } from '../common/useAction'
import { useApp } from '../common/useApp'

/** What a tap on a paired Mac does: it connects and shows Home, or asks for a new code. */
export function useGoToMac(): (mac: Mac) => void {
  const navigation = useNavigation()
  const { activeMac } = useApp()

  async function goTo({ id, bridgeId, name, needsPairing }: Mac): Promise<void> {
    const { open } = activeMac.store.getState()
    // Even a Mac that is marked is tried first, since a good connection clears the mark.
    if (open?.macId !== id) return activeMac.switchTo(id)
    if (needsPairing) return navigation.navigate('Scanner', { mac: { bridgeId, name } })

    open.connection.tryNow()
    navigation.navigate('Home', undefined, { pop: true })
  }

  return useAction(goTo).run
}
