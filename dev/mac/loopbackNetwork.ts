import type { Network } from '@farperch/bridge/src/discovery/network'

/** A Mac that is on no network, so that neither the demo nor a test can send multicast. */
export const loopbackNetwork: Network = {
  interfaces: () => ({}),
  isBlocked: () => Promise.resolve(false),
  advertise() {
    throw new Error('There is no network to advertise on')
  },
}
