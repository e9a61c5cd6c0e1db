import type { Emit } from './script'

export function createChangeScript(_emit: Emit) {
  return { handlers: {} }
}
