import type { networkInterfaces } from 'node:os'

export interface Network {
  interfaces: typeof networkInterfaces
}
