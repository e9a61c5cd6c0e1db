import type { Emit } from './script'

export function createMirrorScript(_emit: Emit) {
  return { handlers: {} }
}
