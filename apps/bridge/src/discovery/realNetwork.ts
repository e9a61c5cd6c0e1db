import { networkInterfaces } from 'node:os'

import type { Network } from './network'

export const realNetwork: Network = { interfaces: networkInterfaces }
