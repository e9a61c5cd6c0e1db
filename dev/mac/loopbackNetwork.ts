import type { Network } from '@farperch/bridge/src/discovery/network'

export const loopbackNetwork: Network = { interfaces: () => ({}) }
