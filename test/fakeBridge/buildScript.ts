import type { Emit } from './script'

export function createBuildScript(_emit: Emit) {
  return { handlers: {} }
}
