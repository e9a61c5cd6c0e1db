import type { Emit } from './script'

export function createDiscoveryScript(_emit: Emit) {
  return { handlers: {} }
}
