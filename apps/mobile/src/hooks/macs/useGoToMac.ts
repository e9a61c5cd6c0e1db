import { useNavigation } from '@react-navigation/native'

import type { Mac } from '../../db/macTable'
import { useAction } from '../common/useAction'
import { useApp } from '../common/useApp'

/** Returns the tap handler for a paired Mac. It connects and shows Home, or opens the scanner. */
export function useGoToMac(): (mac: Mac) => void {
  const navigation = useNavigation()
  const { activeMac } = useApp()

  async function goTo({ id, bridgeId, name, needsPairing }: Mac): Promise<void> {
    const { open } = activeMac.store.getState()
    // Connect even if `needsPairing` is set, because a successful connection clears it.
    if (open?.macId !== id) return activeMac.switchTo(id)
    if (needsPairing) return navigation.navigate('Scanner', { mac: { bridgeId, name } })

    open.connection.tryNow()
    navigation.navigate('Home', undefined, { pop: true })
  }

  return useAction(goTo).run
}
