import type { pairingCalls } from '@farperch/protocol'

import type { HandlersFor } from '../server/handlers'

export function createPairingHandlers(
  revoke: (phoneId: string) => Promise<void>,
): HandlersFor<typeof pairingCalls> {
  return {
    async 'bridge.unpair'(_params, peer) {
      await revoke(peer.phoneId)
      return {}
    },
  }
}
